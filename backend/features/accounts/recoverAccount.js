import { RESET_CODE } from '../../../rules/accounts.js';
import { sendMail } from '../../steps/deliver.js';
import { forgiveGuesses, limitGuesses, limitRequests } from '../../steps/limitGuesses.js';
import { Refusal } from '../../support/refusal.js';
import { digest } from '../../support/secrets.js';
import { replacePassword } from './changePassword.js';
import { hashPassword } from './passwords.js';
import { issueToken, lockAccount } from './queries.js';
import { issueResetCode, spendResetTry, takeResetCode } from './resetQueries.js';
import { passwordOf } from './signIn.js';

const WRONG_CODE = 'That code is wrong or has run out. Check it, or ask for a new one.';

const wrongCode = () => new Refusal('wrong_credentials', WRONG_CODE, { fields: { code: WRONG_CODE } });

const resetMail = (to, code) => ({
    to,
    subject: 'Your code for a new Stakeboat password',
    text: [
        `Enter this code in Stakeboat to choose a new password: ${code}`,
        `It works once, for ${RESET_CODE.minutes} minutes. If you did not ask for it, there is nothing to do.`,
    ].join('\n\n'),
});

export const admitResetRequest = (call) => {
    if (!call.gateways.mail) {
        throw new Refusal('not_set_up', 'This server cannot send e-mail yet. Ask your club to have it set up.');
    }
    return limitRequests(call, { secret: 'reset mail', target: call.body.email });
};

export const mailResetCode = async ({ db, body: { email } }) => {
    const code = await issueResetCode(db, email);
    if (code) await sendMail(db, [resetMail(email, code)]);
};

export const checkResetCode = async (call) => {
    const { email, code, password } = call.body;
    const userId = await limitGuesses(call, { secret: 'reset code', target: email }, async () => {
        const live = await spendResetTry(call.db, email);
        return live?.hash === digest(code) && live.userId;
    });
    if (!userId) throw wrongCode();
    await forgiveGuesses(call, passwordOf(email));
    return { userId, passwordHash: await hashPassword(password) };
};

export const recoverAccount = async ({ db, body, prepared: { userId, passwordHash } }) => {
    await lockAccount(db, userId);
    if ((await takeResetCode(db, userId))?.hash !== digest(body.code)) throw wrongCode();
    await replacePassword(db, userId, passwordHash);
    return { token: await issueToken(db, userId) };
};
