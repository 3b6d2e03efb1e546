import { radius, themedStyles } from '../src/theme';
import AppText from './AppText';
import Row from './Row';
import Tap from './Tap';

/** One choice among a few `options` of `{value, label}`, all in view. */
const Segment = ({ label, options, value, onChange, fill }) => {
    const styles = useStyles();
    return (
        <Row gap={0} fill={fill} role="radiogroup" aria-label={label} style={styles.segment}>
            {options.map((option) => {
                const isChosen = option.value === value;
                return (
                    <Tap
                        key={option.label}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.option, isChosen && styles.chosen]}
                    >
                        <AppText
                            size={isChosen ? 'bold' : 'strong'}
                            tone={isChosen ? 'onColour' : 'second'}
                            centred
                            fits
                        >
                            {option.label}
                        </AppText>
                    </Tap>
                );
            })}
        </Row>
    );
};

const useStyles = themedStyles((colours) => ({
    segment: {
        alignItems: 'stretch',
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colours.line,
        backgroundColor: colours.card,
    },
    option: { flex: 1, paddingHorizontal: 3, borderRadius: radius.field, borderWidth: 3, borderColor: colours.card },
    chosen: { backgroundColor: colours.blue },
}));

export default Segment;
