import { View } from 'react-native';
import { radius, themedStyles, tint, useColours } from '../src/theme';
import Row from './Row';

const MOST_PIPS = 20;

/** A pip for each place, or one bar where there are too many to count. The figures must stand beside it in words. */
const CapacityBar = ({ taken, capacity, tone = 'violet' }) => {
    const styles = useStyles();
    const colour = useColours()[tone];

    if (capacity > MOST_PIPS) {
        return (
            <View aria-hidden style={[styles.bar, { backgroundColor: tint(colour, 0.25) }]}>
                <View
                    style={[
                        styles.bar,
                        { width: `${Math.min(100, (taken / capacity) * 100)}%`, backgroundColor: colour },
                    ]}
                />
            </View>
        );
    }
    return (
        <Row aria-hidden gap={3}>
            {Array.from({ length: capacity }, (_, index) => (
                <View
                    key={index}
                    style={[styles.bar, styles.pip, index < taken && { backgroundColor: colour, borderColor: colour }]}
                />
            ))}
        </Row>
    );
};

const useStyles = themedStyles((colours) => ({
    bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
    pip: { flex: 1, borderWidth: 1, borderColor: colours.outline },
}));

export default CapacityBar;
