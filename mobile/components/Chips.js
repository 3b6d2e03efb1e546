import { ScrollView } from 'react-native';
import { GUTTER, radius, themedStyles, tint } from '../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';

/** One choice among `options` of `{value, label}`. They scroll sideways, unless they `wrap`. */
const Chips = ({ label, options, value, onChange, wrap }) => {
    const styles = useStyles();
    const chips = (
        <Row role="radiogroup" aria-label={label} wrap={wrap} rowGap={0} style={wrap ? styles.wrapped : styles.inLine}>
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Tap
                        key={option.label}
                        role="radio"
                        label={option.label}
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                    >
                        <Row gap={4} style={[styles.chip, isChosen && styles.chosen]}>
                            {isChosen && <Icon name="checkmark" size={16} tone="blue" />}
                            <AppText size="label" tone={isChosen ? 'blue' : 'second'}>
                                {option.label}
                            </AppText>
                        </Row>
                    </Tap>
                );
            })}
        </Row>
    );
    if (wrap) return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            {chips}
        </ScrollView>
    );
};

const useStyles = themedStyles((colours) => ({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
    inLine: { paddingHorizontal: GUTTER },
    wrapped: { marginVertical: -4 },
    chip: {
        minHeight: 36,
        paddingHorizontal: 14,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: tint(colours.outline, 0.5),
        backgroundColor: colours.card,
    },
    chosen: { paddingLeft: 11, borderColor: colours.blue, backgroundColor: tint(colours.blue, 0.1) },
}));

export default Chips;
