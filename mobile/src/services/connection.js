import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

/** One bar of signal counts as a network, so whether the server's last reply arrived is kept as well. */
export const connection = createStore(() => ({ hasNetwork: true, serverReplied: true }));

export const noteServerReplied = (serverReplied) => connection.setState({ serverReplied });

/** Tells react-query about the network and the foreground. Gives the function that stops. */
export const watchConnection = () => {
    // Left alone, NetInfo polls a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
        const hasNetwork = isConnected !== false;
        connection.setState({ hasNetwork });
        onlineManager.setOnline(hasNetwork);
    });
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

    return () => {
        stopNetwork();
        foreground.remove();
    };
};
