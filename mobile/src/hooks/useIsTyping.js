import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const watchKeyboard = (onChange) => {
    const watches = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, onChange));
    return () => watches.forEach((watch) => watch.remove());
};

/** Whether the on-screen keyboard is open. */
export const useIsTyping = () => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
