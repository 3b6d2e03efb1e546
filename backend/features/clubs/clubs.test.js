import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAccount, openClub } from '../../../dev/openClub.js';
import { clubTime, DEFAULT_TIME_ZONE } from '../../../rules/clubTime.js';
import { assertRefused, eventually, noticesOf } from '../../../test/support/checks.js';
import { planOuting } from '../../../test/support/outing.js';
import { startTestServer } from '../../../test/support/server.js';
import { connectSocket } from '../../../test/support/sockets.js';

const server = await startTestServer();

const time = clubTime(DEFAULT_TIME_ZONE);
const bornAgo = (years) => time.day(time.at().subtract({ years, days: 2 }));

const change = (manager, member, changes) => manager.try.patch(`members/${member.id}`, changes);
const namesIn = async (viewer, query) => (await viewer.get(`members?${query}`)).items.map((member) => member.name);

test('an applicant sees nothing until approved, and managers are told until they decide', async () => {
    const club = await openClub(server);
    const [rower, kit, nina] = await Promise.all([
        club.addMember(),
        club.addApplicant({ name: 'Kit Dawson', birthDate: bornAgo(14) }),
        club.addApplicant({ name: 'Nina Foster' }),
    ]);
    await kit.post('/clubs/join', { code: club.joinCode, birthDate: bornAgo(30) });
    assertRefused(await kit.try.get('members'), 404, 'not_found');
    assertRefused(await rower.try.get(`members/${kit.id}`), 404, 'not_found');
    assert.deepEqual(await namesIn(rower, 'status=pending'), []);
    assert.deepEqual(await namesIn(club.owner, 'status=pending'), ['Kit Dawson', 'Nina Foster']);
    assert.equal((await club.owner.get(`members/${kit.id}`)).isJunior, true);
    assert.equal((await noticesOf(club.owner, 'member_waiting')).length, 2);

    await change(club.owner, kit, { status: 'active' });
    await change(club.owner, nina, { status: 'removed' });
    assert.deepEqual(await namesIn(kit, ''), ['Alex Rower', 'Kit Dawson', 'Margaret Ellis']);
    assert.deepEqual(await noticesOf(club.owner, 'member_waiting'), []);
});

test('other members see a name and roles; details need members.manage, and balances payments.manage', async () => {
    const club = await openClub(server);
    const [rower, treasurer] = await Promise.all([club.addMember(), club.addMember({ roles: ['treasurer'] })]);
    const seenBy = async (viewer, member) => {
        const profile = await viewer.get(`members/${member.id}`);
        assert.deepEqual(
            (await viewer.get('members')).items.find(({ id }) => id === member.id),
            profile,
        );
        return ['name', 'roles', 'email', 'birthDate', 'isJunior', 'balancePence'].filter((field) => field in profile);
    };
    assert.deepEqual(await seenBy(rower, treasurer), ['name', 'roles']);
    assert.deepEqual(await seenBy(treasurer, rower), ['name', 'roles', 'balancePence']);
    assert.equal((await seenBy(rower, rower)).length, 6);
    assert.equal((await club.owner.get(`members/${rower.id}`)).email, rower.email);
    assertRefused(await (await openClub(server)).owner.try.get(`members/${rower.id}`), 404, 'not_found');
});

test('members are found by part of a name or by role, a page at a time', async () => {
    const { owner, addMember } = await openClub(server);
    await Promise.all([addMember({ name: 'tom Okafor', roles: ['coach'] }), addMember({ name: 'Zoe Marsh' })]);
    assert.deepEqual(await namesIn(owner, 'search=%20MAR'), ['Margaret Ellis', 'Zoe Marsh']);
    assert.deepEqual(await namesIn(owner, 'search=%25'), []);
    assert.deepEqual(await namesIn(owner, 'role=coach'), ['tom Okafor']);
    assert.deepEqual(await namesIn(owner, 'role=any'), ['Margaret Ellis', 'tom Okafor']);
    const { next } = await owner.get('members?limit=2');
    assert.deepEqual(await namesIn(owner, `cursor=${next}`), ['Zoe Marsh']);
});

test('a free club holds 20 members, however many are approved at once', async () => {
    const { owner, addApplicant } = await openClub(server, { plan: 'free' });
    const applicants = await Promise.all(Array.from({ length: 22 }, () => addApplicant()));
    const replies = await Promise.all(applicants.map((applicant) => change(owner, applicant, { status: 'active' })));
    const turnedAway = applicants.filter((_, index) => replies[index].body.code === 'plan_limit');
    assert.deepEqual([turnedAway.length, (await owner.get('')).memberCount], [3, 20]);

    await applicants.find((applicant) => !turnedAway.includes(applicant)).post('leave');
    assert.equal((await change(owner, turnedAway[0], { status: 'active' })).status, 200);
});

test('the last owner cannot leave, be removed or lose the role, even when two go at once', async () => {
    const { owner, addMember } = await openClub(server);
    assertRefused(await owner.try.post('leave'), 409, 'last_owner');
    assertRefused(await change(owner, owner, { status: 'removed' }), 409, 'last_owner');
    assertRefused(await change(owner, owner, { roles: ['coach'] }), 409, 'last_owner');

    const second = await addMember({ roles: ['owner'] });
    const replies = await Promise.all([owner, second].map((each) => each.try.post('leave')));
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [204, 409]);
});

test('a member who leaves is withdrawn and refunded, and finds their credit when they return', async () => {
    const { club, owner, rower, session } = await planOuting(server);
    await rower.answer(session, 'signed_up');
    assert.equal((await rower.try.post('leave')).status, 204);
    assert.equal((await owner.get(`sessions/${session.id}`)).signedUpCount, 0);
    assert.deepEqual((await rower.get('/me')).memberships, []);

    const { status, balancePence } = await rower.post('/clubs/join', { code: club.joinCode, birthDate: bornAgo(30) });
    assert.deepEqual([status, balancePence], ['pending', 500]);
});

test('a deleted account cannot be let back in', async () => {
    const { owner, addMember } = await openClub(server);
    const rower = await addMember();
    await rower.delete('/me');
    assertRefused(await change(owner, rower, { status: 'active' }), 404, 'not_found');
});

test('a permission takes effect on the next request, and open phones hear of it', async (context) => {
    const { owner, addMember } = await openClub(server);
    const coach = await addMember({ roles: ['coach'] });
    const socket = await connectSocket(context, server.url, coach);
    const allow = (role, allowed) => owner.try.put('permissions', { role, action: 'news.post', allowed });
    const post = () => coach.try.post('news', { title: 'Kit', body: 'It has arrived.' });

    assertRefused(await post(), 403, 'not_allowed');
    const { items } = (await allow('coach', true)).body;
    assert.deepEqual(
        items.filter(({ action, allowed }) => action === 'news.post' && allowed).map(({ role }) => role),
        ['coach', 'captain', 'owner'],
    );
    await eventually(() => assert.ok(socket.heard('topics:changed').some(({ topics }) => topics.includes('me'))));
    assert.equal((await post()).status, 201);
    await allow('coach', false);
    assertRefused(await post(), 403, 'not_allowed');
    assertRefused(await allow('owner', false), 400, 'invalid');
});

test('only an owner changes roles, permissions and settings, or removes an owner', async () => {
    const { owner, addMember, addApplicant } = await openClub(server);
    const captain = await addMember({ roles: ['captain'] });
    const permission = { role: 'captain', action: 'members.manage', allowed: true };
    await owner.put('permissions', permission);

    assert.equal((await change(captain, await addApplicant(), { status: 'active' })).status, 200);
    for (const reply of await Promise.all([
        change(captain, captain, { roles: ['owner'] }),
        change(captain, owner, { status: 'removed' }),
        captain.try.put('permissions', permission),
        captain.try.patch('', { accountNo: '12345678' }),
        captain.try.post('join-code'),
    ])) {
        assertRefused(reply, 403, 'not_allowed');
    }
});

test('a member is told of a new birth date, and officers when it changes who is a junior', async () => {
    const { owner, addMember } = await openClub(server);
    const [officer, evie] = await Promise.all([
        addMember({ roles: ['safeguarding'] }),
        addMember({ name: 'Evie Shaw', birthDate: bornAgo(15) }),
    ]);
    const asAdult = { birthDate: bornAgo(18) };
    assertRefused(await change(evie, evie, asAdult), 403, 'not_allowed');
    for (const changes of [{ birthDate: bornAgo(16) }, asAdult, asAdult]) await change(owner, evie, changes);

    assert.equal((await noticesOf(evie, 'birth_date_changed')).length, 2);
    assert.deepEqual(
        (await noticesOf(officer, 'junior_changed')).map(({ title, aboutMemberId }) => [title, aboutMemberId]),
        [['Evie Shaw no longer counts as a junior', evie.id]],
    );
});

test('a name is corrected only by those who manage members, and the member is told once', async () => {
    const { owner, addMember } = await openClub(server);
    const jamie = await addMember({ name: 'Jmaie Reid' });
    assertRefused(await change(jamie, jamie, { name: owner.name }), 403, 'not_allowed');
    assertRefused(await change(owner, jamie, { name: ' ' }), 400, 'invalid');
    for (const name of [' Jamie Reid ', 'Jamie Reid']) await change(owner, jamie, { name });

    assert.equal((await jamie.membership()).name, 'Jamie Reid');
    assert.equal((await noticesOf(jamie, 'name_changed')).length, 1);
});

test('replacing the joining link stops the old code, and keeps those who are waiting', async () => {
    const { owner, joinCode, addApplicant } = await openClub(server);
    const [waiting, latecomer] = await Promise.all([addApplicant(), openAccount(server.url)]);
    const replaced = await owner.post('join-code');
    const join = (code) => latecomer.try.post('/clubs/join', { code, birthDate: bornAgo(30) });
    assertRefused(await join(joinCode), 404, 'not_found');
    assert.equal((await join(replaced.joinCode)).body.status, 'pending');
    assert.equal((await waiting.membership()).status, 'pending');
});

test('the overview counts roles, juniors and people waiting, and says what is not set up', async () => {
    const { owner, addMember, addApplicant, addSession } = await openClub(server);
    await Promise.all([
        addMember({ roles: ['coach', 'captain'], birthDate: bornAgo(18) }),
        addMember({ birthDate: bornAgo(17) }),
        addApplicant({ birthDate: bornAgo(12) }),
        addSession(),
    ]);
    assert.deepEqual(await owner.get('overview'), {
        waitingCount: 1,
        juniorCount: 1,
        roleCounts: { owner: 1, coach: 1, captain: 1, member: 1 },
        hasSessions: true,
        hasBoats: false,
        hasMail: false,
        hasRiver: false,
        hasWeather: false,
    });
});
