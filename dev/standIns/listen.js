import { once } from 'node:events';

/** Serves a stand-in's Express app on a free loopback port. */
export const listen = async (app) => {
    const server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = async () => {
        server.close().closeAllConnections();
        await once(server, 'close');
    };
    return { url: `http://127.0.0.1:${server.address().port}`, stop };
};
