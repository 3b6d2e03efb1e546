import { Server } from 'socket.io';
import { pushes } from './serverGateway.js';

/** A Vite plugin that plays the push vendor: it passes what the server's gateway sends to the phone's. */
export const pushRelay = {
    name: 'push-relay',
    configurePreviewServer: ({ httpServer }) => {
        const io = new Server(httpServer, { path: '/preview/push', serveClient: false, destroyUpgrade: false });
        io.on('connection', (socket) => socket.join(socket.handshake.auth.pushToken));
        pushes.on('push', ({ pushToken, ...message }) => io.to(pushToken).emit('push', message));
    },
};
