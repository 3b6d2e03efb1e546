import express from 'express';
import helmet from 'helmet';
import { asRefusal } from './http/asRefusal.js';
import { mountRoute } from './http/mountRoute.js';
import { sendReply } from './http/reply.js';
import { notFound } from './support/refusal.js';

const MAX_BODY = '256kb';

export const createApp = (routes, services, callers) => {
    const app = express();
    app.set('trust proxy', services.settings.trustProxy);
    app.set('etag', false);
    app.use(helmet());
    // A signature covers the bytes as they were sent, so those routes get them unparsed.
    for (const { path } of routes.filter((route) => route.rawBody)) {
        app.use(path, express.raw({ type: () => true, limit: MAX_BODY }));
    }
    app.use(express.json({ limit: MAX_BODY }));

    for (const route of routes) mountRoute(app, route, services, callers);

    app.use((_request, response) => sendReply(response, notFound('page')));
    app.use((error, _request, response, _next) => sendReply(response, asRefusal(error, services.log)));
    return app;
};
