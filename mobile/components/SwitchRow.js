import { View } from 'react-native';
import { radius, themedStyles } from '../src/theme';
import Icon from './Icon';
import ListRow from './ListRow';
import Tap from './Tap';

/** A list row that is one large switch. The tick says "on" without relying on colour. */
const SwitchRow = ({ value, onChange, disabled, ...row }) => {
    const styles = useStyles();
    const track = (
        <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
            <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} tone="blue" />}</View>
        </View>
    );
    return (
        <Tap
            role="switch"
            label={row.title}
            accessibilityHint={row.detail}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            <ListRow {...row} trailing={track} />
        </Tap>
    );
};

const useStyles = themedStyles((colours) => ({
    track: { width: 51, padding: 2, borderRadius: radius.round, backgroundColor: colours.outline },
    on: { alignItems: 'flex-end', backgroundColor: colours.blue },
    disabled: { opacity: 0.4 },
    thumb: {
        width: 27,
        height: 27,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colours.card,
    },
}));

export default SwitchRow;
