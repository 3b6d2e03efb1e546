import { RESET_CODE } from '../../../rules/accounts.js';
import { sql } from '../../database/sql.js';
import { digest, randomCode } from '../../support/secrets.js';

/** Replaces any earlier code. Gives nothing when no account has the address. */
export const issueResetCode = async (db, email) => {
    const code = randomCode(RESET_CODE.digits, '0123456789');
    const issued = await db.row(sql`
        INSERT INTO reset_codes (user_id, hash, tries_left, expires_at)
        SELECT id, ${digest(code)}, ${RESET_CODE.tries}, now() + make_interval(mins => ${RESET_CODE.minutes})
        FROM users WHERE email = ${email} FOR NO KEY UPDATE
        ON CONFLICT (user_id) DO UPDATE
        SET hash = excluded.hash, tries_left = excluded.tries_left, expires_at = excluded.expires_at
        RETURNING user_id`);
    return issued && code;
};

/** Gives the address's live code at the cost of one try, so that guesses sent together cannot share a try. */
export const spendResetTry = (db, email) =>
    db.row(sql`
        UPDATE reset_codes SET tries_left = tries_left - 1
        WHERE user_id = (SELECT id FROM users WHERE email = ${email}) AND tries_left > 0 AND expires_at > now()
        RETURNING user_id, hash`);

export const takeResetCode = (db, userId) =>
    db.row(sql`DELETE FROM reset_codes WHERE user_id = ${userId} RETURNING hash`);
