// The club's money as its treasurers see it. They keep the name of someone who has deleted their account.
import { pageLimit, readNewest, readPage } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';
import { todayAt } from './queries.js';

const debtsIn = (club) => sql`FROM charges WHERE club_id = ${club.id} AND status = 'due' AND kind <> 'topup'`;

const debtorsIn = (club) => sql`(
    SELECT member_id AS id, sum(amount_pence) AS owed_pence,
        coalesce(sum(amount_pence) FILTER (WHERE due_date < ${todayAt(club)}), 0) AS overdue_pence
    ${debtsIn(club)} GROUP BY member_id
) debtors`;

const holdersIn = (club) => sql`(
    SELECT id, coalesce(kept_name, name) AS name, status, payment_reference, balance_pence
    FROM members WHERE club_id = ${club.id}
) holders`;

// A bank statement may show a reference with its hyphen dropped or turned into a space.
const matching = (search) => sql`
    strpos(lower(name), lower(${search})) > 0
    OR strpos(replace(payment_reference, '-', ''), ${search.replace(/[\s-]/g, '').toUpperCase()}) > 0`;

/** Overdue first, then owing, then the rest. Past members with nothing to settle are found only by a search. */
export const listBalances = (db, club, { search, cursor, limit }) => {
    const [overduePence, owedPence, name, id] = cursor ?? [];
    const inOrder = sql`ORDER BY overdue_pence DESC, owed_pence DESC, lower(name), id`;
    const afterCursor = sql`
        AND (-overdue_pence, -owed_pence, lower(name), id) > (${-overduePence}, ${-owedPence}, lower(${name}), ${id})`;
    // Debtors and the rest are paged apart, so that neither reads the whole club.
    const pageOf = (balances) => sql`(
        SELECT * FROM (${balances}) balances
        WHERE (${search ? matching(search) : sql`true`}) ${when(cursor, afterCursor)} ${inOrder} ${pageLimit(limit)}
    )`;
    const owing = sql`
        SELECT holders.*, owed_pence, overdue_pence
        FROM (SELECT * FROM ${debtorsIn(club)} ORDER BY overdue_pence DESC, owed_pence DESC) debtors
        JOIN ${holdersIn(club)} USING (id)`;
    const settled = sql`
        SELECT *, 0::bigint AS owed_pence, 0::bigint AS overdue_pence FROM ${holdersIn(club)}
        WHERE (status = 'active' OR balance_pence > 0 ${when(search, sql`OR status = 'removed'`)})
            AND NOT EXISTS (SELECT ${debtsIn(club)} AND member_id = holders.id)`;
    return readPage(
        db,
        sql`SELECT * FROM (${pageOf(owing)} UNION ALL ${pageOf(settled)}) balances ${inOrder}`,
        { limit },
        (last) => [last.overduePence, last.owedPence, last.name, last.id],
    );
};

export const findBalance = (db, club, memberId) =>
    db.row(sql`
        SELECT holders.*, coalesce(owed_pence, 0) AS owed_pence, coalesce(overdue_pence, 0) AS overdue_pence
        FROM ${holdersIn(club)} LEFT JOIN ${debtorsIn(club)} USING (id) WHERE id = ${memberId}`);

const waitingTopUps = (club) => sql`
    FROM charges JOIN members ON members.id = member_id
    WHERE charges.club_id = ${club.id} AND charges.status = 'due' AND kind = 'topup' AND method IS NULL`;

const lateWithdrawals = (club) => sql`
    FROM attendance JOIN charges USING (session_id, member_id) JOIN members ON members.id = member_id
    WHERE late AND members.club_id = ${club.id} AND charges.status IN ('due', 'paid') AND NOT is_upheld`;

const NAMED_CHARGE = sql`
    charges.id, seq, member_id, coalesce(kept_name, name) AS name, kind, description, amount_pence, charges.status`;

export const listWaitingTopUps = (db, club, page) =>
    readNewest(db, sql`SELECT ${NAMED_CHARGE}, payment_reference, charges.created_at ${waitingTopUps(club)}`, page);

export const listLateWithdrawals = (db, club, page) =>
    readNewest(
        db,
        sql`SELECT ${NAMED_CHARGE}, session_id, (SELECT start FROM sessions WHERE id = session_id),
                tapped_at, attendance.updated_at AS arrived_at
            ${lateWithdrawals(club)}`,
        page,
    );

const toRemind = (club) => sql`
    overdue_pence > 0 AND id NOT IN (
        SELECT id FROM ${holdersIn(club)} WHERE status IN ('pending', 'removed')
        UNION ALL SELECT member_id FROM payment_reminders WHERE sent_on >= ${todayAt(club)}
    )`;

export const sumTreasury = (db, club) =>
    db.row(sql`
        SELECT coalesce(sum(owed_pence), 0)::bigint AS owed_pence, coalesce(sum(overdue_pence), 0)::bigint AS overdue_pence,
            count(*) AS debtor_count, count(*) FILTER (WHERE ${toRemind(club)}) AS to_remind_count,
            (SELECT coalesce(sum(balance_pence), 0)::bigint FROM ${holdersIn(club)} WHERE balance_pence > 0) AS credit_pence,
            (SELECT count(*) ${waitingTopUps(club)}) AS waiting_top_up_count,
            (SELECT count(*) ${lateWithdrawals(club)}) AS late_withdrawal_count
        FROM ${debtorsIn(club)}`);

/** Marks today's reminder as sent to each overdue member who has not had it, and gives their balances. */
export const claimReminders = (db, club) =>
    db.rows(sql`
        WITH debtors AS (SELECT * FROM ${debtorsIn(club)} WHERE ${toRemind(club)}), claimed AS (
            INSERT INTO payment_reminders (member_id, sent_on) SELECT id, ${todayAt(club)} FROM debtors ORDER BY id
            ON CONFLICT (member_id) DO UPDATE SET sent_on = excluded.sent_on
                WHERE payment_reminders.sent_on < excluded.sent_on
            RETURNING member_id AS id
        )
        SELECT * FROM debtors JOIN claimed USING (id) JOIN ${holdersIn(club)} USING (id)`);
