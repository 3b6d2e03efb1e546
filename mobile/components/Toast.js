import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../src/hooks/useAnnouncement';
import { useReducedMotion } from '../src/hooks/useReducedMotion';
import { clearToast, toasts } from '../src/services/toast';
import { GAP, GUTTER, radius, themedStyles, tint } from '../src/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const SHOWN_MS = 3000;

const Toast = () => {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { current } = useStore(toasts);
    const isStill = useReducedMotion();
    const [drop] = useState(() => new Animated.Value(0));
    useAnnouncement(current && `${current.title} ${current.detail}`);

    useEffect(() => {
        if (!current) return undefined;
        drop.setValue(isStill ? 0 : -24);
        Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver: true }).start();
        const timer = setTimeout(clearToast, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [current, drop, isStill]);

    if (!current) return null;
    return (
        <Animated.View role="status" style={[styles.place, { top: top + 4, transform: [{ translateY: drop }] }]}>
            <Card edge={current.tone} style={styles.toast}>
                <Icon
                    name={current.tone === 'green' ? 'checkmark-circle' : 'alert-circle'}
                    size={22}
                    tone={current.tone}
                />
                <AppText>
                    <AppText size="bold">{current.title}</AppText> {current.detail}
                </AppText>
            </Card>
        </Animated.View>
    );
};

const useStyles = themedStyles((colours) => ({
    place: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: GAP,
        borderRadius: radius.button,
        backgroundColor: colours.raised,
        boxShadow: `0 4px 16px ${tint(colours.shade, 0.18)}`,
        pointerEvents: 'none',
    },
}));

export default Toast;
