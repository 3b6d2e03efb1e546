import { hash } from 'node:crypto';
import { createRemoteJWKSet, decodeJwt, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

// Any other failure is in fetching Apple's keys, and says nothing about the token.
const TOKEN_FAULTS = [
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSMultipleMatchingKeys,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
];

const readTeamKey = async ({ appleTeamId, appleKeyId, applePrivateKey }) => {
    const parts = [appleTeamId, appleKeyId, applePrivateKey];
    if (!parts.some(Boolean)) return null;
    if (!parts.every(Boolean)) throw new Error('Set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY together.');
    return importPKCS8(applePrivateKey.replaceAll('\\n', '\n').trim(), 'ES256').catch(() => {
        throw new Error("APPLE_PRIVATE_KEY must be the text of the team's .p8 file.");
    });
};

export default async (settings, log) => {
    const { appleUrl, appleBundleId, appleServicesId, appleTeamId, appleKeyId } = settings;
    const audience = [appleBundleId, appleServicesId].filter(Boolean);
    if (audience.length === 0) return null;

    const keys = createRemoteJWKSet(new URL(`${appleUrl}/auth/keys`), { timeoutDuration: TIMEOUT_MS });
    const teamKey = await readTeamKey(settings);
    if (!teamKey) log.warn('Without APPLE_PRIVATE_KEY, deleting an account cannot revoke its Apple sign-in');

    // The public address may not be known until the server listens.
    const android = () =>
        appleServicesId ? { clientId: appleServicesId, redirectUri: `${settings.publicUrl}/auth/apple/return` } : null;

    const post = async (path, clientId, fields) => {
        const secret = await new SignJWT({ iss: appleTeamId, sub: clientId, aud: ISSUER })
            .setProtectedHeader({ alg: 'ES256', kid: appleKeyId })
            .setIssuedAt()
            .setExpirationTime('5 minutes')
            .sign(teamKey);
        const response = await fetch(appleUrl + path, {
            method: 'POST',
            body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
            signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}: ${text.slice(0, 200)}`);
        return text;
    };

    /** Who an identity token says its holder is, or null when it is not Apple's word to this app for this nonce. */
    const identify = async (identityToken, nonce) => {
        const expected = { issuer: ISSUER, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
        const verified = await jwtVerify(identityToken, keys, expected).catch((error) => {
            if (!TOKEN_FAULTS.some((fault) => error instanceof fault)) throw error;
        });
        if (verified?.payload.nonce !== hash('sha256', nonce)) return null;
        const { sub, aud, email, email_verified: isVerified } = verified.payload;
        return { subject: sub, clientId: aud, email: String(isVerified) === 'true' ? email?.toLowerCase() : null };
    };

    /** Swaps a sign-in's one-use code for the grant that `revoke` takes. */
    const exchange = async ({ subject, clientId }, code) => {
        const redirect = clientId === appleServicesId && { redirect_uri: android().redirectUri };
        const reply = JSON.parse(
            await post('/auth/token', clientId, { grant_type: 'authorization_code', code, ...redirect }),
        );
        if (decodeJwt(reply.id_token).sub !== subject) throw new Error('The code belongs to another Apple account.');
        return { clientId, refreshToken: reply.refresh_token };
    };

    const revoke = ({ clientId, refreshToken }) =>
        post('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });

    return { platforms: () => ({ ios: Boolean(appleBundleId), android: android() }), identify, exchange, revoke };
};
