// Every write here needs the lock of each member that it touches.
import { randomUUID } from 'node:crypto';
import { givingBack, isLiveCharge } from '../../../rules/money.js';
import { readNewest } from '../../database/paging.js';
import { given, sql, when } from '../../database/sql.js';
import { postEntries } from './ledgerQueries.js';

export const todayAt = (club) => sql`(SELECT (now() AT TIME ZONE ${club.timeZone})::date)`;

const chargesOf = (club) => sql`
    SELECT id, seq, club_id, member_id, session_id, kind, description, amount_pence, due_date, method,
        created_at, updated_at, (SELECT start FROM sessions WHERE id = session_id) AS session_start,
        CASE WHEN status = 'due' AND due_date < ${todayAt(club)} THEN 'overdue' ELSE status END AS status
    FROM charges WHERE club_id = ${club.id}`;

/** Those of the charges that are the club's, the longest due first. */
export const findCharges = (db, club, ids) =>
    db.rows(sql`${chargesOf(club)} AND id = ANY(${ids}) ORDER BY due_date, seq`);

/** A top-up begun by card is left out until it is paid, since its checkout may have been abandoned. */
export const listCharges = (db, club, memberId, { only, ...page }) =>
    readNewest(
        db,
        sql`${chargesOf(club)} AND member_id = ${memberId} AND (method IS NULL OR status IN ('paid', 'refunded'))
            ${when(only, sql`AND (status = 'due') = ${only === 'unpaid'}`)}`,
        page,
    );

/** The ledger entry that pays a charge from its member's balance. */
export const debitFor = ({ id, memberId, amountPence, description }) => ({
    memberId,
    chargeId: id,
    amountPence: -amountPence,
    note: description,
});

/** Raises charges, taking those whose `method` is 'balance' from the balance at once. Gives their ids. */
export const raiseCharges = async (db, fields) => {
    if (fields.length === 0) return [];
    const charges = fields.map((charge) => ({ id: randomUUID(), status: 'due', ...charge }));
    await Promise.all([
        db.rows(sql`
            INSERT INTO charges (id, club_id, member_id, session_id, kind, description, amount_pence, due_date, status, method)
            SELECT id, club_id, member_id, session_id, kind, description, amount_pence, due_date, status, method
            FROM ${given(charges, {
                id: 'uuid',
                clubId: 'uuid',
                memberId: 'uuid',
                sessionId: 'uuid',
                kind: 'text',
                description: 'text',
                amountPence: 'int',
                dueDate: 'date',
                status: 'text',
                method: 'text',
            })}`),
        postEntries(db, charges.filter((charge) => charge.method === 'balance').map(debitFor)),
    ]);
    return charges.map((charge) => charge.id);
};

/** Locks the club's active members, or those of them in `memberIds`, and raises the same charge for each. */
export const chargeEach = (db, club, { memberIds, kind, description, amountPence, dueDate }) =>
    db.rows(sql`
        WITH payers AS (
            SELECT id, club_id FROM members
            WHERE club_id = ${club.id} AND status = 'active' ${when(memberIds, sql`AND id IN (SELECT unnest(${memberIds}::uuid[]))`)}
            ORDER BY id FOR NO KEY UPDATE
        )
        INSERT INTO charges (id, club_id, member_id, kind, description, amount_pence, due_date, status)
        SELECT gen_random_uuid(), club_id, id, ${kind}, ${description}, ${amountPence}, ${dueDate}, 'due' FROM payers
        RETURNING id, seq, member_id`);

export const saveChargeStates = (db, charges) =>
    db.rows(sql`
        UPDATE charges SET status = given.status, method = given.method, updated_at = now()
        FROM ${given(charges, { id: 'uuid', status: 'text', method: 'text' })} WHERE charges.id = given.id`);

export const upholdFee = (db, id) => db.rows(sql`UPDATE charges SET is_upheld = true WHERE id = ${id}`);

/** Gives charges back by the one rule in rules/money.js, and returns those that changed. */
export const giveBack = async (db, charges) => {
    const changed = charges.filter(isLiveCharge).map((charge) => ({ ...charge, ...givingBack(charge) }));
    if (changed.length === 0) return [];
    const credits = changed
        .filter((charge) => charge.creditPence > 0)
        .map(({ id, memberId, creditPence, description }) => ({
            memberId,
            chargeId: id,
            amountPence: creditPence,
            note: `Refund: ${description}`,
        }));
    await Promise.all([saveChargeStates(db, changed), postEntries(db, credits)]);
    return changed;
};

/** The live charge, where there is one, of each `{sessionId, memberId}`. */
export const listLiveFees = (db, answers) =>
    db.rows(sql`
        SELECT charges.* FROM ${given(answers, { sessionId: 'uuid', memberId: 'uuid' })}
        JOIN charges USING (session_id, member_id) WHERE status IN ('due', 'paid')`);

/** An unpaid fee is due on its session's day. */
export const redateFees = (db, { timeZone }, ids) =>
    db.rows(sql`
        UPDATE charges SET due_date = (SELECT start AT TIME ZONE ${timeZone} FROM sessions WHERE id = session_id)::date
        WHERE session_id = ANY(${ids}) AND status = 'due'`);

/** What cancelling these sessions would refund and write off. */
export const sumSessionFees = (db, sessionIds) =>
    db.row(sql`
        SELECT coalesce(sum(amount_pence) FILTER (WHERE status = 'paid'), 0) AS paid_pence,
            count(DISTINCT member_id) FILTER (WHERE status = 'paid') AS payer_count,
            coalesce(sum(amount_pence) FILTER (WHERE status = 'due'), 0) AS due_pence
        FROM charges WHERE session_id = ANY(${sessionIds})`);

export const findSessionRefund = (db, sessionId, memberId) =>
    db.row(sql`
        SELECT ledger.amount_pence, ledger.balance_after_pence, ledger.created_at
        FROM charges JOIN ledger ON ledger.charge_id = charges.id AND ledger.amount_pence > 0
        WHERE charges.session_id = ${sessionId} AND charges.member_id = ${memberId}
        ORDER BY ledger.seq DESC LIMIT 1`);

/** A map from each member's id to what they owe. A top-up is not a debt. */
export const sumOwed = async (db, members) => {
    const rows = await db.rows(sql`
        SELECT id, (
            SELECT coalesce(sum(amount_pence), 0) FROM charges
            WHERE club_id = given.club_id AND member_id = given.id AND status = 'due' AND kind <> 'topup'
        ) AS owed_pence
        FROM ${given(members, { id: 'uuid', clubId: 'uuid' })}`);
    return new Map(rows.map((row) => [row.id, row.owedPence]));
};
