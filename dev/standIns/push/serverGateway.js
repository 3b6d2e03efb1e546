import { EventEmitter } from 'node:events';

/** Emits 'push' with `{pushToken, title, body, data}`, for each phone that a server in this process pushes to. */
export const pushes = new EventEmitter();

export default {
    send: async ({ devices, ...message }) => {
        for (const { pushToken } of devices) pushes.emit('push', { pushToken, ...message });
    },
};
