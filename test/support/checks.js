import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { sql } from '../../backend/database/sql.js';

export const assertRefused = (reply, status, code) => {
    assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
    assert.match(reply.body.message, /\w/);
};

export const balanceOf = async (member) => (await member.membership()).balancePence;

export const noticesOf = async (member, kind) =>
    (await member.get('notices')).items.filter((notice) => notice.kind === kind);

/** Repeats `check` until it stops throwing, for what follows a commit. */
export const eventually = async (check, timeoutMs = 15_000) => {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await setTimeout(40);
        }
    }
};

/** Every balance is the sum of its ledger, and every entry's running total is right. */
export const assertBooksBalance = async (db) => {
    const wrong = await db.rows(sql`
        SELECT id FROM members
        WHERE balance_pence <> (SELECT coalesce(sum(amount_pence), 0) FROM ledger WHERE member_id = members.id)
        UNION ALL
        SELECT id FROM (SELECT *, sum(amount_pence) OVER (PARTITION BY member_id ORDER BY seq) AS total FROM ledger) entry
        WHERE total <> balance_after_pence`);
    assert.deepEqual(wrong, []);
};
