import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import startProcessor from '../../../dev/standIns/card/start.js';
import { assertRefused, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';
import { raiseSubs } from '../../../test/support/subs.js';

const processor = await startProcessor();
const server = await startTestServer(processor.settings);
after(processor.stop);

const checkOutSubs = async () => {
    const scene = await raiseSubs(server);
    const checkout = await scene.rower.post(`charges/${scene.subs.id}/checkout`);
    return { ...scene, checkout, confirm: (changes) => processor.confirm(checkout.url, changes) };
};

const press = async ({ url }, outcome) =>
    (await fetch(url, { method: 'POST', body: new URLSearchParams({ outcome }) })).text();

test('only paying counts: a declined card, an abandoned page and the way back move nothing', async () => {
    const { rower, checkout, creditAndOwed } = await checkOutSubs();
    assert.match(await press(checkout, 'declined'), /declined/);
    assert.match(await press(checkout, 'abandoned'), /Open Stakeboat/);
    assert.deepEqual(
        [await creditAndOwed(), (await rower.get(`checkouts/${checkout.id}`)).paidPence],
        [[500, 2800], 0],
    );

    assert.match(await press(checkout, 'paid'), /Open Stakeboat/);
    assert.deepEqual(
        [await creditAndOwed(), (await rower.get(`checkouts/${checkout.id}`)).paidPence],
        [[500, 0], 2800],
    );
    assert.equal((await rower.get('charges')).items[0].method, 'card');
});

test('a repeated confirmation counts once, even after a refund', async () => {
    const { treasurer, subs, confirm, creditAndOwed } = await checkOutSubs();
    assert.deepEqual(await Promise.all([confirm(), confirm(), confirm()]), [200, 200, 200]);
    assert.deepEqual(await creditAndOwed(), [500, 0]);
    await treasurer.post(`charges/${subs.id}/refund`);
    await confirm();
    assert.deepEqual(await creditAndOwed(), [3300, 0]);
});

test('a confirmation that is wrongly signed, unsigned, senseless or for no checkout moves nothing', async () => {
    const { confirm, creditAndOwed } = await checkOutSubs();
    assert.equal(await confirm({ signedWith: 'another secret' }), 400);
    assert.equal((await fetch(`${server.url}/card/confirmations`, { method: 'POST' })).status, 400);
    for (const amountPence of [-2800, 0, 28.5, '2800']) assert.equal(await confirm({ amountPence }), 400);
    assert.equal(await confirm({ reference: randomUUID() }), 404);
    assert.deepEqual(await creditAndOwed(), [500, 2800]);
});

test('a confirmation for too little becomes credit and leaves the charge due', async () => {
    const { rower, confirm, creditAndOwed } = await checkOutSubs();
    await confirm({ amountPence: 2799 });
    assert.deepEqual(await creditAndOwed(), [3299, 2800]);
    assert.match((await noticesOf(rower, 'payment_update'))[0].body, /£27\.99 .* now credit/);
});

test('a confirmation for too much pays the charge, and the rest becomes credit', async () => {
    const { confirm, creditAndOwed } = await checkOutSubs();
    await confirm({ amountPence: 3000 });
    assert.deepEqual(await creditAndOwed(), [700, 0]);
});

for (const [since, happen] of Object.entries({
    'paid by bank': ({ markPaid, subs }) => markPaid(subs),
    'paid by another card': ({ confirm }) => confirm({ paymentId: randomUUID() }),
    voided: ({ treasurer, subs }) => treasurer.post(`charges/${subs.id}/void`),
})) {
    test(`money for a charge since ${since} becomes credit`, async () => {
        const scene = await checkOutSubs();
        await happen(scene);
        assert.equal(await scene.confirm(), 200);
        assert.deepEqual(await scene.creditAndOwed(), [3300, 0]);
        assert.equal((await scene.rower.get('ledger')).items[0].note, 'Card payment kept as credit: Spring subs');
    });
}

test('a late confirmation still counts, after its member has left and the club has stopped taking top-ups', async () => {
    const { club, treasurer, rower } = await raiseSubs(server);
    const topUp = await rower.post('topups', { amountPence: 1000, method: 'card' });
    const { url } = await rower.post(`charges/${topUp.id}/checkout`);
    await club.owner.patch(`members/${rower.id}`, { status: 'removed' });
    await club.owner.patch('', { perOutingBilling: false });
    await processor.confirm(url);
    assert.equal((await treasurer.get(`balances/${rower.id}`)).balancePence, 1500);
});

test('a top-up begun by card troubles nobody until it is paid', async () => {
    const { treasurer, rower } = await raiseSubs(server);
    const topUp = await rower.post('topups', { amountPence: 1000, method: 'card' });
    const kinds = async () => (await rower.get('charges')).items.map(({ kind }) => kind);
    assert.deepEqual(
        [await kinds(), (await treasurer.get('topups')).items, await noticesOf(treasurer, 'topup_waiting')],
        [['sub'], [], []],
    );

    await press(await rower.post(`charges/${topUp.id}/checkout`), 'paid');
    assert.deepEqual([await kinds(), (await rower.get('ledger')).items[0].note], [['topup', 'sub'], 'Top-up by card']);
    assertRefused(await treasurer.try.post(`charges/${topUp.id}/undo`), 409, 'not_paid');
});

test('one checkout pays several charges, and their words stay words on its page', async () => {
    const { rower, subs, raise, creditAndOwed } = await raiseSubs(server);
    const entry = await raise({ description: '<b>Head</b>', amountPence: 1400 });
    const checkout = await rower.post('checkouts', { chargeIds: [subs.id, entry.id] });
    assert.match(await (await fetch(checkout.url)).text(), /£42\.00.*Spring subs and &lt;b&gt;Head/s);
    await press(checkout, 'paid');
    assert.deepEqual(await creditAndOwed(), [500, 0]);
});

test('only its member checks out a charge, while it is due, and a repeated key gets the same page', async () => {
    const { treasurer, rower, subs, markPaid } = await raiseSubs(server);
    const [path, key] = [`charges/${subs.id}/checkout`, randomUUID()];
    assertRefused(await treasurer.try.post(path), 403, 'not_allowed');
    const checkout = await rower.post(path, {}, { key });
    assertRefused(await treasurer.try.get(`checkouts/${checkout.id}`), 404, 'not_found');
    await markPaid(subs);
    assertRefused(await rower.try.post(path), 409, 'not_due');
    assert.deepEqual(await rower.post(path, {}, { key }), checkout);
});

test('a gateway that fails or gives no web page is "unavailable", and the same key works once it is back', async (context) => {
    const { rower, subs } = await raiseSubs(server);
    const checkOut = rower.try.post.bind(null, `charges/${subs.id}/checkout`, {}, { key: randomUUID() });
    const { default: adapter } = await import(pathToFileURL(processor.settings.CARD_GATEWAY));
    const { mock } = context.mock.method(adapter, 'startCheckout');
    for (const fault of [() => Promise.reject(new Error('Down')), () => ({ url: 'tel:999' })]) {
        mock.mockImplementationOnce(fault);
        assertRefused(await checkOut(), 503, 'unavailable');
    }
    assert.equal((await checkOut()).status, 200);
});
