import { sql } from '../../database/sql.js';
import { digest, randomToken } from '../../support/secrets.js';

/** Gives nothing when the address or the Apple subject is taken. */
export const insertAccount = (db, { name, email = null, passwordHash = null, appleSubject = null }) =>
    db.row(sql`
        INSERT INTO users (name, email, password_hash, apple_subject)
        VALUES (${name}, ${email}, ${passwordHash}, ${appleSubject}) ON CONFLICT DO NOTHING RETURNING id`);

export const findAccountByEmail = (db, email) => db.row(sql`SELECT * FROM users WHERE email = ${email}`);

/** An account's lock guards its password, its reset code and the issuing of its tokens. */
export const lockAccount = (db, id) => db.row(sql`SELECT * FROM users WHERE id = ${id} FOR NO KEY UPDATE`);

/** Gives the subject's account, locked. Its last grant stays when there is no new one. */
export const noteAppleSignIn = (db, subject, grant = null) =>
    db.row(sql`
        UPDATE users SET apple_grant = coalesce(${grant}, apple_grant) WHERE apple_subject = ${subject} RETURNING id`);

export const savePassword = (db, id, passwordHash) =>
    db.rows(sql`UPDATE users SET password_hash = ${passwordHash} WHERE id = ${id}`);

/** A club keeps the name that it approved, so that nobody can pass as another member. */
export const renameAccount = (db, id, name) => db.rows(sql`UPDATE users SET name = ${name} WHERE id = ${id}`);

/** FOR UPDATE also holds back new rows that refer to the account, such as a request to join a club. */
export const lockAccountToErase = (db, id) => db.row(sql`SELECT apple_grant FROM users WHERE id = ${id} FOR UPDATE`);

export const eraseAccount = (db, id) => db.rows(sql`DELETE FROM users WHERE id = ${id}`);

export const issueToken = async (db, userId) => {
    const token = randomToken();
    await db.rows(sql`INSERT INTO tokens (hash, user_id) VALUES (${digest(token)}, ${userId})`);
    return token;
};

export const revokeToken = (db, hash) => db.rows(sql`DELETE FROM tokens WHERE hash = ${hash}`);

export const revokeOtherTokens = (db, userId, keptHash) =>
    db.rows(sql`DELETE FROM tokens WHERE user_id = ${userId} AND hash IS DISTINCT FROM ${keptHash} RETURNING hash`);

/** The account of each `{hash}`, in order. A token's use is noted at most hourly, so most requests only read. */
export const findAccountsByToken = async (db, lookups) => {
    const accounts = await db.rows(sql`
        SELECT users.id, users.name, users.email, users.password_hash IS NOT NULL AS has_password,
            tokens.hash AS token_hash, tokens.last_used_at < now() - interval '1 hour' AS was_idle
        FROM tokens JOIN users ON users.id = tokens.user_id
        WHERE tokens.hash = ANY(${lookups.map((lookup) => lookup.hash)})
            AND tokens.last_used_at > now() - interval '90 days'`);

    const idle = accounts.filter((account) => account.wasIdle).map((account) => account.tokenHash);
    if (idle.length > 0) {
        await db.rows(sql`
            UPDATE tokens SET last_used_at = now()
            WHERE hash IN (SELECT hash FROM tokens WHERE hash = ANY(${idle}) FOR NO KEY UPDATE SKIP LOCKED)`);
    }
    const byHash = new Map(accounts.map((account) => [account.tokenHash, account]));
    return lookups.map((lookup) => byHash.get(lookup.hash));
};
