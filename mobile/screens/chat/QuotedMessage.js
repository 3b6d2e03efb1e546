import { View } from 'react-native';
import AppText from '../../components/AppText';
import { GAP, radius, themedStyles, tint } from '../../src/theme';

const QuotedMessage = ({ body, lines }) => (
    <View style={useStyles().quote}>
        <AppText lines={lines}>{body}</AppText>
    </View>
);

const useStyles = themedStyles((colours) => ({
    quote: { padding: GAP, borderRadius: radius.field, backgroundColor: tint(colours.second, 0.1) },
}));

export default QuotedMessage;
