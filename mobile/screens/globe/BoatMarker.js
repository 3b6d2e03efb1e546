import { View } from 'react-native';
import Shell from '../../components/Shell';
import { radius, themedStyles } from '../../src/theme';

const BoatMarker = () => (
    <View style={useStyles().marker}>
        <Shell solid boatClass="4x" ground="onColour" />
    </View>
);

const useStyles = themedStyles((colours) => ({
    marker: {
        width: 64,
        paddingHorizontal: 3,
        paddingVertical: 5,
        borderRadius: radius.field,
        backgroundColor: colours.onColour,
    },
}));

export default BoatMarker;
