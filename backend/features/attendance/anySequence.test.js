import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { inHours, openClub } from '../../../dev/openClub.js';
import { assertBooksBalance, balanceOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

const OPENING_PENCE = 700;
const server = await startTestServer();

const step = (weight, kind, fields) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), session: fc.nat(1), ...fields }),
});
const steps = fc.array(
    fc.oneof(
        step(20, 'answer', {
            member: fc.nat(2),
            state: fc.constantFrom('signed_up', 'signed_up', 'withdrawn', 'unavailable'),
        }),
        step(4, 'replay', { which: fc.nat() }),
        step(4, 'edit', {
            feePence: fc.nat(500),
            capacity: fc.integer({ min: 1, max: 3 }),
            hours: fc.constantFrom(-1, 5, 6),
        }),
        step(1, 'billing', { perOutingBilling: fc.boolean() }),
        step(1, 'cancel'),
    ),
    { minLength: 20, maxLength: 30 },
);

const play = async (script) => {
    const club = await openClub(server, { perOutingBilling: true });
    const members = await Promise.all([0, 1, 2].map(() => club.addMember({ balancePence: OPENING_PENCE })));
    const sessions = await Promise.all([0, 1].map(() => club.addSession({ capacity: 2, feePence: 300 })));
    const sent = [];

    const acts = {
        answer: async (session, { member, state }) => {
            const send = members[member].answer.bind(null, session, state, { key: randomUUID() });
            const reply = await send();
            assert.ok(reply.body.signedUpCount <= Math.max(session.capacity, session.signedUpCount));
            assert.equal(reply.body.balancePence, await balanceOf(members[member]));
            sent.push({ send, reply });
            return { signedUpCount: reply.body.signedUpCount };
        },
        replay: async (_session, { which }) => {
            const earlier = sent[which % sent.length];
            if (earlier) assert.deepEqual(await earlier.send(), earlier.reply);
        },
        edit: ({ id }, { feePence, capacity, hours }) =>
            club.owner.try
                .patch(`sessions/${id}`, { feePence, capacity, start: inHours(hours) })
                .then(({ body }) => body),
        billing: async (_session, { perOutingBilling }) => void (await club.owner.patch('', { perOutingBilling })),
        cancel: ({ id }) => club.owner.post(`sessions/${id}/cancel`, { reason: 'Fog' }),
    };
    for (const move of script)
        Object.assign(sessions[move.session], await acts[move.kind](sessions[move.session], move));

    for (const member of members) {
        const [charges, ledger] = [(await member.get('charges')).items, (await member.get('ledger')).items];
        for (const { id, status, amountPence } of charges) {
            const net = ledger
                .filter((entry) => entry.chargeId === id)
                .reduce((sum, entry) => sum + entry.amountPence, 0);
            assert.equal(net, status === 'paid' ? -amountPence : 0);
        }
    }
    await assertBooksBalance(server.db);
};

test('no run of answers, edits, cancellations and replays oversells a place or misplaces a penny', () =>
    fc.assert(fc.asyncProperty(steps, play), { seed: 2027, numRuns: 15 }));
