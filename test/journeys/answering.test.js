import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours, openClub } from '../../dev/openClub.js';
import { startJourneys } from '../support/journey.js';
import { signIn, withdraw } from '../support/moves.js';
import { planOuting } from '../support/outing.js';

const { server, phoneOf } = await startJourneys();

test('acceptance 1: a new club\'s Home says "No upcoming sessions"', async (context) => {
    const phone = await phoneOf(context, await (await openClub(server)).addMember());
    await phone.see('No upcoming sessions');
});

test('acceptance 3: a second member who taps Sign up for the only place sees "Full", until it is freed', async (context) => {
    const { owner, rower, session } = await planOuting(server, { capacity: 1, feePence: 0 });
    const phone = await phoneOf(context, rower);
    const beatenToIt = (route) => owner.answer(session, 'signed_up').then(() => route.continue());
    await phone.page.route('**/attendance', beatenToIt, { times: 1 });
    await phone.tap('Sign up');
    await phone.see('Full: the last place has gone');
    assert.equal(await phone.control('Full').isDisabled(), true);

    await owner.answer(session, 'withdrawn');
    await phone.see('1 place left');
    await phone.tap('Sign up');
    await phone.see('Signed up');
});

test('acceptance 10: signing up turns £5 into £2, and withdrawing turns it back', async (context) => {
    const { rower } = await planOuting(server);
    const phone = await phoneOf(context);
    await signIn(phone, { ...rower, password: 'a wrong password' });
    await phone.see(/do not match/);
    await signIn(phone, rower);
    await phone.see('Credit £5.00');
    await phone.tap('Sign up');
    await phone.see('Credit £2.00');
    await withdraw(phone);
    await phone.see('Credit £5.00');
    await phone.see('Withdrawn');
});

test('acceptance 11: a coach cancels, and signed-up members are told and see it Cancelled', async (context) => {
    const { owner, rower, session } = await planOuting(server);
    await rower.answer(session, 'signed_up');
    const [coach, phone] = await Promise.all([phoneOf(context, owner), phoneOf(context, rower)]);
    await coach.tap(/^Next session/);
    await coach.tap('Cancel this outing');
    await coach.see('£3.00 is refunded');
    await coach.tap('Cancel the outing');
    await coach.see(/^Say why/);
    await coach.type('Reason', 'Fog on the reach');
    await coach.tap('Cancel the outing');

    await phone.tap('Inbox, 1 unread');
    await phone.tap(/Fog on the reach/);
    await phone.see('Cancelled');
    await phone.see('£3.00 refunded to your balance');
});

test("a seated rower who can't make it is told the cost first, and the coach sees the reason and the gap", async (context) => {
    const { owner, rower, session, seatRower } = await planOuting(server);
    await rower.answer(session, 'signed_up');
    await seatRower();
    const [coach, phone] = await Promise.all([phoneOf(context, owner), phoneOf(context, rower)]);
    await coach.tap(/^Next session/);
    await coach.see('Stroke: Jamie Reid');

    await phone.tap('See line-up');
    await phone.tap("Can't make it");
    await phone.see('£3.00 returns to your balance');
    await phone.see('You give up the stroke seat');
    await phone.choose('Unwell');
    await phone.tap("Tell Margaret I can't make it");

    await coach.see('Unwell');
    await coach.see('Stroke: empty');
    await coach.tap('No answer 1');
    await coach.page.getByRole('dialog').getByText('Margaret Ellis').waitFor();
});

test('a low balance shows the shortfall and the bank details, and a confirmed top-up opens the way', async (context) => {
    const { owner, rower } = await planOuting(
        server,
        { feePence: 600 },
        { sortCode: '004127', accountNo: '2041 7735' },
    );
    const phone = await phoneOf(context, rower);
    await phone.tap('Sign up');
    await phone.see("You're £1.00 short");
    await phone.tap('Top up');
    await phone.see('00-41-27');
    await phone.type('Amount', '5,50');
    await phone.tap("I've sent the transfer");
    await phone.see(/Top-up noted/);

    await owner.post(`charges/${(await rower.get('charges')).items[0].id}/pay`, { method: 'bank' });
    await phone.see('You now have enough credit');
    await phone.tap('Sign up');
    await phone.see('Credit £4.50');
});

test('the squad chosen in Calendar is remembered and filters Home, and a phone abroad is told the zone', async (context) => {
    const { club, rower } = await planOuting(server, { title: 'Junior sculling', squad: 'Junior' });
    await club.addSession({ title: 'Senior eight', squad: 'Senior', start: inHours(24 * 40) });
    const phone = await phoneOf(context, rower, { timezoneId: 'America/New_York' });
    await phone.see(/^Junior sculling · until/);
    await phone.openTab('Calendar');
    await phone.choose('Senior');
    await phone.seeNo('Junior sculling');
    await phone.restart();
    await phone.see(/^Senior eight · until/);
    await phone.see(/\d\d:\d\d (GMT|BST)$/);
});
