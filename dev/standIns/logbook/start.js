import { randomUUID } from 'node:crypto';
import express from 'express';
import { listen } from '../listen.js';
import { watchRequests } from '../watchRequests.js';
import { oauthRoutes } from './oauth.js';
import { resultRoutes } from './results.js';

/** The Concept2 Logbook. Each of its `accounts` holds its tokens and its `results`. */
export default async () => {
    const client = { id: randomUUID(), secret: randomUUID() };
    const accounts = [];
    const app = express();
    const watch = watchRequests(app);
    app.use('/oauth', oauthRoutes(client, accounts));
    app.use('/api/users/me', resultRoutes(accounts));

    const { url, stop } = await listen(app);
    const settings = {
        LOGBOOK_URL: url,
        LOGBOOK_CLIENT_ID: client.id,
        LOGBOOK_CLIENT_SECRET: client.secret,
        LOGBOOK_TOKEN_KEY: randomUUID(),
    };
    return { settings, stop, accounts, ...watch };
};
