import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours } from '../../dev/openClub.js';
import { openSession } from '../../dev/preview/demoMoves.js';
import { eventually, noticesOf } from '../support/checks.js';
import { assertSaved, startDemoJourneys } from '../support/demoJourney.js';

const { demo, phoneOf } = await startDemoJourneys();
const { isla, owen, priya, ruth, tom } = demo.people;

const weekly = async (title, daysAhead) =>
    (await tom.get(`sessions?from=${inHours(24 * daysAhead)}`)).items.filter((session) => session.title === title);

test('a coach sees who has not answered, then gives a session a new squad and coach', async (context) => {
    const { steady } = demo.sessions;
    const phone = await phoneOf(context, tom);
    await openSession(phone, demo, steady);
    await phone.tap(/No answer/);
    await phone.see('Jamie Reid');
    await phone.tapEach('Close', 'Edit', /^Squad:/);
    await phone.type('New squad', 'Masters');
    await phone.tapEach('Use this squad', /^Coach:/);
    await phone.choose('Priya Nair');
    await phone.tapEach('Back', 'Keep editing', 'Save changes', 'Save this one');
    await assertSaved(tom, `sessions/${steady.id}`, { squad: 'Masters', coachId: priya.id, signedUpCount: 6 });
});

test('a coach deletes the unanswered end of one series, and cancels the rest of another', async (context) => {
    const phone = await phoneOf(context, tom);
    await openSession(phone, demo, (await weekly('Circuits', 12))[0]);
    await phone.tap('Delete this session');
    await phone.choose('This and later');
    await phone.tap('Delete this and later');
    await phone.see('Deleted from the calendar.');
    assert.deepEqual(await weekly('Circuits', 12), []);

    await phone.restart();
    await openSession(phone, demo, (await weekly('Saturday outing', 3))[0]);
    await phone.tap('Cancel this outing');
    await phone.choose('This and later');
    await phone.type('Reason', 'The weir is being rebuilt');
    await phone.tap('Cancel this and later');
    await phone.seeNo('Cancel this and later');
    assert.deepEqual([...new Set((await weekly('Saturday outing', 3)).map(({ status }) => status))], ['cancelled']);
});

test('a coach unseats a rower, and later removes the crew', async (context) => {
    const { full } = demo.sessions;
    const phone = await phoneOf(context, tom);
    await openSession(phone, demo, full);
    await phone.tapEach('Build crews', /^Stroke: Sian/, 'Take out of the boat', 'Save crew');
    await phone.seeNo('Save crew');
    await phone.see('Stroke: empty');
    await phone.tapEach('Build crews', 'Remove crew', 'Save crews');
    await assertSaved(tom, `sessions/${full.id}`, { crews: [] });
});

test('a coach renames a channel and takes a member out of it, then leaves it', async (context) => {
    const channelsOf = async (person) => (await person.get('channels')).items.map(({ name }) => name);
    const phone = await phoneOf(context, tom);
    await phone.tapEach(/^Messages/, /^Senior squad /, 'Members', 'Edit name and members');
    await phone.type('Name', 'Head crew');
    await phone.tap('Owen Price', 'checkbox');
    await phone.tapEach('Save', 'Leave channel', 'Leave');
    await phone.see('Channels');
    await phone.seeNo('Head crew');
    assert.ok((await channelsOf(isla)).includes('Head crew'));
    assert.deepEqual(await channelsOf(owen), ['General']);
});

test('a captain retires a booked boat, and its member follows the notice to it', async (context) => {
    const [captain, rower] = await Promise.all([phoneOf(context, priya), phoneOf(context, isla)]);
    await captain.openTab('Fleet');
    await captain.tapEach(/^Grebe\. /, 'Edit or retire');
    await captain.choose('Retired');
    await captain.tap('Save changes');
    await rower.tapEach(/^Inbox/, /Grebe/);
    await rower.see('Damage history');
    await rower.seeNo('Book Grebe');
    await assertSaved(isla, `boats/${demo.boats.grebe.id}`, { status: 'retired' });
});

test('a captain edits a post, and nobody is told again', async (context) => {
    const phone = await phoneOf(context, priya);
    await phone.tapEach(/^The landing stage/, 'Edit');
    await phone.type('Headline', 'The stage opens on Monday');
    await phone.tap('Save changes');
    await eventually(async () => assert.equal((await isla.get('news')).items[0].title, 'The stage opens on Monday'));
    assert.equal((await noticesOf(isla, 'news')).length, 1);
});

test('an empty club adds a boat, changes its route, finishes it and starts the next', async (context) => {
    const phone = await phoneOf(context, ruth);
    await phone.openTab('Fleet');
    await phone.tap('Add a boat');
    await phone.type('Name', 'Dipper');
    await phone.choose('2x');
    await phone.tapEach('Add the boat', /^Dipper\. /);
    await phone.see('Book Dipper');
    await phone.tap('Back');

    await phone.openTab('Erg');
    await phone.choose('Globe');
    await phone.tap('Choose a route');
    await phone.choose('North Sea crossing');
    await phone.tapEach('Start the challenge', 'Change the route');
    await phone.choose(/Channel/);
    await phone.tap('Row this route');
    await assertSaved(ruth, 'challenge', { routeId: 'channel' });
    await phone.tap('New result');
    await phone.type('Distance', '42,195');
    await phone.type('Time', '3:05:00');
    await phone.tap('Save result');
    await phone.see('Complete');
    await phone.tapEach(/route$/, 'Start the challenge');
    await assertSaved(ruth, 'challenge', { status: 'active', doneM: 0 });
});
