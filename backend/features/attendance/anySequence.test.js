import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { inHours, openClub } from '../../../dev/openClub.js';
import startProcessor from '../../../dev/standIns/card/start.js';
import { actionsOn, isTopUp } from '../../../rules/charges.js';
import { assertBooksBalance, balanceOf } from '../../../test/support/checks.js';
import { onPostgres, startTestServer } from '../../../test/support/server.js';
import { SUBS } from '../../../test/support/subs.js';
import { sql } from '../../database/sql.js';

const OPENING_PENCE = 700;
const processor = await startProcessor();
const server = await startTestServer(processor.settings);
after(processor.stop);

const step = (weight, kind, fields) => ({
    weight,
    arbitrary: fc.record({
        kind: fc.constant(kind),
        session: fc.nat(1),
        member: fc.nat(2),
        which: fc.nat(99),
        ...fields,
    }),
});
const amountPence = fc.integer({ min: 1, max: 900 });
const steps = fc.array(
    fc.oneof(
        step(16, 'answer', { state: fc.constantFrom('signed_up', 'signed_up', 'withdrawn', 'unavailable') }),
        step(3, 'edit', {
            feePence: fc.nat(500),
            capacity: fc.integer({ min: 1, max: 3 }),
            hours: fc.constantFrom(-1, 5, 6),
        }),
        step(2, 'billing', { perOutingBilling: fc.boolean() }),
        step(1, 'cancel'),
        step(3, 'raise', { amountPence }),
        step(4, 'topUp', { amountPence, method: fc.constantFrom('bank', 'card') }),
        step(2, 'cancelTopUp'),
        step(2, 'adjust', { amountPence, sign: fc.constantFrom(1, -1) }),
        step(3, 'payFromCredit'),
        step(5, 'markPaid'),
        step(3, 'undo'),
        step(2, 'void'),
        step(3, 'refund'),
        step(4, 'checkOut'),
        step(5, 'confirm', { offByPence: fc.constantFrom(0, 0, -1, 50) }),
        step(7, 'replay'),
    ),
    { minLength: 40, maxLength: 50 },
);

/** What each member has put in, as the server has it: their credit, and the charges that they have paid. */
const accountedFor = async (club) => {
    const rows = await server.db.rows(sql`
        SELECT id, balance_pence + (
            SELECT coalesce(sum(amount_pence), 0) FROM charges
            WHERE member_id = members.id AND status = 'paid' AND kind <> 'topup'
        ) AS pence
        FROM members WHERE club_id = ${club.id} AND id <> ${club.owner.id}`);
    return Object.fromEntries(rows.map(({ id, pence }) => [id, pence]));
};

const accepted = new Set();

const play = async (script) => {
    const club = await openClub(server, { perOutingBilling: true });
    const { owner } = club;
    const members = await Promise.all([0, 1, 2].map(() => club.addMember({ balancePence: OPENING_PENCE })));
    // Charges for several members are raised in order of id, and a script must mean the same on every run.
    members.sort((a, b) => (a.id < b.id ? -1 : 1));
    const sessions = await Promise.all([0, 1].map(() => club.addSession({ capacity: 2, feePence: 300 })));
    const sent = [];
    const checkouts = [];
    const receivedPence = Object.fromEntries(members.map(({ id }) => [id, OPENING_PENCE]));

    const remembering = async (send) => {
        sent.push({ send, reply: await send() });
        return sent.at(-1).reply;
    };
    /** Posts as a double tap would: twice at once, with one key. Gives the body of a success. */
    const post = async (person, path, body) => {
        const send = person.try.post.bind(null, path, body, { key: randomUUID() });
        const [reply, copy] = await Promise.all([remembering(send), send()]);
        assert.deepEqual(copy, reply);
        assert.ok(reply.status < 500);
        return reply.status < 300 && reply.body;
    };
    const counting = (sign) => (record) => {
        if (record) receivedPence[record.memberId] += sign * record.amountPence;
        return record;
    };
    /** Acts on a charge: three times in four, on one that allows the action. */
    const onCharge =
        (action, act) =>
        async ({ which }) => {
            const all = await server.db.rows(sql`SELECT * FROM charges WHERE club_id = ${club.id} ORDER BY seq`);
            const charges = which < 75 ? all.filter((charge) => actionsOn(charge).includes(action)) : all;
            const charge = charges[which % charges.length];
            return (
                charge &&
                act(
                    charge,
                    members.find(({ id }) => id === charge.memberId),
                )
            );
        };

    const acts = {
        answer: async ({ session, member, state }) => {
            const { status, body } = await remembering(member.answer.bind(null, session, state, { key: randomUUID() }));
            assert.ok(body.signedUpCount <= Math.max(session.capacity, session.signedUpCount));
            assert.equal(body.balancePence, await balanceOf(member));
            session.signedUpCount = body.signedUpCount;
            return status === 200;
        },
        edit: async ({ session, feePence, capacity, hours }) => {
            const { status, body } = await owner.try.patch(`sessions/${session.id}`, {
                feePence,
                capacity,
                start: inHours(hours),
            });
            return status === 200 && Object.assign(session, body);
        },
        billing: ({ perOutingBilling }) => owner.patch('', { perOutingBilling }),
        cancel: ({ session }) => post(owner, `sessions/${session.id}/cancel`, { reason: 'Fog' }),
        raise: ({ amountPence }) =>
            post(owner, 'charges', { ...SUBS, amountPence, memberIds: members.map(({ id }) => id) }),
        topUp: ({ member, amountPence, method }) => post(member, 'topups', { amountPence, method }),
        cancelTopUp: onCharge('void', (charge, payer) => isTopUp(charge) && post(payer, `topups/${charge.id}/cancel`)),
        adjust: ({ member, amountPence, sign }) =>
            post(owner, 'ledger', { memberId: member.id, amountPence: sign * amountPence, note: 'Cash' }).then(
                counting(1),
            ),
        payFromCredit: onCharge('pay', ({ id }, payer) =>
            post(payer, 'payments', { chargeIds: [id], method: 'balance' }),
        ),
        markPaid: onCharge('pay', ({ id }) => post(owner, `charges/${id}/pay`, { method: 'bank' }).then(counting(1))),
        undo: onCharge('undo', ({ id }) => post(owner, `charges/${id}/undo`).then(counting(-1))),
        void: onCharge('void', ({ id }) => post(owner, `charges/${id}/void`)),
        refund: onCharge('refund', ({ id }) => post(owner, `charges/${id}/refund`)),
        checkOut: onCharge('pay', async ({ id, amountPence }, payer) => {
            const checkout = await post(payer, `charges/${id}/checkout`);
            return checkout && checkouts.push({ ...checkout, amountPence, memberId: payer.id });
        }),
        confirm: async ({ offByPence }) => {
            const checkout = checkouts.shift();
            if (!checkout) return false;
            const payment = { amountPence: Math.max(1, checkout.amountPence + offByPence) };
            assert.equal(await remembering(() => processor.confirm(checkout.url, payment)), 200);
            return counting(1)({ ...checkout, ...payment });
        },
        replay: async ({ which }) => {
            const earlier = sent[which % sent.length];
            if (earlier) assert.deepEqual(await earlier.send(), earlier.reply);
            return earlier;
        },
    };
    for (const move of script) {
        if (await acts[move.kind]({ ...move, session: sessions[move.session], member: members[move.member] })) {
            accepted.add(move.kind);
        }
        assert.deepEqual(await accountedFor(club), receivedPence, `after ${move.kind}`);
    }
    await assertBooksBalance(server.db);
};

test('no run of answers, edits, payments, corrections and replays oversells a place, or makes or loses a penny', async () => {
    const runs = { seed: 2027, numRuns: onPostgres ? 25 : 10, unbiased: true };
    await fc.assert(fc.asyncProperty(steps, play), runs);
    const tried = new Set(fc.sample(steps, runs).flatMap((script) => script.map((move) => move.kind)));
    assert.deepEqual(accepted, tried, 'Every kind of step was accepted at least once');
});
