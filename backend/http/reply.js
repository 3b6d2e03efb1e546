/** What a handler returns when the route's usual status or JSON will not do. */
export class Reply {
    constructor({ status = 200, body, headers }) {
        Object.assign(this, { status, body, headers });
    }
}

export const sendReply = (response, { status, body, headers = {} }) => {
    response.status(status).set({ 'Cache-Control': 'no-store', ...headers });
    if (body?.retryAfterSeconds) response.set('Retry-After', body.retryAfterSeconds);
    if (headers['Content-Type']) response.send(body);
    else response.json(body ?? {});
};
