import { randomUUID } from 'node:crypto';
import { TOPICS } from '../../rules/notices.js';

export const accountSamples = (make, { club, standIns }) => ({
    'POST /auth/register': () => ({
        body: { name: 'Alex', email: `${randomUUID()}@example.com`, password: randomUUID() },
    }),
    'POST /auth/login': async () => {
        const { email, password } = await make.account();
        return { body: { email, password } };
    },
    'POST /auth/apple': async () => ({ body: { ...(await standIns.apple.signIn()), name: 'Robin' } }),
    'POST /auth/forgot': async () => ({ body: { email: (await make.account()).email } }),
    'POST /auth/reset': async () => ({ body: { ...(await make.resetCode()), password: randomUUID() } }),
    'POST /auth/logout': async () => ({ as: await make.account() }),
    'PATCH /me': () => ({ body: { name: 'Margaret Ellis' } }),
    'DELETE /me': async () => ({ as: await make.member() }),
    'PUT /me/password': async () => {
        const as = await make.account();
        return { as, body: { currentPassword: as.password, password: randomUUID() } };
    },
    'PUT /me/notice-settings': () => ({ body: { topic: TOPICS[0], muted: false } }),
    'PUT /me/push-token': async () => ({
        as: await make.account(),
        body: { pushToken: randomUUID(), platform: 'ios' },
    }),

    'POST /clubs/join': async () => ({
        as: await make.account(),
        body: { code: club.joinCode, birthDate: '1990-01-01' },
    }),
    'GET /join/:code': () => ({ params: { code: club.joinCode } }),
    'GET /invitations/:code': () => ({ params: { code: club.joinCode } }),
    'GET /open/:club/:session': () => ({ params: { club: club.id, session: randomUUID() } }),

    'POST /me/logbook': () => ({ body: { weightClass: 'H' } }),
    'PATCH /me/logbook': () => ({ body: { weightClass: 'L' }, isRefused: true }),
    'GET /logbook/start': async () => ({ query: { state: await make.logbookState() } }),
    'GET /logbook/callback': async () => ({
        query: { state: await make.logbookState(), code: 'unknown' },
        isRefused: true,
    }),
    'POST /card/confirmations': () => ({ body: { outcome: 'paid' }, isRefused: true }),
});
