import { closeSockets, rooms } from '../../live/announce.js';
import { Refusal } from '../../support/refusal.js';
import { hashPassword } from './passwords.js';
import { revokeOtherTokens, savePassword } from './queries.js';
import { takeResetCode } from './resetQueries.js';
import { stillHasPassword, tryPassword } from './signIn.js';

const NOT_CURRENT = 'That is not your current password.';

const notCurrent = () => new Refusal('wrong_credentials', NOT_CURRENT, { fields: { currentPassword: NOT_CURRENT } });

/** Sets a locked account's password, and signs out every phone but the one whose token is kept. */
export const replacePassword = async (db, userId, passwordHash, keptTokenHash = null) => {
    await savePassword(db, userId, passwordHash);
    for (const { hash } of await revokeOtherTokens(db, userId, keptTokenHash)) closeSockets(db, rooms.token(hash));
};

export const checkCurrentPassword = async (call) => {
    const { account, body } = call;
    const checked = await tryPassword(call, { email: account.email, password: body.currentPassword });
    if (!checked) throw notCurrent();
    return { checked, passwordHash: await hashPassword(body.password) };
};

export const changePassword = async ({ db, account, prepared: { checked, passwordHash } }) => {
    if (!(await stillHasPassword(db, checked))) throw notCurrent();
    await takeResetCode(db, account.id);
    await replacePassword(db, account.id, passwordHash, account.tokenHash);
};
