import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isInFront = () => focusManager.isFocused();

/** Whether this screen is on top, with the app in front. */
export const useIsInView = () => {
    const isOnTop = useIsFocused();
    return useSyncExternalStore(focusManager.subscribe, isInFront) && isOnTop;
};
