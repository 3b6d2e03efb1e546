// The local PushGateway. It hears the relay at the demo's address, in the browser or on a phone.
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { v4 as newId } from 'uuid';
import client from '../../../mobile/src/api/client.js';
import { SERVER_URL } from '../../../mobile/src/config.js';

const device = { pushToken: newId(), platform: Platform.OS === 'android' ? 'android' : 'ios' };
const relay = io(SERVER_URL, { path: '/preview/push', auth: device, transports: ['websocket'], autoConnect: false });

export default {
    register: async (token) => {
        if (!relay.connected) await new Promise((resolve) => relay.once('connect', resolve).connect());
        await client.put('/me/push-token', device, { token });
    },
    onNotification: (handler) => void relay.on('push', handler),
};
