import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { actionsOn, isDebt, obstacleTo, purposeOf, shareOutPayment, totalPence } from './charges.js';

const sub = (status, fields) => ({ kind: 'sub', status, amountPence: 2800, ...fields });
const topUp = (status, fields) => sub(status, { kind: 'topup', ...fields });

test('a charge is paid or voided only while it is unpaid', () => {
    assert.deepEqual([sub('due'), sub('overdue')].map(actionsOn), [
        ['pay', 'void'],
        ['pay', 'void'],
    ]);
    for (const status of ['paid', 'refunded', 'void']) {
        assert.equal(obstacleTo('pay', [sub('due'), sub(status)]).code, 'not_due');
        assert.equal(obstacleTo('void', [sub(status)]).code, 'not_due');
    }
});

test('a paid charge can be refunded once, and undone only if it was marked paid by bank', () => {
    assert.deepEqual(actionsOn(sub('paid', { method: 'bank' })), ['refund', 'undo']);
    assert.deepEqual(actionsOn(sub('paid', { method: 'card' })), ['refund']);
    assert.deepEqual(actionsOn(sub('refunded', { method: 'bank' })), []);
});

test('a top-up is never a debt and is never refunded', () => {
    assert.deepEqual([topUp('due'), sub('overdue')].map(isDebt), [false, true]);
    assert.equal(obstacleTo('refund', [topUp('paid')]).code, 'not_paid');
});

test('card money pays the charges that it covers, skips those no longer due, and the rest is spare', () => {
    const charges = [sub('void'), sub('overdue'), sub('due'), sub('due', { amountPence: 300 })];
    assert.deepEqual(shareOutPayment(charges, 3500), { paid: [charges[1], charges[3]], sparePence: 400 });
});

test('sharing out a card payment accounts for every penny', () => {
    const charge = fc.record({
        status: fc.constantFrom('due', 'paid'),
        amountPence: fc.integer({ min: 1, max: 5000 }),
    });
    const addsUp = (charges, amountPence) => {
        const { paid, sparePence } = shareOutPayment(charges, amountPence);
        return sparePence >= 0 && totalPence(paid) + sparePence === amountPence;
    };
    fc.assert(fc.property(fc.array(charge), fc.nat(20_000), addsUp), { seed: 1 });
});

test('a payment says what it was for, however many charges it covers', () => {
    const charges = ['Subs', 'Entry', 'Kit'].map((description) => ({ description }));
    assert.deepEqual(
        [1, 2, 3].map((count) => purposeOf(charges.slice(0, count))),
        ['Subs', 'Subs and Entry', 'Subs and 2 other charges'],
    );
});
