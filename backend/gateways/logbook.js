// The Concept2 Logbook API. Tokens leave this module only sealed.
import { hash } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { z } from 'zod';
import { text } from '../../rules/fields.js';

const SCOPE = 'user:read,results:write';
const TIMEOUT_MS = 10_000;

const grantReply = z.object({ access_token: z.string(), refresh_token: z.string() });
const userReply = z.object({ data: z.object({ username: text(200) }) });
const savedReply = z.object({ data: z.object({ id: z.int() }) });

const savedId = (reply) => String(savedReply.parse(reply).data.id);

const refusal = (status, reply) => Object.assign(new Error(`The logbook answered ${status}.`), { status, reply });

/** Gives the reply's JSON. A refusal throws an error with its `status` and `reply`. */
const call = async (url, options) => {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.ok) return response.json();
    throw refusal(response.status, await response.json().catch(() => null));
};

export default ({ logbookUrl, logbookClientId, logbookClientSecret, logbookTokenKey }) => {
    if (!logbookUrl) return null;
    if (!logbookClientId || !logbookClientSecret || !logbookTokenKey) {
        throw new Error('LOGBOOK_URL needs LOGBOOK_CLIENT_ID, LOGBOOK_CLIENT_SECRET and LOGBOOK_TOKEN_KEY.');
    }
    const client = { client_id: logbookClientId, scope: SCOPE };
    const key = hash('sha256', logbookTokenKey, 'buffer');

    const seal = (tokens) => new EncryptJWT(tokens).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);
    // Tokens sealed under an earlier key are as good as revoked.
    const unseal = (sealed) =>
        jwtDecrypt(sealed, key).then(
            ({ payload }) => payload,
            () => Promise.reject(refusal(401)),
        );

    const grant = async (fields) => {
        const body = new URLSearchParams({ ...client, client_secret: logbookClientSecret, ...fields });
        return seal(grantReply.parse(await call(`${logbookUrl}/oauth/access_token`, { method: 'POST', body })));
    };

    const asUser = async (sealed, method, path, body) =>
        call(`${logbookUrl}/api/users/me${path}`, {
            method,
            body: JSON.stringify(body),
            headers: {
                Authorization: `Bearer ${(await unseal(sealed)).access_token}`,
                'Content-Type': 'application/json',
                Accept: 'application/vnd.c2logbook.v1+json',
            },
        });

    return {
        approvalUrl: (redirectUri, state) => {
            const query = new URLSearchParams({ ...client, response_type: 'code', redirect_uri: redirectUri, state });
            return `${logbookUrl}/oauth/authorize?${query}`;
        },
        exchange: (code, redirectUri) => grant({ grant_type: 'authorization_code', code, redirect_uri: redirectUri }),
        refresh: async (sealed) =>
            grant({ grant_type: 'refresh_token', refresh_token: (await unseal(sealed)).refresh_token }),
        readUsername: async (sealed) => userReply.parse(await asUser(sealed, 'GET', '')).data.username,
        add: (sealed, entry) => asUser(sealed, 'POST', '/results', entry).then(savedId),
        change: (sealed, id, entry) => asUser(sealed, 'PATCH', `/results/${id}`, entry).then(savedId),
        remove: (sealed, id) => asUser(sealed, 'DELETE', `/results/${id}`),

        /** The id of the entry that a 409 was about, or null. */
        findTwin: async (sealed, entry) => {
            const day = entry.date.slice(0, 10);
            const query = new URLSearchParams({ from: day, to: day, type: entry.type, number: 250 });
            const { data } = await asUser(sealed, 'GET', `/results?${query}`);
            const twin = data.find((each) => ['date', 'distance', 'time'].every((name) => each[name] === entry[name]));
            return twin ? String(twin.id) : null;
        },
    };
};
