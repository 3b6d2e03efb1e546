import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openClub } from '../../dev/openClub.js';
import { drag } from '../../dev/preview/drag.js';
import { clubTime, DEFAULT_TIME_ZONE } from '../../rules/clubTime.js';
import { placesIn, seatName } from '../../rules/crews.js';
import { openBoathouse } from '../support/boathouse.js';
import { startJourneys } from '../support/journey.js';
import { keptOnDisk } from '../support/moves.js';

// The server, the club and some phones are each in a zone of their own.
process.env.TZ = 'Australia/Sydney';
const ABROAD = { timezoneId: 'America/Los_Angeles' };
const time = clubTime(DEFAULT_TIME_ZONE);

const { server, phoneOf } = await startJourneys();

const planWeekly = async (phone, first, until) => {
    await phone.openTab('Calendar');
    await phone.tap('New session');
    await phone.type('Title', 'Dawn paddle');
    await phone.pick('Date', first);
    await phone.pick('Start', '06:30');
    await phone.pick('End', '08:00');
    await phone.tap('Repeat weekly', 'switch');
    await phone.pick('Until', until);
};

const openWren = async (phone) => {
    await phone.openTab('Fleet');
    await phone.tap(/^Wren\. /);
};

test('acceptance 2: a weekly session for 4 weeks shows 4 times in the calendar', async (context) => {
    const phone = await phoneOf(context, await (await openClub(server)).addMember({ roles: ['coach'] }));
    const month = time.at().add(1, 'month').format('YYYY-MM');
    await planWeekly(phone, `${month}-03`, `${month}-24`);
    await phone.see('4 dates');
    await phone.type('Fee', 'three');
    await phone.tap('Create 4 sessions');
    await phone.see(/^Enter pounds and pence/);

    await phone.type('Fee', '3,50');
    await phone.setSignal(false);
    await phone.tap('Create 4 sessions');
    await phone.see(/^You're offline\. Try again/);
    await phone.setSignal(true);
    await phone.tap('Create 4 sessions');
    const rows = phone.page.getByRole('button', { name: /^06:30 .*Dawn paddle/ });
    await rows.nth(3).waitFor();
    assert.equal(await rows.count(), 4);
});

test('a phone abroad makes and moves a series that keeps club time across both clock changes', async (context) => {
    const { owner } = await openClub(server);
    const phone = await phoneOf(context, owner, ABROAD);
    const year = time.at().year() + 1;
    await planWeekly(phone, `${year}-03-10`, `${year}-11-10`);
    await phone.tap('Create 36 sessions');
    await phone.page.getByRole('button', { name: 'Dawn paddle' }).nth(1).click();
    await phone.tap('Edit');
    await phone.pick('Start', '07:15');
    await phone.tap('Save changes');
    await phone.choose('This and later');
    await phone.see('35 sessions from this one on');
    await phone.tap('Save this and later');
    await phone.see('07:15–08:45 GMT');

    const starts = (await owner.get('sessions')).items.map(({ start }) => time.at(start).format('HH:mm z'));
    const runs = starts.filter((start, index) => start !== starts[index - 1]);
    assert.deepEqual(runs, ['06:30 GMT', '07:15 GMT', '07:15 BST', '07:15 GMT']);
});

test('a coach drags a full 8+, sees a withdrawal meanwhile, and the rower has their seat offline', async (context) => {
    const { club, owner, jamie, zoe, addBoat, at, book } = await openBoathouse(server);
    const names = ['Isla', 'Owen', 'Lucy', 'Cara', 'Amara', 'Ben', 'Priya', 'Sam'];
    const crew = [zoe, ...(await Promise.all(names.map((name) => club.addMember({ name }))))];
    const session = await club.addSession({ start: at(24) });
    await Promise.all([jamie, ...crew].map((rower) => rower.answer(session, 'signed_up')));
    await Promise.all([addBoat('Kingfisher', '8+'), book(zoe, 25, 27)]);
    const [coach, phone] = await Promise.all([phoneOf(context, owner), phoneOf(context, jamie)]);
    await coach.tap(/^Next session/);
    await coach.tap('Build crews');
    await coach.tap('Choose a boat');
    await coach.see(/^Booked by Zoe Marsh/);
    await coach.choose('Kingfisher');
    for (const [index, seat] of placesIn('8+').entries()) {
        await drag(coach, crew[index].name, `${seatName('8+', seat)}: empty`);
    }
    await coach.see('1 person is left without a seat.');

    await zoe.answer(session, 'withdrawn');
    await coach.see('Zoe Marsh has just withdrawn.');
    await coach.tap('Jamie Reid');
    await coach.tap('Bow: empty');
    await drag(coach, 'Bow: Jamie Reid', 'Seat 3: Owen');
    await coach.see('Every seat is filled.');
    await coach.tap('Save crew');
    await coach.seeNo('Save crew');
    const [{ seats, coxName }] = (await jamie.get(`sessions/${session.id}`)).crews;
    assert.deepEqual([...seats.map(({ name }) => name), coxName], ['Owen', 'Isla', 'Jamie Reid', ...names.slice(2)]);

    await phone.tap('See line-up');
    await phone.see("You're in seat 3");
    await Promise.all([/upcoming.*Kingfisher/, /coxName":"Sam/].map((pattern) => keptOnDisk(phone, pattern)));
    await phone.setSignal(false);
    await phone.restart();
    await phone.see('Seat 3 in Kingfisher');
    await phone.tap('See line-up');
    await phone.see('Cox: Sam');
});

test('acceptance 6: with a boat booked 10–11, booking 10:30–12 is rejected as overlapping', async (context) => {
    const { jamie, zoe } = await openBoathouse(server);
    const day = time.day(time.at().add(2, 'days'));
    const [first, second] = await Promise.all([phoneOf(context, jamie), phoneOf(context, zoe, ABROAD)]);
    const book = async (phone, start, end) => {
        await openWren(phone);
        await phone.tap('Book Wren');
        await phone.pick('Date', day);
        await phone.pick('Start', start);
        await phone.pick('End', end);
        await phone.tap('Book this time');
    };
    await book(first, '10:00', '11:00');
    await first.see('You, 10:00–11:00. Booked');
    await book(second, '10:30', '12:00');
    await second.see(/^That overlaps: Wren is already taken on .*, 10:00–11:00\.$/);

    await second.pick('Start', '11:00');
    await second.setSignal(false);
    await second.tap('Book this time');
    await second.see(/^You're offline\. Try again/);
    await second.setSignal(true);
    await second.tap('Book this time');
    await first.see('Zoe Marsh, 11:00–12:30. Booked');
});

test('acceptance 7: an unsafe report with a photo takes the boat out of service, tells the manager and cancels bookings', async (context) => {
    const { owner, jamie, zoe, book } = await openBoathouse(server);
    await book(zoe, 24, 25);
    const [phone, captain] = await Promise.all([phoneOf(context, jamie), phoneOf(context, owner)]);
    const setCamera = (state) => phone.page.evaluate((value) => window.device.set('camera', value), state);
    await openWren(phone);
    await Promise.all([phone.setSignal(false), setCamera('denied')]);
    await phone.tap('Report damage');
    await phone.type('What is damaged?', 'Split in the hull');
    await phone.choose('Unsafe');
    await phone.tap('Send the report');
    await phone.see('Take a photo of the damage.');
    await phone.tap('Open settings');
    await setCamera('garbled');
    await phone.tap('Take photo');
    await phone.see('Retake');
    await phone.tap('Send the report');
    await phone.see(/^The club has not been told yet/);

    await phone.restart();
    await openWren(phone);
    await phone.see('Reported unsafe');
    await Promise.all([phone.setSignal(true), setCamera('working')]);
    await phone.see(/^That file is not a picture/);
    await phone.tapEach('Take another photo', 'Take photo', 'Retake', 'Take photo');
    await phone.see('Retake');
    await phone.tap('Send the report');
    await phone.see('Wren is out of service.');
    const [bookings, reports] = [await zoe.get('bookings'), await zoe.get('damage')];
    assert.deepEqual([bookings.items[0].status, reports.items.length], ['cancelled', 1]);

    await captain.tap(/^Inbox/);
    await captain.tap(/Split in the hull/);
    await captain.choose('Resolved');
    await captain.page.locator('img[src^="data:image/jpeg"]').last().waitFor({ state: 'attached' });
    await captain.tap('Return to service');
    await phone.see('Book Wren');
});
