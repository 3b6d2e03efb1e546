import { readNewest } from '../../database/paging.js';
import { given, sql } from '../../database/sql.js';

/** The only way that a balance changes. Each entry is `{memberId, amountPence, note, chargeId?}`, its member locked. */
export const postEntries = async (db, entries) => {
    if (entries.length === 0) return;
    await db.rows(sql`
        WITH entries AS (
            SELECT * FROM ${given(entries, { memberId: 'uuid', chargeId: 'uuid', amountPence: 'int', note: 'text' })}
        ), moved AS (
            UPDATE members SET balance_pence = balance_pence + totals.pence
            FROM (SELECT member_id, sum(amount_pence) AS pence FROM entries GROUP BY member_id) totals
            WHERE members.id = totals.member_id AND members.id = ANY(${entries.map((entry) => entry.memberId)})
            RETURNING member_id, balance_pence - totals.pence AS opening_pence
        )
        INSERT INTO ledger (member_id, charge_id, amount_pence, note, balance_after_pence)
        SELECT member_id, charge_id, amount_pence, note,
            opening_pence + sum(amount_pence) OVER (PARTITION BY member_id ORDER BY position)
        FROM entries JOIN moved USING (member_id) ORDER BY position`);
};

export const listEntries = (db, memberId, page) =>
    readNewest(
        db,
        sql`SELECT *, (
                SELECT start FROM charges JOIN sessions ON sessions.id = session_id WHERE charges.id = charge_id
            ) AS session_start
            FROM ledger WHERE member_id = ${memberId}`,
        page,
    );
