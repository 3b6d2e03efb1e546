import { closeSockets, rooms } from '../../live/announce.js';
import { limitGuesses } from '../../steps/limitGuesses.js';
import { Refusal } from '../../support/refusal.js';
import { passwordMatches } from './passwords.js';
import { findAccountByEmail, insertAccount, issueToken, lockAccount, revokeToken } from './queries.js';

const noMatch = () => new Refusal('wrong_credentials', 'That e-mail address and password do not match.');

export const passwordOf = (email) => ({ secret: 'password', target: email });

/** The account that an address and password open, or nothing. */
export const tryPassword = (call, { email, password }) =>
    limitGuesses(call, passwordOf(email), async () => {
        const account = await findAccountByEmail(call.db, email);
        return (await passwordMatches(account?.passwordHash, password)) && account;
    });

/** Locks an account whose password was checked before the transaction, and says whether it is still that one. */
export const stillHasPassword = async (db, { id, passwordHash }) =>
    (await lockAccount(db, id))?.passwordHash === passwordHash;

export const openAccount = async ({ db, body, prepared: passwordHash }) => {
    const account = await insertAccount(db, { ...body, passwordHash });
    if (!account) throw new Refusal('email_in_use', 'There is already an account with that address. Sign in instead.');
    return { token: await issueToken(db, account.id) };
};

export const checkCredentials = async (call) => {
    const account = await tryPassword(call, call.body);
    if (!account) throw noMatch();
    return account;
};

export const signIn = async ({ db, prepared: account }) => {
    if (!(await stillHasPassword(db, account))) throw noMatch();
    return { token: await issueToken(db, account.id) };
};

export const signOut = async ({ db, account }) => {
    await revokeToken(db, account.tokenHash);
    closeSockets(db, rooms.token(account.tokenHash));
};
