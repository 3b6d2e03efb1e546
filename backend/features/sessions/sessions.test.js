import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours, openClub } from '../../../dev/openClub.js';
import { assertRefused, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();

const titlesOf = (list) => list.items.map((session) => session.title);

test('sessions are listed by overlap, in order of start, a page at a time', async () => {
    const club = await openClub(server);
    for (const [title, hours] of Object.entries({ Later: 9, Over: -5, Running: -1, Next: 4, Distant: 90 })) {
        await club.addSession({ title, start: inHours(hours) });
    }
    const path = `sessions?from=${inHours(0)}&to=${inHours(48)}&limit=2`;
    const first = await club.owner.get(path);
    const second = await club.owner.get(`${path}&cursor=${first.next}`);
    assert.deepEqual([titlesOf(first), titlesOf(second), second.next], [['Running', 'Next'], ['Later'], null]);
    assert.equal((await club.owner.get('sessions')).items[0].status, 'done');
    assertRefused(await club.owner.try.get('sessions?cursor=nonsense'), 400, 'invalid');
});

test('a squad keeps one spelling, and its filter keeps the whole club’s sessions', async () => {
    const club = await openClub(server);
    for (const [index, squad] of ['Senior', ' senior ', 'Junior', ''].entries()) {
        await club.addSession({ title: `Outing ${index}`, squad, start: inHours(index + 1) });
    }
    assert.deepEqual((await club.owner.get('squads')).items, ['Junior', 'Senior']);
    assert.deepEqual(titlesOf(await club.owner.get('sessions?squad=Senior')), ['Outing 0', 'Outing 1', 'Outing 3']);
});

test('an edit changes only its fields, and members hear of a new time or place but not a new title', async () => {
    const club = await openClub(server);
    const [rower, session] = [
        await club.addMember(),
        await club.addSession({ capacity: 4, squad: 'Senior', feePence: 300 }),
    ];
    await rower.answer(session, 'signed_up');
    await club.owner.patch(`sessions/${session.id}`, { title: 'Long row' });
    const { title, capacity, squad, feePence } = await club.owner.patch(`sessions/${session.id}`, {
        place: 'The lock',
    });
    assert.deepEqual([title, capacity, squad, feePence], ['Long row', 4, 'Senior', 300]);
    assert.equal((await noticesOf(rower, 'session_changed')).length, 1);
});

test('a session must end after it starts, and cancelling needs a reason and the role', async () => {
    const club = await openClub(server);
    const session = await club.addSession();
    const backwards = { title: 'Row', type: 'water', start: inHours(3), end: inHours(2) };
    assert.match((await club.owner.try.post('sessions', backwards)).body.fields.end, /after the start/);
    assertRefused(await club.owner.try.patch(`sessions/${session.id}`, { end: inHours(1) }), 400, 'invalid');
    assertRefused(await club.owner.try.post(`sessions/${session.id}/cancel`, { reason: ' ' }), 400, 'invalid');
    assertRefused(
        await (await club.addMember()).try.post(`sessions/${session.id}/cancel`, { reason: 'Fog' }),
        403,
        'not_allowed',
    );
});
