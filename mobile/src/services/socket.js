import { io } from 'socket.io-client';
import { SERVER_URL } from '../config';

const KNOCK_AGAIN_MS = 5000;

/** A socket that keeps reconnecting. `onTurnedAway` is called when the server itself refuses or drops it. */
export const openSocket = (token, onTurnedAway) => {
    const socket = io(SERVER_URL, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: 20_000,
    });
    let timer;

    // Socket.IO backs off and retries by itself after a network fault, but not after a refusal.
    const knockAgain = () => {
        if (socket.active) return;
        onTurnedAway();
        clearTimeout(timer);
        timer = setTimeout(() => socket.connect(), KNOCK_AGAIN_MS);
    };
    socket.on('connect_error', knockAgain);
    socket.on('disconnect', (reason) => reason === 'io server disconnect' && knockAgain());

    return {
        socket,
        reconnectNow: () => socket.disconnect().connect(),
        close: () => {
            clearTimeout(timer);
            socket.off().disconnect();
        },
    };
};
