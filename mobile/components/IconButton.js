import { StyleSheet } from 'react-native';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Tap from './Tap';

const IconButton = ({ icon, label, tone, size = 26, count = 0, countTone, style, ...props }) => (
    <Tap label={count > 0 ? `${label}, ${count} unread` : label} style={[styles.button, style]} {...props}>
        <Icon name={icon} size={size} tone={tone} />
        <CountBadge count={count} tone={countTone} style={styles.count} />
    </Tap>
);

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
    count: { position: 'absolute', top: 1, right: 0 },
});

export default IconButton;
