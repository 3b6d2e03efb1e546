import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { findCharges, giveBack } from '../../backend/features/payments/queries.js';
import startProcessor from '../../dev/standIns/card/start.js';
import { assertBooksBalance, eventually } from '../support/checks.js';
import { startTestServer } from '../support/server.js';
import { raiseSubs, SUBS } from '../support/subs.js';

const ROUNDS = 10;
const processor = await startProcessor();
const server = await startTestServer(processor.settings);
after(processor.stop);

const countAccepted = async (requests) => {
    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    assert.ok(
        statuses.every((status) => status < 300 || status === 409),
        `The statuses were ${statuses}.`,
    );
    return statuses.filter((status) => status < 300).length;
};

describe('races for the same money', () => {
    test('one £5 balance races ten £3 charges', async () => {
        const { rower, raise, creditAndOwed } = await raiseSubs(server);
        const charges = await Promise.all(Array.from({ length: 10 }, () => raise({ amountPence: 300 })));
        const payments = charges.map(({ id }) => rower.try.post(`charges/${id}/pay`, { method: 'balance' }));
        assert.deepEqual([await countAccepted(payments), await creditAndOwed()], [1, [200, 5500]]);
    });

    test('copies of a card confirmation race a bank transfer, and whichever money is second becomes credit', async () => {
        const { treasurer, rower, raise, creditAndOwed } = await raiseSubs(server);
        let transfers = 0;
        for (let round = 0; round < ROUNDS; round++) {
            const { id } = await raise({ amountPence: 100 });
            const { url } = await rower.post(`charges/${id}/checkout`);
            const confirmations = Promise.all([url, url, url].map((page) => processor.confirm(page)));
            transfers += await countAccepted([treasurer.try.post(`charges/${id}/pay`, { method: 'bank' })]);
            assert.deepEqual(await confirmations, [200, 200, 200]);
            assert.deepEqual(await creditAndOwed(), [500 + 100 * transfers, 2800]);
        }
        await assertBooksBalance(server.db);
    });

    test('a refund races a withdrawal, a cancellation and a charge for everyone, and the fee goes back once', async () => {
        const { club, treasurer, rower, creditAndOwed } = await raiseSubs(server);
        for (let round = 1; round <= ROUNDS; round++) {
            const session = await club.addSession({ feePence: 300 });
            await rower.answer(session, 'signed_up');
            const [fee] = (await rower.get('charges')).items;
            await countAccepted([
                treasurer.try.post(`charges/${fee.id}/refund`),
                rower.answer(session, 'withdrawn'),
                club.owner.try.post(`sessions/${session.id}/cancel`, { reason: 'Fog' }),
                treasurer.try.post('charges', { ...SUBS, amountPence: 1, everyone: true }),
            ]);
            assert.deepEqual(await creditAndOwed(), [500, 2800 + round]);
        }
        await assertBooksBalance(server.db);
    });

    test("control: without the member's lock, two refunds of one charge both pay out", async () => {
        const { club, subs, markPaid, creditAndOwed } = await raiseSubs(server);
        await markPaid(subs);
        let haveRead = 0;
        const refundUnlocked = () =>
            server.db.transaction(async (db) => {
                const charges = await findCharges(db, { id: club.id, timeZone: 'UTC' }, [subs.id]);
                haveRead += 1;
                await eventually(() => assert.equal(haveRead, 2));
                await giveBack(db, charges);
            });
        await Promise.all([refundUnlocked(), refundUnlocked()]);
        assert.deepEqual(await creditAndOwed(), [500 + 2 * 2800, 0]);
    });
});
