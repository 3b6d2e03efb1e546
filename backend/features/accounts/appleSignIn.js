import { UNNAMED } from '../../../rules/accounts.js';
import { Refusal } from '../../support/refusal.js';
import { insertAccount, issueToken, noteAppleSignIn } from './queries.js';

export const checkAppleIdentity = async ({ gateways: { apple }, log, body }) => {
    if (!apple) throw new Refusal('not_set_up', 'Sign in with Apple is not set up on this server.');

    const identity = await apple.identify(body.identityToken, body.nonce).catch((err) => {
        log.warn({ err }, "Apple's keys are out of reach");
        throw new Refusal('unavailable', 'We could not reach Apple. Try again in a moment.');
    });
    if (!identity) throw new Refusal('wrong_credentials', 'Apple did not confirm who you are. Try again.');
    if (!body.authorizationCode) return identity;

    // The grant is needed only for revoking, so nobody is kept out for want of it.
    const grant = await apple
        .exchange(identity, body.authorizationCode)
        .catch((err) => log.warn({ err }, 'Apple gave no grant for a sign-in'));
    return { ...identity, grant };
};

export const signInWithApple = async ({ db, body, prepared: { subject, email, grant } }) => {
    await insertAccount(db, { name: body.name ?? UNNAMED, email, appleSubject: subject });
    const account = await noteAppleSignIn(db, subject, grant);
    if (!account) {
        throw new Refusal('email_in_use', 'There is already an account with that address. Sign in with its password.');
    }
    return { token: await issueToken(db, account.id) };
};
