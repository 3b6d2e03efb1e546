import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../src/theme';

/** Anything that can be pressed: it has a role, a thumb-sized target and a pressed state. */
const Tap = ({ role = 'button', label, style, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        {...props}
    />
);

const styles = StyleSheet.create({
    target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
});

export default Tap;
