import { randomUUID } from 'node:crypto';
import escapeHtml from 'escape-html';
import express from 'express';

const SCOPE = 'user:read,results:write';
const REGISTERED_REDIRECT = /^http:\/\/(127\.0\.0\.1|localhost):\d+\/logbook\/callback$/;

const approvalPage = (allowUrl, denyUrl) => `<!doctype html><html lang="en"><title>Logbook stand-in</title>
<body style="font: 17px system-ui; margin: 3em"><h1>Logbook stand-in</h1><p>Let Stakeboat add results to your logbook?</p>
<p><a href="${escapeHtml(allowUrl)}">Allow</a> or <a href="${escapeHtml(denyUrl)}">Deny</a></p></html>`;

/**
 * Each approval makes a new account in `accounts`. Where Concept2 is silent, this takes the harder reading:
 * `state` is not handed back, and a refresh token works once.
 */
export const oauthRoutes = (client, accounts) => {
    const routes = express.Router();

    routes.get('/authorize', ({ query }, response) => {
        const redirectUri = query.redirect_uri;
        const isClient = query.client_id === client.id && REGISTERED_REDIRECT.test(redirectUri);
        if (!isClient || query.response_type !== 'code' || query.scope !== SCOPE) {
            return response.status(400).json({ error: 'invalid_request', error_description: 'Check the parameters.' });
        }

        const account = { username: `rower${accounts.length + 1}`, code: randomUUID(), redirectUri, results: [] };
        accounts.push(account);
        return response.send(approvalPage(`${redirectUri}?code=${account.code}`, `${redirectUri}?error=access_denied`));
    });

    routes.post('/access_token', express.urlencoded(), ({ body = {} }, response) => {
        const refuse = (status, error) => response.status(status).json({ error, error_description: 'Refused.' });
        if (body.client_id !== client.id || body.client_secret !== client.secret) return refuse(401, 'invalid_client');
        if (body.scope !== SCOPE) return refuse(400, 'invalid_scope');

        const isGranted = {
            authorization_code: ({ code, redirectUri }) => code === body.code && redirectUri === body.redirect_uri,
            refresh_token: ({ refreshToken }) => refreshToken && refreshToken === body.refresh_token,
        }[body.grant_type];
        const account = isGranted && accounts.find(isGranted);
        if (!account) return refuse(400, 'invalid_grant');

        Object.assign(account, { code: null, accessToken: randomUUID(), refreshToken: randomUUID() });
        return response.json({
            access_token: account.accessToken,
            token_type: 'Bearer',
            expires_in: 604_800,
            refresh_token: account.refreshToken,
        });
    });

    return routes;
};
