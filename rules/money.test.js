import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { givingBack, MAX_AMOUNT_PENCE, pounds, readPence } from './money.js';

test('amounts are read as people type them', () => {
    const spellings = {
        5: 500,
        5.5: 550,
        '£5.50': 550,
        '5,50': 550,
        '1,250.00': 125000,
        ' £ 1,250 ': 125000,
        '.5': 50,
        '1 250,5': 125050,
        '1.250,00': 125000,
    };
    for (const [typed, pence] of Object.entries(spellings)) assert.equal(readPence(typed), pence, typed);
});

test('what is ambiguous or no amount is not guessed at', () => {
    for (const typed of ['', '£', '.', '1.250', '0,500', '5.5.5', '-5', 'five', '1e3', '5 50']) {
        assert.equal(readPence(typed), null, typed);
    }
});

test('every printed amount reads back', () => {
    fc.assert(
        fc.property(fc.nat(MAX_AMOUNT_PENCE), (pence) => readPence(pounds(pence)) === pence),
        { seed: 1 },
    );
});

test('giving back refunds what was paid, voids what was not, and leaves the rest', () => {
    assert.deepEqual(givingBack({ status: 'paid', amountPence: 300 }), { status: 'refunded', creditPence: 300 });
    assert.deepEqual(givingBack({ status: 'overdue', amountPence: 300 }), { status: 'void', creditPence: 0 });
    assert.equal(givingBack({ status: 'refunded', amountPence: 300 }), null);
});
