import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDemoJourneys } from '../support/demoJourney.js';

const { demo, phoneOf } = await startDemoJourneys();
const { evie, leo, sian } = demo.people;

test('a junior writes to an adult under the banner, and an officer follows the notice to read it', async (context) => {
    const [junior, officer] = await Promise.all([phoneOf(context, leo), phoneOf(context, sian)]);
    await junior.tapEach(/^Messages/, 'New message', /^Priya Nair/);
    await junior.see('Visible to club safeguarding officers');
    await junior.type('Message', 'May I try the single?');
    await junior.tap('Send');

    await officer.tapEach(/^Inbox/, /Leo Kaur/);
    await officer.see('May I try the single?');
    await officer.seeNo('Send');
});

test("a junior is offered none of the officers' controls, and sees only a name and roles of others", async (context) => {
    const phone = await phoneOf(context, evie);
    await phone.openTab('Club');
    await phone.see('Share link');
    for (const words of ['Club admin', 'Treasury', /^Reports/]) await phone.seeNo(words);
    await phone.tapEach(/^Members/, /David Lowe/);
    await phone.see('Block');
    for (const words of ['Date of birth', /@/, 'Remove from the club']) await phone.seeNo(words);
});

test('an officer dismisses a report and reopens it, and the message stays', async (context) => {
    const phone = await phoneOf(context, sian);
    await phone.openTab('Club');
    await phone.tapEach(/^Reports/, 'Dismiss');
    await phone.choose('Dismissed');
    await phone.see(/^Dismissed by Sian Pritchard/);
    await phone.tap('Reopen');
    await phone.see('Reopened.');
    const [{ status, messageRemoved }] = (await sian.get('reports')).items;
    assert.deepEqual([status, messageRemoved], ['open', false]);
});

test('an officer who has blocked someone still reads them as an officer', async (context) => {
    const phone = await phoneOf(context, sian);
    await phone.tapEach(/^Messages/, /^General /, 'Profile of Sam Patel', 'Block', 'Block Sam');
    await phone.see('You have blocked Sam');
    await phone.tap('Back');
    await phone.seeNo(/waste of a seat/);
    await phone.tapEach('Members', /^Read as an officer/);
    await phone.see(/waste of a seat/);
});
