import { closeSockets, rooms } from '../../live/announce.js';
import { Refusal } from '../../support/refusal.js';
import { passwordMatches } from './passwords.js';
import { findAccountByEmail, insertAccount, issueToken, revokeToken } from './queries.js';

export const openAccount = async ({ db, body, prepared: passwordHash }) => {
    const account = await insertAccount(db, { ...body, passwordHash });
    if (!account) throw new Refusal('email_in_use', 'There is already an account with that address. Sign in instead.');
    return { token: await issueToken(db, account.id) };
};

export const checkCredentials = async ({ db, body }) => {
    const account = await findAccountByEmail(db, body.email);
    if (await passwordMatches(account?.passwordHash, body.password)) return account;
    throw new Refusal('wrong_credentials', 'That e-mail address and password do not match.');
};

export const signIn = async ({ db, prepared: account }) => ({ token: await issueToken(db, account.id) });

export const signOut = async ({ db, account }) => {
    await revokeToken(db, account.tokenHash);
    closeSockets(db, rooms.token(account.tokenHash));
};
