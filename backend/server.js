import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { openDatabase } from './database/index.js';
import { startWorkers } from './database/workers.js';
import { events, jobs, routes } from './features/index.js';
import { openGateways } from './gateways/index.js';
import { startHousekeeping } from './housekeeping.js';
import { createCallers } from './http/callers.js';
import { attachSockets } from './live/sockets.js';
import { listenForOperator } from './operator/channel.js';
import { createLog } from './support/log.js';

const GRACE_MS = 10_000;

const urlOf = ({ address, family, port }) => `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;

const listen = async (services) => {
    const callers = createCallers(services);
    const httpServer = createServer(createApp(routes, services, callers));
    await once(httpServer.listen(services.settings.port, services.settings.host), 'listening');
    const closeAll = attachSockets(httpServer, events, services, callers);

    // Requests under way finish first. Their connections are closed as they fall idle.
    const stop = async () => {
        httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
        const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
        const deadline = setTimeout(() => httpServer.closeAllConnections(), GRACE_MS);
        await closeAll();
        clearInterval(sweep);
        clearTimeout(deadline);
    };
    return { url: urlOf(httpServer.address()), stop };
};

export const startServer = async (givenSettings) => {
    const settings = { ...givenSettings };
    const log = createLog(settings.logLevel);
    const gateways = await openGateways(settings, log);
    const db = await openDatabase(settings, log);
    const services = { settings, log, gateways, db };

    const stoppers = [db.close];
    const stop = async () => {
        while (stoppers.length > 0) await stoppers.pop()();
    };

    try {
        stoppers.push(await startWorkers(jobs, services));
        if (!settings.databaseUrl) stoppers.push(await listenForOperator(services), startHousekeeping(services));
        const listener = await listen(services);
        stoppers.push(listener.stop);
        settings.publicUrl ??= listener.url;
        log.info(`Stakeboat is listening on ${listener.url}`);
        return { url: listener.url, db, stop };
    } catch (error) {
        await stop();
        throw error;
    }
};
