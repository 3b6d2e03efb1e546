import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { generalOf, makeChannel, openDm, say, trySaying } from '../../../dev/chatClient.js';
import { pushes } from '../../../dev/standIns/push/serverGateway.js';
import startPush from '../../../dev/standIns/push/start.js';
import {
    assertDeclined,
    assertHeard,
    block,
    bodiesOf,
    gatherClub,
    listedChannel,
    threadOf,
} from '../../../test/support/chat.js';
import { assertRefused, eventually, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer(startPush().settings);

test('General holds every active member, from the moment each is approved', async (context) => {
    const { club, owner } = await gatherClub(context, server);
    const applicant = await club.addApplicant();
    const general = await generalOf(owner);
    await say(owner.socket, general, 'Before you came');
    assert.deepEqual(
        [general.name, general.memberCount, general.hasJunior, general.oversight],
        ['General', 1, false, false],
    );
    assertRefused(await applicant.try.get('channels'), 404, 'not_found');

    const newcomer = await club.addMember();
    const { id, memberCount, unreadCount } = await generalOf(newcomer);
    assert.deepEqual([id, memberCount, unreadCount], [general.id, 2, 0]);
    assert.deepEqual(await threadOf(newcomer, general), ['Before you came']);
    assertRefused(await newcomer.try.post(`channels/${id}/leave`), 403, 'not_allowed');
});

test('two members share one DM, whoever opens it', async (context) => {
    const { owner, jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
    const open = (member, ...others) =>
        member.try.post('channels', { kind: 'dm', memberIds: others.map(({ id }) => id) });
    const [first, second] = [await open(jamie, isla), await open(isla, jamie)];
    assert.deepEqual([first.status, second.status, second.body.id], [201, 200, first.body.id]);
    assert.deepEqual([first.body.name, second.body.name], ['Isla Grant', 'Jamie Reid']);
    assertRefused(await open(jamie, jamie), 400, 'invalid');
    assertRefused(await open(jamie, isla, owner), 400, 'invalid');
});

test('a channel is made and changed only with the permission, and only from inside', async (context) => {
    const { owner, coach, jamie } = await gatherClub(context, server, 'coach', 'jamie');
    assertRefused(
        await jamie.try.post('channels', { kind: 'channel', name: 'Mine', memberIds: [] }),
        403,
        'not_allowed',
    );
    const path = `channels/${(await makeChannel(coach, 'Seniors', [jamie])).id}`;
    assertRefused(await jamie.try.patch(path, { name: 'Mine' }), 403, 'not_allowed');
    assertRefused(await owner.try.patch(path, { addMemberIds: [owner.id] }), 404, 'not_found');
    assert.equal((await coach.patch(path, { name: ' Senior squad ' })).name, 'Senior squad');

    const first = await jamie.get(`${path}/members?limit=1`);
    const second = await jamie.get(`${path}/members?limit=1&cursor=${first.next}`);
    assert.deepEqual([first.items[0].name, second.items[0].name, second.next], ['Jamie Reid', 'Tom Okafor', null]);
});

test('a member reads a channel only from when they are added until they go', async (context) => {
    const { coach, jamie, isla } = await gatherClub(context, server, 'coach', 'jamie', 'isla');
    const channel = await makeChannel(coach, 'Seniors', [jamie]);
    await say(coach.socket, channel, 'One');
    await coach.patch(`channels/${channel.id}`, { addMemberIds: [isla.id, jamie.id] });
    await say(coach.socket, channel, 'Two');
    assert.deepEqual([await threadOf(jamie, channel), await threadOf(isla, channel)], [['Two', 'One'], ['Two']]);

    await coach.patch(`channels/${channel.id}`, { removeMemberIds: [jamie.id] });
    await isla.post(`channels/${channel.id}/leave`);
    await say(coach.socket, channel, 'Three');
    await say(coach.socket, await generalOf(coach), 'To all');
    await assertHeard(jamie, ['One', 'Two', 'To all']);
    await assertHeard(isla, ['Two', 'To all']);
    assertDeclined(await trySaying(isla.socket, channel, 'Hello?'), 'not_found');
});

test('a message is stored as typed, and once however often it is sent', async (context) => {
    const { jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
    const [dm, id, typed] = [await openDm(jamie, isla), randomUUID(), "  <b>'; --\n🚣 "];
    assert.equal((await isla.socket.emitWithAck('join', dm.id)).ok, true);
    assert.deepEqual(await say(jamie.socket, dm, typed, id), await say(jamie.socket, dm, typed, id));
    assertDeclined(await trySaying(isla.socket, dm, typed, id), 'key_reused');
    assertDeclined(await trySaying(jamie.socket, dm, 'x'.repeat(4001)), 'invalid');

    await say(jamie.socket, dm, 'é'.repeat(4000));
    await assertHeard(isla, [typed, 'é'.repeat(4000)]);
    assert.deepEqual(await threadOf(isla, dm), ['é'.repeat(4000), typed]);
});

test('a thread pages back from the newest, and a catch-up forward from a message', async (context) => {
    const { owner } = await gatherClub(context, server);
    const general = await generalOf(owner);
    const sent = [];
    for (const body of '12345') sent.push(await say(owner.socket, general, body));

    const twoPages = async (query) => {
        const path = `channels/${general.id}/messages?limit=3&${query}`;
        const first = await owner.get(path);
        const second = await owner.get(`${path}&cursor=${first.next}`);
        return [bodiesOf(first.items).join(''), bodiesOf(second.items).join(''), second.next];
    };
    assert.deepEqual(await twoPages(''), ['543', '21', null]);
    assert.deepEqual(await twoPages(`after=${sent[0].id}`), ['234', '5', null]);
    assertRefused(await owner.try.get(`channels/${general.id}/messages?after=${randomUUID()}`), 404, 'not_found');
});

test('the list previews the latest message and counts what others sent since the member last read', async (context) => {
    const { jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
    const dm = await openDm(jamie, isla);
    const first = await say(jamie.socket, dm, 'Lift?');
    await say(jamie.socket, dm, 'Leaving at six');
    const { lastMessage, unreadCount } = await listedChannel(isla, dm);
    assert.deepEqual(
        [lastMessage.body, unreadCount, (await listedChannel(jamie, dm)).unreadCount],
        ['Leaving at six', 2, 0],
    );

    const unreadAfter = async (upToSeq) => (await isla.post(`channels/${dm.id}/read`, { upToSeq })).unreadCount;
    assert.deepEqual([await unreadAfter(first.seq), await unreadAfter(999), await unreadAfter(0)], [1, 0, 0]);
    await say(jamie.socket, dm, 'Outside');
    assert.equal((await listedChannel(isla, dm)).unreadCount, 1);
});

test("blocking hides a member's messages from threads, previews, counts and the socket, until undone", async (context) => {
    const { owner, jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
    const general = await generalOf(owner);
    await say(jamie.socket, general, 'Before');
    await block(isla, jamie);
    await say(jamie.socket, general, 'After');
    await say(owner.socket, general, 'Welcome');
    await say(jamie.socket, general, 'Again');

    const { lastMessage, unreadCount } = await generalOf(isla);
    assert.deepEqual([await threadOf(isla, general), lastMessage.body, unreadCount], [['Welcome'], 'Welcome', 1]);
    await assertHeard(isla, ['Before', 'Welcome']);
    assert.deepEqual((await isla.get('blocks')).items, [{ id: jamie.id, name: 'Jamie Reid' }]);

    await block(isla, jamie, false);
    assert.deepEqual(await threadOf(isla, general), ['Again', 'Welcome', 'After', 'Before']);
    assertDeclined(await block(isla, isla), 'invalid');
});

test('blocking refuses DMs both ways, and silences no cancellation', async (context) => {
    const { club, owner, jamie } = await gatherClub(context, server, 'jamie');
    const [dm, session] = [await openDm(jamie, owner), await club.addSession()];
    await jamie.answer(session, 'signed_up');
    await block(jamie, owner);
    for (const [one, other] of [
        [jamie, owner],
        [owner, jamie],
    ]) {
        assertDeclined(await trySaying(one.socket, dm, 'Hello'), 'blocked');
        assertRefused(await one.try.post('channels', { kind: 'dm', memberIds: [other.id] }), 409, 'blocked');
    }
    await owner.post(`sessions/${session.id}/cancel`, { reason: 'Fog' });
    assert.equal((await noticesOf(jamie, 'session_cancelled')).length, 1);
});

test('a message is pushed to its readers, but not to its author, a blocker or someone who muted messages', async (context) => {
    const { owner, coach, jamie, isla } = await gatherClub(context, server, 'coach', 'jamie', 'isla');
    const pushed = [];
    pushes.on('push', (push) => pushed.push(push));
    for (const member of [owner, coach, jamie, isla]) {
        await member.put('/me/push-token', { pushToken: member.id, platform: 'ios' });
    }
    await coach.put('/me/notice-settings', { topic: 'messages', muted: true });
    await block(jamie, owner);

    const general = await generalOf(owner);
    await say(owner.socket, general, 'Gates open at six');
    await eventually(() =>
        assert.deepEqual(
            pushed
                .filter(({ data }) => data.topic === 'messages')
                .map(({ pushToken, title, body, data }) => [pushToken, title, body, data.channelId]),
            [[isla.id, 'General', 'Margaret Ellis: Gates open at six', general.id]],
        ),
    );
});

test('a member removed while connected hears and sends no more, and returns to no chosen channel', async (context) => {
    const { club, owner, jamie } = await gatherClub(context, server, 'jamie');
    const [general, dm, committee] = [
        await generalOf(owner),
        await openDm(owner, jamie),
        await makeChannel(owner, 'Committee', [jamie]),
    ];
    await jamie.socket.emitWithAck('join', general.id);
    await owner.patch(`members/${jamie.id}`, { status: 'removed' });
    await say(owner.socket, general, 'While you were out');
    assertDeclined(await trySaying(jamie.socket, general, 'Hello?'), 'not_found');
    assertDeclined(await trySaying(owner.socket, dm, 'Goodbye'), 'member_left');

    await jamie.post('/clubs/join', { code: club.joinCode, birthDate: '1990-05-17' });
    await owner.patch(`members/${jamie.id}`, { status: 'active' });
    await say(owner.socket, committee, 'Committee business');
    await say(owner.socket, dm, 'Welcome back');
    await assertHeard(jamie, ['Welcome back']);
    assert.equal(await listedChannel(jamie, committee), undefined);
});

test("nothing of one club's chat can be reached from another club", async (context) => {
    const [{ owner }, { owner: stranger }] = [await gatherClub(context, server), await gatherClub(context, server)];
    const general = await generalOf(owner);
    const message = await say(owner.socket, general, 'Ours');
    for (const path of ['', '/messages', '/members']) {
        assertRefused(await stranger.try.get(`channels/${general.id}${path}`), 404, 'not_found');
    }
    assertRefused(await stranger.try.post('channels', { kind: 'dm', memberIds: [owner.id] }), 404, 'not_found');
    assertDeclined(await stranger.socket.emitWithAck('join', general.id), 'not_found');
    assertDeclined(await trySaying(stranger.socket, general, 'Hello'), 'not_found');
    assertDeclined(
        await stranger.socket.emitWithAck('message:report', { messageId: message.id, reason: 'Rude' }),
        'not_found',
    );
    assertDeclined(await block(stranger, owner), 'not_found');
});
