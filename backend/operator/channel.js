// The embedded database admits one process, so a running server does the operator's tasks for them.
// It listens on loopback, for whoever can read the secret in its data folder.
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { isFolderLocked } from '../database/folderLock.js';
import { digest, randomToken } from '../support/secrets.js';
import { tasks } from './tasks.js';

const LOOPBACK = '127.0.0.1';

const addressFile = (dataDir) => join(dataDir, 'operator.json');

export const listenForOperator = async ({ db, settings }) => {
    const secret = randomToken();
    const server = createServer(async (request, response) => {
        try {
            if (digest(request.headers.authorization ?? '') !== digest(secret)) throw new Error('Wrong secret.');
            const { name, input } = await json(request);
            response.end(JSON.stringify({ result: await tasks[name](db, input) }));
        } catch (error) {
            response.writeHead(400).end(JSON.stringify({ fault: error.message }));
        }
    });
    await once(server.listen(0, LOOPBACK), 'listening');
    const file = addressFile(settings.dataDir);
    await writeFile(file, JSON.stringify({ port: server.address().port, secret }), { mode: 0o600 });

    return async () => {
        await rm(file, { force: true });
        await once(server.close(), 'close');
    };
};

/** Gives `{result}` or `{fault}`, or null when no server is running on that folder. */
export const askRunningServer = async (dataDir, name, input) => {
    if (!(await isFolderLocked(dataDir))) return null;
    try {
        const { port, secret } = JSON.parse(await readFile(addressFile(dataDir), 'utf8'));
        const options = { host: LOOPBACK, port, method: 'POST', agent: false, headers: { authorization: secret } };
        const [response] = await once(httpRequest(options).end(JSON.stringify({ name, input })), 'response');
        return await json(response);
    } catch (error) {
        if (error.code === 'ENOENT' || error.code === 'ECONNREFUSED') return null;
        throw error;
    }
};
