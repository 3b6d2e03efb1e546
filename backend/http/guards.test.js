import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { apiClient } from '../../dev/apiClient.js';
import { openEveryCall } from '../../dev/everyCall/index.js';
import { openClub } from '../../dev/openClub.js';
import { startStandIns } from '../../dev/standIns/startAll.js';
import { eventually } from '../../test/support/checks.js';
import { FOR_ANY_ACCOUNT, FOR_ANY_MEMBER, FOR_ANYONE } from '../../test/support/openRoutes.js';
import { startTestServer } from '../../test/support/server.js';
import { connectSocket } from '../../test/support/sockets.js';

// With every service set up, no route can pass by refusing everyone.
const standIns = await startStandIns();
const server = await startTestServer(standIns.settings);
const { club, calls, close } = await openEveryCall(server, standIns, { inPrivate: true });
after(() => Promise.all([close(), standIns.stop()]));

const connect = (person) => connectSocket({ after }, server.url, person);
const except = (names) => calls.filter(({ name }) => !names.includes(name));

const outcomeOf = async (call, sample) => {
    const { status, body } = await call.send(sample);
    return status < 300 ? 'accepted' : body.code;
};

const namesARecord = ({ params, query, body }) => /[\da-f-]{36}/.test(JSON.stringify([params, query, body]));

test('every route listed as open still exists', () => {
    const listed = [...FOR_ANYONE, ...FOR_ANY_ACCOUNT, ...FOR_ANY_MEMBER];
    assert.deepEqual(
        listed.filter((name) => !calls.some((call) => call.name === name)),
        [],
    );
});

test('a visitor is sent to sign in by every route that is not for anyone, and gets no socket', async () => {
    const params = { clubId: club.id, id: randomUUID(), memberId: club.owner.id };
    for (const token of [undefined, randomUUID()]) {
        const as = apiClient(server.url, { token });
        for (const call of except(FOR_ANYONE).filter(({ isEvent }) => !isEvent)) {
            assert.equal(await outcomeOf(call, { as, params }), 'signed_out', call.name);
        }
        await assert.rejects(connect({ token }), ({ data }) => data.code === 'signed_out');
    }
});

test('what works for an owner turns away every outsider, unheard, and a plain member unless it is open to all', async () => {
    const [member, removed] = [await club.addMember(), await club.addMember({ roles: ['owner'] })];
    const { owner: rival } = await openClub(server, { perOutingBilling: true });
    const outsiders = { 'an applicant': await club.addApplicant(), 'a removed owner': removed, 'a rival': rival };
    const overheard = [];
    for (const person of Object.values(outsiders)) (await connect(person)).onAny((event) => overheard.push(event));
    const ownersSocket = await connect(club.owner);
    await club.owner.patch(`members/${removed.id}`, { status: 'removed' });
    await eventually(() => assert.notDeepEqual(overheard.splice(0), []));

    const wrong = [];
    for (const call of except([...FOR_ANYONE, ...FOR_ANY_ACCOUNT])) {
        const sample = await call.prepare();
        const expect = async (outcomes, who, as, clubId = sample.as.clubId) => {
            const outcome = await outcomeOf(call, { ...sample, as, params: { ...sample.params, clubId } });
            if (!outcomes.includes(outcome)) wrong.push(`${call.name} by ${who}: ${outcome}`);
        };
        for (const [who, as] of Object.entries(outsiders)) await expect(['not_found'], who, as);
        if (namesARecord(sample)) {
            await expect(['not_found', 'invalid'], 'a rival, in their own club', rival, rival.clubId);
        }
        if (!FOR_ANY_MEMBER.includes(call.name)) {
            await expect(['not_allowed', 'not_found'], 'a member', member, club.id);
        }
        if (!sample.isRefused) await expect(['accepted'], 'the owner', sample.as);
    }
    assert.deepEqual(wrong, []);
    assert.notDeepEqual(ownersSocket.heard('session:changed'), []);
    assert.deepEqual(overheard, []);
});
