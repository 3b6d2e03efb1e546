import { View } from 'react-native';
import { GAP, GUTTER, radius, themedStyles, useColours } from '../src/theme';
import Tap from './Tap';

/** An outlined card. `flush` drops its padding, `edge` is the tone of a stripe down its left. */
const Card = ({ flush, edge, style, children, ...props }) => {
    const styles = useStyles();
    const colours = useColours();
    const Surface = props.onPress ? Tap : View;
    return (
        <Surface style={[styles.card, !flush && styles.padded, style]} {...props}>
            {children}
            {edge && <View style={[styles.edge, { backgroundColor: colours[edge] }]} />}
        </Surface>
    );
};

const useStyles = themedStyles((colours) => ({
    card: {
        backgroundColor: colours.card,
        borderColor: colours.line,
        borderWidth: 1,
        borderRadius: radius.card,
        overflow: 'hidden',
    },
    padded: { padding: GUTTER, gap: GAP },
    edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
}));

export default Card;
