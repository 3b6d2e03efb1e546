import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inHours } from '../../dev/openClub.js';
import { openSession } from '../../dev/preview/demoMoves.js';
import { balanceOf, eventually } from '../support/checks.js';
import { assertSaved, startDemoJourneys } from '../support/demoJourney.js';
import { signIn } from '../support/moves.js';

const { demo, standIns, phoneOf } = await startDemoJourneys();
const { amara, ben, cara, freya, isla, jamie, lucy, margaret, meg, owen, zoe } = demo.people;

test('a member opens a crewmate from the line-up and writes to them', async (context) => {
    const phone = await phoneOf(context, zoe);
    await openSession(phone, demo, demo.sessions.eight);
    await phone.tapEach(/^Kingfisher/, /^Sam Patel Cox/, 'Message');
    await phone.type('Message', 'Rate 24 tomorrow?');
    await phone.tap('Send');
    await phone.see(/^You: Rate 24 tomorrow\?, \d/);
});

test('signing out with a draft asks first, and then leaves nothing of it on the phone', async (context) => {
    const phone = await phoneOf(context, isla);
    await phone.tapEach(/^Messages/, /^Jamie Reid /);
    await phone.type('Message', 'I have the trailer keys');
    await phone.tapEach('Back', 'Back', 'Settings', 'Sign out');
    await phone.see('“I have the trailer keys”');
    await phone.tap('Sign out anyway');
    await phone.see('Forgot password?');
    await eventually(async () => assert.doesNotMatch(await phone.saved(), /trailer keys/));
});

test('a member takes a boat out and returns it, and cancels another booking', async (context) => {
    const book = (hours) =>
        jamie.post('bookings', { boatId: demo.boats.grebe.id, start: inHours(hours), end: inHours(hours + 1) });
    const [soon, later] = [await book(0.2), await book(5)];
    const phone = await phoneOf(context, jamie);
    await phone.openTab('Fleet');
    await phone.tapEach(new RegExp(`^Grebe .*${demo.time.clock(later.start)}`), 'Cancel the booking');
    await phone.see('Booking cancelled.');
    await phone.tapEach(
        new RegExp(`^Grebe .*${demo.time.clock(soon.start)}`),
        'Take out',
        /^Grebe .*On the water/,
        'Return',
    );
    await phone.see(/^Returned\./);
    const { items } = await jamie.get(`bookings?boatId=${soon.boatId}`);
    assert.deepEqual(
        [soon, later].map(({ id }) => items.find((each) => each.id === id).status),
        ['returned', 'cancelled'],
    );
});

test('a member pays subs from credit, and takes back a bank top-up that they did not send', async (context) => {
    const before = await balanceOf(freya);
    const phone = await phoneOf(context, freya);
    await phone.tapEach(/^Owed £/, / subs/);
    await phone.choose('Credit');
    await phone.tap('Pay £28.00 from credit');
    await phone.see('All paid up');
    await phone.tap('Top up');
    await phone.choose('Bank');
    await phone.tapEach("I've sent the transfer", /^Top-up.*Waiting/, 'Cancel the top-up');
    await phone.seeNo('Waiting');
    assert.equal(await balanceOf(freya), before - 2800);
});

test('a member pays all that they owe with one card payment', async (context) => {
    const phone = await phoneOf(context, owen);
    await phone.tapEach('Owed £42.00', 'Pay by card');
    const checkout = await phone.leaveBy('Pay £42.00 by card');
    await checkout.getByRole('button', { name: 'Pay £42.00' }).click();
    await phone.see(/^£42\.00 paid by card/);
    assert.equal((await owen.membership()).owedPence, 0);
});

test('a member connects their logbook, sends a result to it and disconnects', async (context) => {
    const phone = await phoneOf(context, meg);
    await phone.openTab('Erg');
    await phone.tap('New result');
    await phone.type('Time', '8:02');
    await phone.tap(/^Send to logbook/);
    await (await phone.leaveBy('Connect')).getByRole('link', { name: 'Allow', exact: true }).click();
    await phone.see(/^Connected as/);
    await phone.choose('Lightweight');
    await eventually(async () => assert.equal((await meg.get('/me/logbook')).link.weightClass, 'L'));
    await phone.tap('Back');
    await phone.tap('Send to logbook', 'switch');
    await phone.tapEach('Save result', /^2000 m(?!.*Pending).*8:02.0/);
    await phone.see('In your Concept2 logbook.');
    await phone.tapEach('Back', 'Settings', /^Concept2 logbook/, 'Disconnect', 'Disconnect the logbook');
    await assertSaved(meg, '/me/logbook', { link: null });
});

test('a member silences a topic, and keeps the dark look through a restart', async (context) => {
    const phone = await phoneOf(context, lucy);
    await phone.tap('Settings');
    await phone.choose('Dark');
    await phone.tap('Notifications');
    await phone.tap('Club news', 'switch');
    await assertSaved(lucy, '/me/notice-settings', { mutedTopics: ['news'] });
    await phone.restart();
    await phone.tap('Settings');
    assert.equal(await phone.control('Dark', 'radio').isChecked(), true);
});

test('a member resets a forgotten password by the mailed code, then changes it', async (context) => {
    const [first, second] = [randomUUID(), randomUUID()];
    const phone = await phoneOf(context);
    await phone.type('E-mail', ` ${amara.email.toUpperCase()}`);
    await phone.tapEach('Forgot password?', 'Send me a code');
    const [code] = await eventually(() => [
        .../\b\d{8}\b/.exec(standIns.mail.messages.findLast(({ to }) => to === amara.email).text),
    ]);
    await phone.type('Code', code);
    await phone.type('New password', first);
    await phone.tapEach('Save and sign in', 'Settings', /@/, 'Change password');
    await phone.type('Current password', first);
    await phone.type('New password', second);
    await phone.tap('Save password');
    await phone.seeNo('Save password');
    await phone.tapEach('Back', 'Sign out');
    await signIn(phone, { ...amara, password: second });
    await phone.see('Ashcombe RC');
});

test('a newcomer signs in with Apple, and is told to get an invitation', async (context) => {
    const phone = await phoneOf(context);
    await phone.page.route('**/demo.json', (route) => route.fulfill({ json: { links: standIns.links } }));
    await phone.tap('Sign in with Apple');
    await phone.see('Your club needs to invite you');
});

test('one member leaves the club and another deletes their account, and both seats are freed', async (context) => {
    const [leaver, deleter] = await Promise.all([phoneOf(context, ben), phoneOf(context, cara)]);
    await leaver.tapEach('Settings', /@/, 'Leave Ashcombe RC', 'Leave the club');
    await leaver.see('Your club needs to invite you');
    await deleter.tapEach('Settings', /@/, 'Delete account', 'Delete my account');
    await deleter.see('Forgot password?');
    assert.equal((await cara.try.get('/me')).status, 401);
    const [{ seats }] = (await margaret.get(`sessions/${demo.sessions.eight.id}`)).crews;
    assert.deepEqual(
        seats.map(({ seat }) => seat),
        [1, 2, 3, 5, 6, 8],
    );
});
