import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, tint, TOUCH, useColours } from '../src/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

const KINDS = {
    main: { ground: 'violet', tone: 'onColour' },
    plain: { edge: 'outline', tone: 'ink' },
    danger: { ground: 'red', tone: 'onColour' },
    caution: { edge: 'red', tone: 'red' },
    link: { tone: 'blue' },
    ink: { ground: 'ink', tone: 'card' },
    heroMain: { ground: 'onColour', tone: 'violet' },
    heroPlain: { edge: 'onColour', tone: 'onColour' },
};

/** While a promise from `onPress` is unsettled, or `busy` is set, the button spins and cannot fire again. */
const Button = ({ title, kind = 'main', icon, fill, compact, stacked, busy, disabled, onPress, style, ...props }) => {
    const colours = useColours();
    const isFiring = useRef(false);
    const [isWorking, setWorking] = useState(false);

    const press = async () => {
        if (isFiring.current) return;
        const work = onPress();
        if (!work?.then) return;
        isFiring.current = true;
        setWorking(true);
        await work.finally(() => {
            isFiring.current = false;
            setWorking(false);
        });
    };

    const spins = Boolean(busy || isWorking);
    const { ground, edge, tone } = disabled ? { tone: kind.startsWith('hero') ? 'onColour' : 'second' } : KINDS[kind];
    const paint = {
        backgroundColor: disabled && kind !== 'link' ? tint(colours[tone]) : colours[ground],
        borderColor: colours[edge] ?? 'transparent',
    };
    return (
        <Tap
            label={title}
            aria-busy={spins}
            disabled={disabled || spins}
            onPress={press}
            style={[
                styles.button,
                paint,
                fill && styles.fill,
                compact && styles.compact,
                kind === 'link' && styles.link,
                stacked && styles.stacked,
                style,
            ]}
            {...props}
        >
            {spins ? (
                <ActivityIndicator color={colours[tone]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={stacked ? 24 : 20} tone={tone} />
            )}
            <AppText size={stacked ? 'tiny' : compact ? 'label' : 'bold'} tone={tone} centred style={styles.title}>
                {title}
            </AppText>
        </Tap>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderWidth: 1,
        borderRadius: radius.button,
    },
    fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 8 },
    compact: { minHeight: TOUCH },
    link: { minHeight: TOUCH, paddingHorizontal: 2 },
    stacked: { flexDirection: 'column', gap: 0, maxWidth: '30%', paddingHorizontal: 4, paddingVertical: 0 },
    title: { fontWeight: '700' },
});

export default Button;
