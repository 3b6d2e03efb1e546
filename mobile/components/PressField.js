import { StyleSheet } from 'react-native';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Tap from './Tap';

/** A field that shows its value in `words`, and opens a picker when pressed. */
const PressField = ({ words, placeholder = 'Choose', icon, endIcon, onPress, ...frame }) => (
    <FieldFrame {...frame}>
        <Tap label={`${frame.label}: ${words || placeholder}`} onPress={onPress} style={styles.value}>
            {icon && <Icon name={icon} size={18} tone="second" />}
            <AppText tone={words ? 'ink' : 'faint'} style={styles.words}>
                {words || placeholder}
            </AppText>
            {endIcon && <Icon name={endIcon} size={18} tone="second" />}
        </Tap>
    </FieldFrame>
);

const styles = StyleSheet.create({
    value: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginHorizontal: -12,
        paddingHorizontal: 12,
    },
    words: { flex: 1 },
});

export default PressField;
