import { randomUUID } from 'node:crypto';
import { given, sql } from '../backend/database/sql.js';
import { postEntries } from '../backend/features/payments/ledgerQueries.js';
import { digest, randomToken } from '../backend/support/secrets.js';

/** Adds signed-in members straight to the database, since hashing thousands of passwords takes minutes. */
export const addCrowd = async (db, clubId, size, balancePence = 0) => {
    const crowd = Array.from({ length: size }, (_, index) => ({
        id: randomUUID(),
        userId: randomUUID(),
        clubId,
        name: `Rower ${index}`,
        token: randomToken(),
    }));
    const rows = given(
        crowd.map((member) => ({ ...member, hash: digest(member.token) })),
        { id: 'uuid', userId: 'uuid', name: 'text', hash: 'text' },
    );
    await db.rows(
        sql`INSERT INTO users (id, name, email) SELECT user_id, name, user_id || '@example.com' FROM ${rows}`,
    );
    await db.rows(sql`INSERT INTO tokens (hash, user_id) SELECT hash, user_id FROM ${rows}`);
    await db.rows(sql`
        INSERT INTO members (id, club_id, user_id, name, birth_date, status, roles, payment_reference)
        SELECT id, ${clubId}, user_id, name, '1990-01-01', 'active', '{member}', 'ROW-' || position FROM ${rows}`);
    if (balancePence) {
        await postEntries(
            db,
            crowd.map(({ id }) => ({ memberId: id, amountPence: balancePence, note: 'Opening balance' })),
        );
    }
    return crowd;
};
