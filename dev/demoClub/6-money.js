import { sql } from '../../backend/database/sql.js';
import { inHours } from '../openClub.js';

const RACING = ['jamie', 'isla', 'owen', 'lucy', 'cara', 'ben'];
const PAID_THEIR_SUBS = ['isla', 'lucy', 'tom', 'priya', 'david', 'sian', 'margaret', 'amara', 'zoe', 'evie', 'leo'];

const payByCard = async (person, charge) => {
    const { url } = await person.post(`charges/${charge.id}/checkout`);
    await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome: 'paid' }), redirect: 'manual' });
};

// Jamie rowed yesterday. Cara withdrew in time, but her phone had no signal.
const withdrawLate = async ({ club, people: { jamie, cara, tom }, time, server }) => {
    const session = await club.addSession({
        title: 'Dawn sculling',
        place: 'Boathouse',
        coachId: tom.id,
        feePence: 300,
    });
    await Promise.all([jamie, cara].map((person) => person.answer(session, 'signed_up')));
    const start = time.at().subtract(1, 'day').startOf('day').hour(7).toISOString();
    await server.db.rows(
        sql`UPDATE sessions SET start = ${start}, "end" = ${inHours(1.5, start)} WHERE id = ${session.id}`,
    );
    await cara.answer(session, 'withdrawn', { tappedAt: inHours(-0.7, start) });
};

// Each entry keeps its order, and is dated before any session that it or a later one paid for.
const spreadOverThePast = async (db) => {
    await db.rows(sql`ALTER TABLE ledger DISABLE TRIGGER ledger_is_permanent`);
    await db.rows(sql`
        UPDATE ledger SET created_at = dated.at FROM (
            SELECT ledger.id, min(least(start, now())) OVER later - count(*) OVER later * interval '1451 minutes' AS at
            FROM ledger LEFT JOIN charges ON charges.id = charge_id LEFT JOIN sessions ON sessions.id = session_id
            WHERE ledger.amount_pence < 0 OR session_id IS NULL
            WINDOW later AS (PARTITION BY ledger.member_id ORDER BY ledger.seq DESC)
        ) dated WHERE dated.id = ledger.id`);
    await db.rows(sql`ALTER TABLE ledger ENABLE TRIGGER ledger_is_permanent`);
    await db.rows(sql`
        UPDATE charges SET created_at = ledger.created_at, updated_at = ledger.created_at
        FROM ledger WHERE charge_id = charges.id AND status = 'paid'`);
};

export default async (demo) => {
    const { people, time } = demo;
    const { david, jamie, isla, lucy, owen, sam } = people;

    const raise = async (kind, description, amountPence, daysAhead, who) => {
        const dueDate = time.day(time.at().add(daysAhead, 'days'));
        const { items } = await david.post('charges', { kind, description, amountPence, dueDate, ...who });
        return (person) => items.find((charge) => charge.memberId === person.id);
    };
    const markPaid = (charge) => david.post(`charges/${charge.id}/pay`, { method: 'bank' });

    await payByCard(jamie, await jamie.post('topups', { amountPence: 1000, method: 'card' }));
    const scratchEntryOf = await raise('event', 'Scratch regatta entry', 700, 0, { memberIds: [jamie.id] });
    await jamie.post(`charges/${scratchEntryOf(jamie).id}/pay`, { method: 'balance' });
    await withdrawLate(demo);

    const entryOf = await raise('event', 'Ashcombe Head entry', 1400, -3, {
        memberIds: RACING.map((name) => people[name].id),
    });
    await payByCard(isla, entryOf(isla));
    await markPaid(entryOf(lucy));

    const subsOf = await raise('sub', `${time.at().format('MMMM')} subs`, 2800, 8, { everyone: true });
    await Promise.all(PAID_THEIR_SUBS.map((name) => markPaid(subsOf(people[name]))));

    await owen.post('topups', { amountPence: 2000 });
    await sam.post('topups', { amountPence: 1500 });
    await spreadOverThePast(demo.server.db);
};
