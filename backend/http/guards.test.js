import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { events, routes } from '../features/index.js';
import { apiClient } from '../../dev/apiClient.js';
import { routeName } from '../../dev/everyCall/index.js';
import { openClub } from '../../dev/openClub.js';
import { startStandIns } from '../../dev/standIns/startAll.js';
import { eventually } from '../../test/support/checks.js';
import { furnishClub, photoForm } from '../../test/support/furnishClub.js';
import { FOR_ANY_ACCOUNT, FOR_ANY_MEMBER, FOR_ANYONE } from '../../test/support/openRoutes.js';
import { startTestServer } from '../../test/support/server.js';
import { connectSocket } from '../../test/support/sockets.js';

// With every service set up, no route can pass by refusing everyone.
const standIns = await startStandIns();
const server = await startTestServer(standIns.settings);
after(standIns.stop);

const connect = (person) => connectSocket({ after }, server.url, person);
const connected = async (person) => ({ ...person, socket: await connect(person) });

const club = await furnishClub(server, connect);
const member = await connected(await club.addMember());
const rival = await connected((await openClub(server, { perOutingBilling: true })).owner);
const removed = await connected(await club.addMember({ roles: ['owner'] }));
await club.owner.patch(`channels/${club.ids.channels}`, { addMemberIds: [removed.id] });
await club.owner.patch(`members/${removed.id}`, { status: 'removed' });
const OUTSIDERS = {
    'an applicant': await connected(await club.addApplicant()),
    'a removed member': removed,
    "another club's owner": rival,
};

const sample = (value, name) => value ?? assert.fail(`furnishClub has no record or input that suits ${name}.`);

const asDoor = ({ method, path, query, body }) => {
    const name = routeName({ method, path });
    const needsInput = !FOR_ANY_ACCOUNT.includes(name);
    const inputFor = (schema) => (schema && needsInput ? sample(club.inputFor(schema), name) : undefined);

    const knock = async (person, clubId = club.id) => {
        const ids = { ...club.ids, clubs: clubId };
        const url = path.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${sample(ids[kind], name)}`);
        const sent = name === 'POST /damage/:id/photo' ? photoForm() : inputFor(body);
        const reply = await person.try[method](`${url}?${new URLSearchParams(inputFor(query))}`, sent);
        return reply.status < 300 ? 'accepted' : reply.body.code;
    };
    const namesARecord = () => {
        const read = JSON.stringify([query, body].map((schema) => schema?.parse(inputFor(schema))));
        return name.includes(':') || Object.values(club.ids).some((id) => read.includes(id));
    };
    return { name, knock, namesARecord };
};

const routeDoors = routes.map(asDoor);
const eventDoors = events.map(({ event, payload }) => ({
    name: event,
    knock: async ({ socket }) =>
        (await socket.emitWithAck(event, sample(club.inputFor(payload), event))).code ?? 'accepted',
}));

const except = (names, doors) => doors.filter(({ name }) => !names.includes(name));
const clubRoutes = except([...FOR_ANYONE, ...FOR_ANY_ACCOUNT], routeDoors);
const clubDoors = [...eventDoors, ...clubRoutes];
const isTurnedAway = (outcome) => ['not_allowed', 'not_found'].includes(outcome);

/** Knocks at each door in turn, and fails naming every one whose outcome is not right. */
const assertEach = async (doors, isRight, ...caller) => {
    const wrong = [];
    for (const { name, knock } of doors) {
        const outcome = await knock(...caller);
        if (!isRight(outcome)) wrong.push(`${name}: ${outcome}`);
    }
    assert.deepEqual(wrong, []);
};

test('every route listed as open still exists', () => {
    const names = [...routeDoors, ...eventDoors].map(({ name }) => name);
    assert.deepEqual(
        [...FOR_ANYONE, ...FOR_ANY_ACCOUNT, ...FOR_ANY_MEMBER].filter((name) => !names.includes(name)),
        [],
    );
});

test('a visitor is sent to sign in by every route that is not for anyone, and gets no socket', async () => {
    for (const token of [undefined, randomUUID()]) {
        await assertEach(
            except(FOR_ANYONE, routeDoors),
            (outcome) => outcome === 'signed_out',
            apiClient(server.url, { token }),
        );
        await assert.rejects(connect({ token }), ({ data }) => data.code === 'signed_out');
    }
});

for (const [who, person] of Object.entries(OUTSIDERS)) {
    test(`${who} finds nothing of the club by any route or event`, () =>
        assertEach(clubDoors, (outcome) => outcome === 'not_found', person));
}

test("another club's owner cannot reach its records by way of their own club", () =>
    assertEach(
        clubRoutes.filter((door) => door.namesARecord()),
        (outcome) => outcome === 'not_found',
        rival,
        rival.clubId,
    ));

test('a plain member is turned away from all that is not for any member', () =>
    assertEach(except(FOR_ANY_MEMBER, clubDoors), isTurnedAway, member));

test("the same requests get the club's own owner past every guard, and outsiders hear none of it", async () => {
    const owner = await connected(club.owner);
    const overheard = [];
    for (const { socket } of Object.values(OUTSIDERS)) socket.onAny((event) => overheard.push(event));

    const takesAway = ({ name }) => /^DELETE|leave$/.test(name);
    const inOrder = clubDoors.toSorted((a, b) => takesAway(a) - takesAway(b));
    await assertEach(inOrder, (outcome) => !isTurnedAway(outcome) && outcome !== 'server_error', owner);
    await eventually(() => assert.notDeepEqual(owner.socket.heard('session:changed'), []));
    assert.deepEqual(overheard, []);
});
