import { Animated } from 'react-native';
import { themedStyles, tint } from '../../src/theme';
import NameTag, { TAG_HEIGHT, TAG_WIDTH } from './NameTag';

/** The person being dragged, drawn just above the finger so that the seat beneath stays in view. */
const CarriedTag = ({ dragging: { carried, finger } }) => {
    const styles = useStyles();
    if (!carried) return null;
    return (
        <Animated.View aria-hidden style={[styles.place, { transform: finger.getTranslateTransform() }]}>
            <NameTag person={carried} style={styles.tag} />
        </Animated.View>
    );
};

const useStyles = themedStyles((colours) => ({
    place: {
        position: 'absolute',
        top: -TAG_HEIGHT - 14,
        left: -TAG_WIDTH / 2,
        width: TAG_WIDTH,
        pointerEvents: 'none',
    },
    tag: {
        borderWidth: 2,
        borderColor: colours.blue,
        backgroundColor: colours.raised,
        boxShadow: `0 6px 16px ${tint(colours.shade, 0.25)}`,
        transform: [{ rotate: '-4deg' }],
    },
}));

export default CarriedTag;
