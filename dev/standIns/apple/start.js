// Sign in with Apple, as its REST reference describes it. Every key is made afresh at each start.
import { hash, randomUUID } from 'node:crypto';
import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { listen } from '../listen.js';
import { APPLE_LINK } from './link.js';

const ISSUER = 'https://appleid.apple.com';
const HEADER = { alg: 'RS256', kid: 'stand-in' };
const IDS = {
    APPLE_BUNDLE_ID: 'app.stakeboat',
    APPLE_SERVICES_ID: 'app.stakeboat.android',
    APPLE_TEAM_ID: 'STANDIN123',
    APPLE_KEY_ID: 'STANDINKEY',
};
const DEMO_PERSON = { sub: '001234.robin', email: 'robin@privaterelay.appleid.test' };

export default async () => {
    const [apples, teams] = await Promise.all([
        generateKeyPair('RS256'),
        generateKeyPair('ES256', { extractable: true }),
    ]);
    const signInsByCode = new Map();
    const grants = [];

    /** What Apple's sheet hands the app. `claims` override those of a good token. */
    const signIn = async (claims, key = apples.privateKey) => {
        const [nonce, authorizationCode] = [randomUUID(), randomUUID()];
        const payload = {
            iss: ISSUER,
            aud: IDS.APPLE_BUNDLE_ID,
            sub: randomUUID(),
            exp: Math.floor(Date.now() / 1000) + 600,
            nonce: hash('sha256', nonce),
            email_verified: 'true',
            ...claims,
        };
        const identityToken = await new SignJWT(payload).setProtectedHeader(HEADER).sign(key);
        signInsByCode.set(authorizationCode, { subject: payload.sub, clientId: payload.aud, identityToken });
        return { identityToken, nonce, authorizationCode };
    };

    const checkClient = ({ body }, response, next) =>
        jwtVerify(body.client_secret, teams.publicKey, {
            issuer: IDS.APPLE_TEAM_ID,
            subject: body.client_id,
            audience: ISSUER,
            requiredClaims: ['iat', 'exp'],
        }).then(
            () => next(),
            () => response.status(400).json({ error: 'invalid_client' }),
        );

    const app = express().use(express.urlencoded());
    app.get('/auth/keys', async (_request, response) => {
        response.json({ keys: [{ ...(await exportJWK(apples.publicKey)), ...HEADER, use: 'sig' }] });
    });
    app.post('/auth/token', checkClient, ({ body }, response) => {
        const { subject, clientId, identityToken } = signInsByCode.get(body.code) ?? {};
        signInsByCode.delete(body.code);
        const redirectFits = Boolean(body.redirect_uri) === (clientId === IDS.APPLE_SERVICES_ID);
        if (body.grant_type !== 'authorization_code' || clientId !== body.client_id || !redirectFits) {
            return response.status(400).json({ error: 'invalid_grant' });
        }
        const token = randomUUID();
        grants.push({ subject, clientId, token, isRevoked: false });
        return response.json({
            access_token: randomUUID(),
            token_type: 'Bearer',
            expires_in: 3600,
            refresh_token: token,
            id_token: identityToken,
        });
    });
    app.post('/auth/revoke', checkClient, ({ body }, response) => {
        const grant = grants.find(({ token, clientId }) => token === body.token && clientId === body.client_id);
        if (grant) grant.isRevoked = true;
        response.end();
    });

    // These two are the demo's own: the sheet that a phone would show, and a list of what has been granted.
    app.get('/sheet', async (_request, response) => {
        response.set('Access-Control-Allow-Origin', '*');
        response.json({ ...(await signIn(DEMO_PERSON)), fullName: { givenName: 'Robin', familyName: 'Appleby' } });
    });
    app.get('/', (_request, response) => {
        const lines = grants.map(({ subject, isRevoked }) => `${subject}: ${isRevoked ? 'revoked' : 'granted'}`);
        response.type('text').send(lines.join('\n') || 'Nobody has signed in with Apple yet.');
    });

    const { url, stop } = await listen(app);
    const settings = { ...IDS, APPLE_URL: url, APPLE_PRIVATE_KEY: await exportPKCS8(teams.privateKey) };
    return { settings, link: { label: APPLE_LINK, url }, stop, signIn, grants };
};
