import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generalOf, makeChannel, openDm, say, trySaying } from '../../../dev/chatClient.js';
import {
    assertDeclined,
    assertHeard,
    block,
    bornAgo,
    gatherClub,
    listedChannel,
    threadOf,
} from '../../../test/support/chat.js';
import { assertRefused, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';
import { sql } from '../../database/sql.js';

const server = await startTestServer();

const report = (member, message, reason = 'Unkind') =>
    member.socket.emitWithAck('message:report', { messageId: message.id, reason });

test("an officer reads a junior's channel from outside, live, and cannot post in it", async (context) => {
    const { coach, officer, junior, jamie } = await gatherClub(context, server, 'coach', 'officer', 'junior', 'jamie');
    const channel = await makeChannel(coach, 'Juniors', [junior, jamie]);
    assert.equal((await officer.socket.emitWithAck('join', channel.id)).ok, true);
    await say(junior.socket, channel, 'Is it on?');

    const [inside, outside] = [await listedChannel(junior, channel), await listedChannel(officer, channel)];
    assert.deepEqual(
        [inside.hasJunior, inside.oversight, outside.hasJunior, outside.oversight],
        [true, false, true, true],
    );
    assert.deepEqual([await threadOf(officer, channel), outside.unreadCount], [['Is it on?'], 0]);
    await assertHeard(officer, ['Is it on?']);
    assertDeclined(await trySaying(officer.socket, channel, 'Hello'), 'not_allowed');

    const juniorsSeenBy = async (member) =>
        (await member.get(`channels/${channel.id}/members`)).items.filter((each) => each.isJunior).length;
    assert.deepEqual([await juniorsSeenBy(officer), await juniorsSeenBy(jamie)], [1, 0]);
});

test('conversations among adults are private from officers and owners', async (context) => {
    const { owner, officer, jamie, isla } = await gatherClub(context, server, 'officer', 'jamie', 'isla');
    const dm = await openDm(jamie, isla);
    const message = await say(jamie.socket, dm, 'Between us');
    await say(jamie.socket, await generalOf(jamie), 'To all');
    for (const outsider of [owner, officer]) {
        assert.equal(await listedChannel(outsider, dm), undefined);
        assertRefused(await outsider.try.get(`channels/${dm.id}/messages?view=oversight`), 404, 'not_found');
        assertDeclined(await outsider.socket.emitWithAck('join', dm.id), 'not_found');
        assertDeclined(await report(outsider, message), 'not_found');
        await assertHeard(outsider, ['To all']);
    }
});

test('when a junior joins and then leaves, officers keep only what was sent in between', async (context) => {
    const { coach, officer, junior, jamie } = await gatherClub(context, server, 'coach', 'officer', 'junior', 'jamie');
    const channel = await makeChannel(coach, 'Scullers', [jamie]);
    await say(coach.socket, channel, 'Before');
    await coach.patch(`channels/${channel.id}`, { addMemberIds: [junior.id] });
    const during = await say(coach.socket, channel, 'During');
    await junior.post(`channels/${channel.id}/leave`);
    await say(coach.socket, channel, 'After');
    await say(coach.socket, await generalOf(coach), 'To all');

    assert.deepEqual(
        [await threadOf(officer, channel), await threadOf(officer, channel, `after=${during.id}`)],
        [['During'], []],
    );
    assert.equal((await listedChannel(officer, channel)).lastMessage.body, 'During');
    await assertHeard(officer, ['During', 'To all']);
    const { hasJunior, overseen } = await listedChannel(jamie, channel);
    assert.deepEqual({ hasJunior, overseen }, { hasJunior: false, overseen: true });
});

test('from an 18th birthday new messages are private, and a changed birth date opens or closes none', async (context) => {
    const { owner, coach, junior } = await gatherClub(context, server, 'coach', 'junior');
    const dm = await openDm(coach, junior);
    await say(coach.socket, dm, 'At 17');
    // As with a real birthday, nothing in the server is told.
    await server.db.rows(sql`UPDATE members SET birth_date = ${bornAgo({ years: 18 })} WHERE id = ${junior.id}`);
    await say(coach.socket, dm, 'At 18');
    assert.deepEqual(await threadOf(owner, dm), ['At 17']);

    await owner.patch(`members/${junior.id}`, { birthDate: bornAgo({ years: 16 }) });
    await say(coach.socket, dm, 'Corrected');
    assert.deepEqual(await threadOf(owner, dm), ['Corrected', 'At 17']);
});

test('an officer who loses the role while connected reads and hears no more', async (context) => {
    const { owner, coach, officer, junior } = await gatherClub(context, server, 'coach', 'officer', 'junior');
    const dm = await openDm(coach, junior);
    await officer.socket.emitWithAck('join', dm.id);
    await say(coach.socket, dm, 'Seen');
    await owner.patch(`members/${officer.id}`, { roles: [] });
    await say(coach.socket, dm, 'Unseen');
    await say(coach.socket, await generalOf(coach), 'To all');

    await assertHeard(officer, ['Seen', 'To all']);
    assertRefused(await officer.try.get(`channels/${dm.id}/messages`), 404, 'not_found');
    assertRefused(await officer.try.get('reports'), 403, 'not_allowed');
});

test('an adult and a junior talk alone only while an officer is outside, who is told once', async (context) => {
    const { owner, junior, jamie } = await gatherClub(context, server, 'junior', 'jamie');
    for (const kind of ['dm', 'channel']) {
        assertRefused(
            await owner.try.post('channels', { kind, name: 'Us', memberIds: [junior.id] }),
            409,
            'no_officer',
        );
    }
    await owner.patch(`members/${jamie.id}`, { roles: ['safeguarding'] });
    const dm = await openDm(junior, owner);
    await say(owner.socket, dm, 'Hello');
    assert.deepEqual(
        (await noticesOf(jamie, 'junior_conversation')).map((notice) => notice.channelId),
        [dm.id],
    );

    await owner.patch(`members/${jamie.id}`, { roles: [] });
    assertDeclined(await trySaying(owner.socket, dm, 'Still there?'), 'no_officer');
});

test('officers are told when a channel dwindles to one adult and one junior', async (context) => {
    const { owner, coach, junior, jamie } = await gatherClub(context, server, 'coach', 'junior', 'jamie');
    const channel = await makeChannel(coach, 'Scullers', [junior, jamie]);
    await say(coach.socket, channel, 'Three of us');
    assert.deepEqual(await noticesOf(owner, 'junior_conversation'), []);

    await owner.patch(`members/${jamie.id}`, { status: 'removed' });
    await say(coach.socket, channel, 'Two of us');
    assert.match((await noticesOf(owner, 'junior_conversation'))[0].body, /^Tom Okafor and Evie Shaw.*Scullers/);
});

test('blocking hides nothing from oversight, even in a channel that the officer is in', async (context) => {
    const { coach, officer, junior } = await gatherClub(context, server, 'coach', 'officer', 'junior');
    const [dm, general] = [await openDm(coach, junior), await generalOf(coach)];
    await block(officer, coach);
    await say(coach.socket, general, 'To all');
    await say(coach.socket, dm, 'To Evie');

    await assertHeard(officer, ['To Evie']);
    assert.deepEqual([await threadOf(officer, dm), await threadOf(officer, general)], [['To Evie'], []]);
    assert.deepEqual(await threadOf(officer, general, 'view=oversight'), ['To all']);
    assertRefused(await coach.try.get(`channels/${general.id}/messages?view=oversight`), 403, 'not_allowed');
});

test("an officer's own conversations and oversight are listed together or apart, latest first", async (context) => {
    const { owner, coach, junior, jamie } = await gatherClub(context, server, 'coach', 'junior', 'jamie');
    for (const channel of [await openDm(junior, coach), await generalOf(junior), await openDm(junior, jamie)]) {
        await say(junior.socket, channel, 'Hello');
    }
    const namesOf = async (query) => {
        const { items, next } = await owner.get(`channels?limit=1&${query}`);
        return [items[0].name, ...(next ? await namesOf(`${query.split('&')[0]}&cursor=${next}`) : [])];
    };
    assert.deepEqual(await namesOf(''), ['Evie Shaw and Jamie Reid', 'General', 'Evie Shaw and Tom Okafor']);
    assert.deepEqual(await namesOf('view=oversight'), ['Evie Shaw and Jamie Reid', 'Evie Shaw and Tom Okafor']);
    assert.deepEqual(await namesOf('view=own'), ['General']);
    assert.deepEqual((await jamie.get('channels?view=oversight')).items, []);
});

test('a report tells officers once, without its text, and keeps a copy of a message that is then removed', async (context) => {
    const { officer, jamie, isla } = await gatherClub(context, server, 'officer', 'jamie', 'isla');
    const dm = await openDm(jamie, isla);
    await say(jamie.socket, dm, 'Morning');
    const message = await say(jamie.socket, dm, 'You are useless');
    const { id, officersTold } = await report(isla, message);
    assert.deepEqual([officersTold, (await report(isla, message)).id], [true, id]);
    const notices = await noticesOf(officer, 'report_filed');
    assert.deepEqual(
        notices.map((notice) => notice.reportId),
        [id],
    );
    assert.doesNotMatch(JSON.stringify(notices), /useless|Unkind/);

    assert.equal((await officer.patch(`reports/${id}`, { status: 'dismissed' })).messageRemoved, false);
    assert.deepEqual((await officer.get('reports?status=open')).items, []);
    await officer.patch(`reports/${id}`, { status: 'actioned', removeMessage: true });
    const [kept] = (await officer.get('reports')).items;
    assert.deepEqual(
        [kept.status, kept.messageRef, kept.body, kept.authorName, kept.reporterId, kept.reason, kept.officerName],
        ['actioned', message.id, 'You are useless', 'Jamie Reid', isla.id, 'Unkind', 'Sian Pritchard'],
    );
    assert.deepEqual(
        [await threadOf(isla, dm), (await listedChannel(isla, dm)).lastMessage.body],
        [['Morning'], 'Morning'],
    );
    assertRefused(await officer.try.get(`channels/${dm.id}/messages`), 404, 'not_found');
});

test('an author never sees the report, and with nobody else to read it the reporter is sent to the governing body', async (context) => {
    const { owner, jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
    const filed = await report(jamie, await say(owner.socket, await generalOf(owner), 'Harsh words'));
    assert.deepEqual([filed.ok, filed.officersTold], [true, false]);
    assert.match(filed.message, /governing body/);
    assert.deepEqual([(await owner.get('reports')).items, await noticesOf(owner, 'report_filed')], [[], []]);
    assertRefused(await owner.try.patch(`reports/${filed.id}`, { status: 'dismissed' }), 404, 'not_found');

    await owner.patch(`members/${isla.id}`, { roles: ['safeguarding'] });
    assert.equal((await isla.get('reports?status=open')).items[0].id, filed.id);
});

test('a member sends at most 60 reports an hour', async (context) => {
    const { owner, jamie } = await gatherClub(context, server, 'jamie');
    const message = await say(owner.socket, await generalOf(owner), 'Harsh words');
    for (let count = 1; count <= 60; count++) assert.equal((await report(jamie, message, `Reason ${count}`)).ok, true);
    assertDeclined(await report(jamie, message), 'slow_down');
});

test('a deleted account is "Former member" to members, and keeps its name for officers', async (context) => {
    const { owner, coach, junior } = await gatherClub(context, server, 'coach', 'junior');
    const dm = await openDm(coach, junior);
    await report(junior, await say(coach.socket, dm, 'Our secret'));
    await coach.delete('/me');

    const authorSeenBy = async (member) => (await member.get(`channels/${dm.id}/messages`)).items[0].authorName;
    assert.deepEqual([await authorSeenBy(junior), await authorSeenBy(owner)], ['Former member', 'Tom Okafor']);
    assert.doesNotMatch(JSON.stringify(await junior.get('channels')), /Okafor/);
    assert.equal((await owner.get('reports')).items[0].authorName, 'Tom Okafor');
});
