import { sql } from '../../database/sql.js';
import { digest, randomToken } from '../../support/secrets.js';

/** Gives nothing when the address is taken. */
export const insertAccount = (db, { name, email, passwordHash }) =>
    db.row(sql`
        INSERT INTO users (name, email, password_hash) VALUES (${name}, ${email}, ${passwordHash})
        ON CONFLICT (email) DO NOTHING RETURNING id`);

export const findAccountByEmail = (db, email) => db.row(sql`SELECT * FROM users WHERE email = ${email}`);

export const issueToken = async (db, userId) => {
    const token = randomToken();
    await db.rows(sql`INSERT INTO tokens (hash, user_id) VALUES (${digest(token)}, ${userId})`);
    return token;
};

export const revokeToken = (db, hash) => db.rows(sql`DELETE FROM tokens WHERE hash = ${hash}`);

/** The account of each `{hash}`, in order. A token's use is noted at most hourly, so most requests only read. */
export const findAccountsByToken = async (db, lookups) => {
    const accounts = await db.rows(sql`
        SELECT users.id, users.name, users.email, tokens.hash AS token_hash,
            tokens.last_used_at < now() - interval '1 hour' AS was_idle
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
