import express from 'express';
import helmet from 'helmet';
import { asRefusal } from './http/asRefusal.js';
import { statesMoreThan, tooLarge } from './http/bodySize.js';
import { mountRoute } from './http/mountRoute.js';
import { sendReply } from './http/reply.js';
import { notFound } from './support/refusal.js';

const MAX_BODY_BYTES = 256 * 1024;

// A photo's route has a limit of its own.
const refuseLargeBodies = (request, _response, next) =>
    next(statesMoreThan(request, MAX_BODY_BYTES) && !request.is('multipart') ? tooLarge() : null);

export const createApp = (routes, services, callers) => {
    const app = express();
    app.set('trust proxy', services.settings.trustProxy);
    app.set('etag', false);
    app.use(helmet(), refuseLargeBodies);
    // A signature covers the bytes as they were sent, so those routes get them unparsed.
    for (const { path } of routes.filter((route) => route.rawBody)) {
        app.use(path, express.raw({ type: () => true, limit: MAX_BODY_BYTES }));
    }
    app.use(express.json({ limit: MAX_BODY_BYTES }));

    for (const route of routes) mountRoute(app, route, services, callers);

    app.use((_request, response) => sendReply(response, notFound('page')));
    app.use((error, _request, response, _next) => sendReply(response, asRefusal(error, services.log)));
    return app;
};
