import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSaved, startDemoJourneys } from '../support/demoJourney.js';

const { demo, phoneOf } = await startDemoJourneys();
const { ben, leo, margaret, ruth, tom } = demo.people;

const onClubTab = async (context, person, ...names) => {
    const phone = await phoneOf(context, person);
    await phone.openTab('Club');
    await phone.tapEach(...names);
    return phone;
};

const save = async (phone, row, fields) => {
    await phone.tap(row);
    for (const [label, text] of Object.entries(fields)) await phone.type(label, text);
    await phone.tap('Save');
    await phone.seeNo('Save');
};

test('an owner sets up an empty club, and Home gains the wind and the river', async (context) => {
    const phone = await onClubTab(context, ruth, /^Club admin/, /^Club settings/);
    await save(phone, /^Name/, { 'Club name': 'Millbeck Scullers' });
    await save(phone, /^Bank details/, { 'Sort code': '00 41 27', 'Account number': '2041 7735' });
    await save(phone, /^Location/, { 'Latitude and longitude': '51.5375, -0.9003' });
    for (const setting of ['Charge per outing', 'Boat booking']) await phone.tap(setting, 'switch');
    await phone.tap(/^Time zone/);
    await phone.type('Search for a city', 'dub');
    await phone.choose('Dublin');
    await phone.tapEach('Save', /^River gauge/);
    await phone.type('Station name, id or link', 'ashcombe');
    await phone.tap('Find the station');
    await phone.choose('Ashcombe Weir');
    await assertSaved(ruth, '', {
        name: 'Millbeck Scullers',
        sortCode: '00-41-27',
        accountNo: '20417735',
        lat: 51.5375,
        perOutingBilling: true,
        bookingEnabled: false,
        timeZone: 'Europe/Dublin',
        gaugeStationId: '2200TH',
    });

    await phone.tap('Back');
    await phone.openTab('Home');
    for (const words of [/mph$/, 'River']) await phone.see(words);
    await phone.openTab('Club');
    await phone.tapEach(/^River gauge/, 'Remove the gauge');
    await phone.tap('Back');
    await phone.openTab('Home');
    await phone.seeNo('River');
});

test('an owner declines an applicant, fills the free plan and replaces the joining link', async (context) => {
    for (const name of ['Pat Quinn', 'Rob Stone']) await demo.club.addApplicant({ name });
    const phone = await onClubTab(context, margaret, /^Club admin/, 'Decline Kit Dawson', 'Decline');
    await phone.tapEach('Approve Nina Foster', 'Approve Pat Quinn');
    await phone.see(/^20 of 20 members/);
    await phone.tap('Approve Rob Stone');
    await phone.see(/already has the 20 members/);
    await assertSaved(margaret, 'overview', { waitingCount: 1 });

    await phone.tapEach(/^Club settings/, /^Replace the joining link/, 'Replace the link');
    await phone.see(/^Link replaced/);
    assert.notEqual((await margaret.get('')).joinCode, demo.club.joinCode);
});

test("what an owner lets a role do shows at once on its holder's phone", async (context) => {
    const coach = await onClubTab(context, tom, /^Club news/);
    const owner = await onClubTab(context, margaret, /^Club admin/, /^Roles and permissions/);
    await owner.tap('Post news', 'switch');
    await coach.see('Write a post');
    await owner.tap('Post news', 'switch');
    await coach.seeNo('Write a post');
});

test("an owner corrects a member's name and date of birth, and the member is told of each", async (context) => {
    const owner = await onClubTab(context, margaret, /^Members/, /^Leo Kaur/);
    await save(owner, /^Name/, { 'Full name': 'Leon Kaur' });
    await owner.tap(/^Date of birth/);
    await owner.pick('Date of birth', '2001-02-03');
    await owner.see('Leon will no longer count as a junior');
    await owner.tap('Save');
    await assertSaved(leo, `members/${leo.id}`, { name: 'Leon Kaur', birthDate: '2001-02-03' });

    const phone = await onClubTab(context, leo, /^Inbox/, /^Your name was changed/, 'Back', /^Your date of birth/);
    await phone.see(/^3 February 2001/);
});

test('a removed member loses the club at once, and the last owner cannot leave', async (context) => {
    const phone = await onClubTab(context, ben);
    const owner = await onClubTab(context, margaret, /^Members/, /^Ben Carter/, 'Remove from the club', 'Remove Ben');
    await phone.see('Your club needs to invite you');

    await owner.openTab('Home');
    await owner.tapEach('Settings', /@/, 'Leave Ashcombe RC', 'Leave the club');
    await owner.see(/an owner first/);
    assert.equal((await margaret.membership()).status, 'active');
});
