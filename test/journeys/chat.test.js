import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../../backend/server.js';
import { readSettings } from '../../backend/settings.js';
import { generalOf, say, socketOf } from '../../dev/chatClient.js';
import { gatherClub, threadOf } from '../support/chat.js';
import { eventually } from '../support/checks.js';
import { startJourneys } from '../support/journey.js';
import { keptOnDisk } from '../support/moves.js';

const { server, phoneOf } = await startJourneys();

const BANNER = 'Visible to club safeguarding officers';

const bubble = (body) => new RegExp(`: ${body}, \\d\\d:\\d\\d$`);

const write = async (phone, body) => {
    await phone.type('Message', body);
    await phone.tap('Send');
};

const openGeneral = async (phone) => {
    await phone.tap(/^Messages/);
    await phone.tap(/^General /);
};

const loseNextMessage = (phone) =>
    phone.page.evaluate(() => {
        const { send } = WebSocket.prototype;
        WebSocket.prototype.send = function (frame) {
            if (frame.includes('message:send')) WebSocket.prototype.send = send;
            else send.call(this, frame);
        };
    });

test('acceptance 8: a junior in a channel sees the banner, and an officer reads it from Messages', async (context) => {
    const people = await gatherClub(context, server, 'coach', 'officer', 'junior', 'jamie');
    const [coach, junior, officer] = await Promise.all(
        ['coach', 'junior', 'officer'].map((part) => phoneOf(context, people[part])),
    );
    await coach.tap('Messages');
    await coach.tap('New channel');
    await coach.type('Name', 'Junior squad');
    await coach.tap('Evie Shaw', 'checkbox');
    await coach.tap('Jamie Reid', 'checkbox');
    await coach.tap('Create channel');
    await write(coach, 'Hopeless today');

    await junior.tap('Messages, 1 unread');
    await junior.tap(/^Junior squad .* 1 unread$/);
    await junior.see(BANNER);
    await officer.tap('Messages');
    await officer.choose('Oversight');
    await officer.tap(/^Junior squad /);
    await officer.see(bubble('Hopeless today'));
    await write(junior, 'That is unfair');
    await officer.see(bubble('That is unfair'));
    await officer.seeNo('Send');

    await junior.control(bubble('Hopeless today')).click({ delay: 700 });
    await junior.tap('Report');
    await junior.type(/^What is wrong/, 'He says this every week');
    await junior.tap('Send the report');
    await junior.see('Report sent');
    await junior.tap('Done');
    await junior.see(bubble('Hopeless today'));

    await officer.tap('Back');
    await officer.tap(/^Reports queue/);
    await officer.see('He says this every week');
    await officer.tap('Take action');
    await officer.tap('Remove the message', 'switch');
    await officer.tap('Remove it and mark as actioned');
    await junior.seeNo(bubble('Hopeless today'));
    await officer.choose('Actioned');
    await officer.see('Removed from the thread');

    await say(people.owner.socket, await generalOf(people.owner), 'For everyone');
    await keptOnDisk(officer, /For everyone/);
    assert.doesNotMatch(await officer.saved(), /Hopeless|unfair|every week/);
    await people.owner.patch(`members/${people.officer.id}`, { roles: [] });
    await officer.seeNo('He says this every week');
});

test("acceptance 9: a blocked member's messages disappear for the blocker, until unblocked in Settings", async (context) => {
    const people = await gatherClub(context, server, 'jamie', 'isla');
    const [jamie, isla] = await Promise.all([phoneOf(context, people.jamie), phoneOf(context, people.isla)]);
    await say(people.owner.socket, await generalOf(people.owner), 'Welcome');
    await Promise.all([jamie, isla].map(openGeneral));
    await write(jamie, 'Buy my old erg');
    await isla.see(bubble('Buy my old erg'));

    await jamie.tap('Back');
    await jamie.tap('New message');
    await jamie.type('Search members', 'isla');
    await jamie.control(/^Margaret Ellis/).waitFor({ state: 'hidden' });
    await jamie.tap(/^Isla Grant/);
    await jamie.see('Type below to start.');

    await isla.tap('Profile of Jamie Reid');
    await isla.tap('Block');
    await isla.tap('Block Jamie');
    await isla.see('You have blocked Jamie');
    await isla.tap('Back');
    await isla.see(bubble('Welcome'));
    await isla.seeNo(bubble('Buy my old erg'));

    await write(jamie, 'Sorry about that');
    await jamie.see(/are blocked/);

    await isla.restart();
    await isla.tap('Settings');
    await isla.tap(/Blocked members/);
    await isla.tap('Unblock Jamie Reid');
    await isla.see('You have blocked nobody');
    await jamie.tap('Send again');
    await isla.restart();
    await isla.tap(/^Messages/);
    await isla.see('Jamie: Buy my old erg');
    await isla.see('Sorry about that');
});

test('a thread comes through lost signal, a lost message and a server restart with each message once, in order', async (context) => {
    const { owner, jamie } = await gatherClub(context, server, 'jamie');
    const [phone, general] = await Promise.all([phoneOf(context, jamie), generalOf(owner)]);
    const shown = async () =>
        (await phone.page.getByLabel(bubble('.*')).evaluateAll((all) => all.map((each) => each.ariaLabel))).map(
            (label) => label.split(/[:,] /)[1],
        );

    await openGeneral(phone);
    await write(phone, 'First');
    await phone.see(bubble('First'));
    await phone.setSignal(false);
    await phone.type('Message', 'A draft');
    await phone.see("You're offline. Your draft is kept.");
    assert.equal(await phone.control('Send').isDisabled(), true);
    await keptOnDisk(phone, /A draft/);
    await phone.restart();
    await openGeneral(phone);
    await phone.see(bubble('First'));

    for (let count = 1; count <= 45; count++) await say(owner.socket, general, `Missed ${count}`);
    await phone.setSignal(true);
    await phone.see(bubble('Missed 45'));
    await loseNextMessage(phone);
    await phone.tap('Send');
    await phone.see('You: A draft, Sending…');

    await server.stop();
    await phone.see('Not sent');
    const restarted = await startServer(readSettings({ ...server.environment, PORT: new URL(server.url).port }));
    context.after(restarted.stop);
    await say(socketOf(restarted.url, owner), general, 'Back again');
    await phone.tap('Send again');
    await eventually(async () =>
        assert.deepEqual(await threadOf(owner, general, 'limit=3'), ['A draft', 'Back again', 'Missed 45']),
    );

    await phone.control(bubble('Back again')).hover();
    await eventually(async () => {
        await phone.page.mouse.wheel(0, -600);
        assert.deepEqual(await shown(), await threadOf(owner, general));
    }, 60_000);
    await phone.restart();
    await phone.control('Messages').waitFor();
});
