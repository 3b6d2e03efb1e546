import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertBooksBalance, eventually } from '../support/checks.js';
import { startDemoJourneys } from '../support/demoJourney.js';

const { demo, phoneOf } = await startDemoJourneys();
const { ben, cara, david, jamie, lucy, owen, sam } = demo.people;

const openTreasury = async (context) => {
    const phone = await phoneOf(context, david);
    await phone.openTab('Club');
    await phone.tap(/^Treasury/);
    return phone;
};

/** Checks what `act` does to a member's credit and to what they owe. */
const assertMoves = async (member, expected, act) => {
    const before = await member.membership();
    await act();
    await eventually(async () => {
        const after = await member.membership();
        const moved = { credit: after.balancePence - before.balancePence, owed: after.owedPence - before.owedPence };
        assert.deepEqual(moved, { credit: 0, owed: 0, ...expected });
    });
    await assertBooksBalance(demo.server.db);
};

const actOn = async (phone, charge, action) => {
    await phone.tap(charge);
    await phone.choose(action);
    await phone.tap(action);
    await phone.seeNo('What to do');
};

test('a treasurer confirms one bank top-up and declines another', async (context) => {
    const phone = await openTreasury(context);
    await assertMoves(owen, { credit: 2000 }, () => phone.tapEach(/^Bank top-ups/, 'Confirm, Owen Price'));
    await assertMoves(sam, {}, () => actOn(phone, 'Decline, Sam Patel', 'Decline'));
    await phone.see('Nothing to confirm');
});

test('a treasurer sees both times of a late withdrawal, and refunds it in one tap', async (context) => {
    const phone = await openTreasury(context);
    await phone.tap(/^Late withdrawals/);
    for (const moment of ['Tapped', 'Reached the club']) await phone.see(moment);
    await assertMoves(cara, { credit: 300 }, () => phone.tap('Refund, Cara Walsh'));
    await phone.see('No late withdrawals');
});

test('a treasurer voids a charge, marks the rest paid and undoes that', async (context) => {
    const phone = await openTreasury(context);
    await phone.tap(/^Jamie Reid/);
    await assertMoves(jamie, { owed: -1400 }, () => actOn(phone, /^Ashcombe Head entry/, 'Void'));
    await assertMoves(jamie, { owed: -2800 }, () => actOn(phone, / subs/, 'Mark paid'));
    await phone.tap('See paid');
    await assertMoves(jamie, { owed: 2800 }, () => actOn(phone, / subs/, 'Undo payment'));
});

test('a treasurer refunds an entry, then pays credit back, but never more than there is', async (context) => {
    const phone = await openTreasury(context);
    await phone.type('Search by name or reference', 'chen');
    await phone.tapEach(/^Lucy Chen/, 'See paid');
    await assertMoves(lucy, { credit: 1400 }, () => actOn(phone, /^Ashcombe Head entry/, 'Refund'));

    await phone.tapEach('Back', 'Money in or out');
    for (const choice of ['Money out', 'Credit paid back']) await phone.choose(choice);
    await phone.type('Amount', '1,400.00');
    await assertMoves(lucy, {}, () => phone.tap('Take from their credit').then(() => phone.see(/only £|below/)));
    await phone.type('Amount', '14');
    await assertMoves(lucy, { credit: -1400 }, () => phone.tap('Take from their credit'));
});

test('a treasurer charges a chosen member, and marks one transfer as paying all that they owe', async (context) => {
    const phone = await openTreasury(context);
    await phone.tap('Raise a charge');
    await phone.type('What it is for', 'Training camp');
    await phone.type('Amount each', '60');
    await phone.choose('Some members');
    await phone.tap(/^Members: /);
    await phone.tap('Ben Carter', 'checkbox');
    await assertMoves(ben, { owed: 6000 }, () => phone.tapEach(/^Done/, 'Charge 1 member'));
    await assertMoves(ben, { owed: -10_200 }, () => phone.tapEach(/^Ben Carter/, 'Mark all paid', 'Mark £102.00 paid'));
});
