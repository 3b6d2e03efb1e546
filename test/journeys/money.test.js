import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import startProcessor from '../../dev/standIns/card/start.js';
import { balanceOf } from '../support/checks.js';
import { startJourneys } from '../support/journey.js';
import { planOuting } from '../support/outing.js';
import { LONG_AGO, raiseSubs } from '../support/subs.js';

const processor = await startProcessor();
const { server, phoneOf } = await startJourneys(processor.settings);
after(processor.stop);

const openCheckout = async (phone, button) => {
    const page = await phone.leaveBy(button);
    return {
        press: (name) => page.getByRole('button', { name }).click(),
        see: (text) => page.getByText(text).waitFor(),
        close: () => page.close(),
    };
};

test('a low balance leads to a top-up by card, and back to signing up', async (context) => {
    const { rower } = await planOuting(server, { feePence: 600 });
    const phone = await phoneOf(context, rower);
    await phone.tap(/^Next session/);
    await phone.see('No crews yet');
    await phone.tap('Sign up');
    await phone.tap('Top up');
    await phone.see('You need £1.00 more for Morning outing');
    await phone.type('Amount', '0.99');
    await phone.tap('Pay by card');
    await phone.see(/^Enter an amount from £1\.00/);
    await phone.choose('£10');

    const firstTry = await openCheckout(phone, 'Pay by card');
    await firstTry.press('Decline the card');
    await firstTry.see('Nothing was taken');
    await firstTry.close();
    await phone.see('Waiting for your card payment');
    assert.equal(await balanceOf(rower), 500);

    const secondTry = await openCheckout(phone, 'Open the page again');
    await secondTry.press('Pay £10.00');
    await secondTry.see('Open Stakeboat');
    await secondTry.close();
    await phone.see('You now have enough credit');
    await phone.tap('Sign up');
    await phone.see('Withdraw');

    await phone.tap('Back');
    await phone.tap('Credit £9.00');
    await phone.tap('See all of the statement');
    await phone.see('Top-up by card');
    await phone.see('£9.00 left');
});

test('subs are raised, go overdue, are chased and are marked paid, each once through a lost reply', async (context) => {
    const { treasurer, rower, subs, markPaid, creditAndOwed } = await raiseSubs(server);
    await markPaid(subs);
    const { paymentReference } = await rower.membership();
    const [desk, phone] = await Promise.all([
        phoneOf(context, treasurer),
        phoneOf(context, rower, { permissions: ['clipboard-read', 'clipboard-write'] }),
    ]);
    await desk.openTab('Club');
    await desk.tap(/^Treasury/);
    await desk.tap('Raise a charge');
    await desk.type('What it is for', 'Winter subs');
    await desk.type('Amount each', '£84,50');
    await desk.pick('Due', LONG_AGO);
    await desk.page.route('**/charges', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await desk.tap('Charge 3 members');
    await desk.see(/^You're offline\. Try again/);
    await desk.tap('Charge 3 members');
    await desk.see('Overdue £253.50');

    await desk.tap(/^Remind all overdue/);
    await desk.tap('Remind 3 members');
    await desk.see('Nobody left to remind today');

    await phone.tap(/^Inbox/);
    await phone.tap(/^£84\.50 is overdue/);
    await phone.tap(`Copy reference, ${paymentReference}`);
    assert.equal(await phone.page.evaluate(() => navigator.clipboard.readText()), paymentReference);
    await phone.tap(/^Winter subs.*Overdue/);
    await phone.setSignal(false);
    await phone.tap('Pay £84.50 by card');
    await phone.see(/^You're offline\. Try again/);
    await phone.tap('Close');
    await phone.setSignal(true);

    await desk.type('Search by name or reference', paymentReference.replace('-', ' '));
    await desk.seeNo('Margaret Ellis');
    await desk.tap(/^Jamie Reid/);
    await desk.tap(/^Winter subs/);
    await desk.tap('Mark paid');
    await phone.see('All paid up');
    await phone.tap('See paid');
    await phone.see('Winter subs');
    assert.deepEqual(await creditAndOwed(), [500, 0]);
});
