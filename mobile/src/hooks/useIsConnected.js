import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../context/AccountContext';

export const useIsConnected = () => {
    const { socket } = useAccount();
    const subscribe = useCallback(
        (onChange) => {
            socket.on('connect', onChange).on('disconnect', onChange);
            return () => socket.off('connect', onChange).off('disconnect', onChange);
        },
        [socket],
    );
    return useSyncExternalStore(subscribe, () => socket.connected);
};
