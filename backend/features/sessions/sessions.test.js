import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours, openClub } from '../../../dev/openClub.js';
import { arrangeHome } from '../../../rules/home.js';
import { assertRefused, balanceOf, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

// Nothing may depend on the server's own zone, whose clocks change on other days than the club's.
process.env.TZ = 'Pacific/Auckland';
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

test("a squad keeps one spelling, and its filter keeps the whole club's sessions", async () => {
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

const SATURDAYS = { title: 'Outing', type: 'water', start: '2099-03-21T08:00:00Z', end: '2099-03-21T10:00:00Z' };

const planSeries = async (fields, settings) => {
    const club = await openClub(server, settings);
    const { items: weeks } = await club.owner.post('sessions', { ...SATURDAYS, repeatUntil: '2099-04-11', ...fields });
    const column = async (field) => (await club.owner.get('sessions')).items.map((session) => session[field]);
    return { owner: club.owner, rower: await club.addMember({ balancePence: 900 }), weeks, column };
};

test('a weekly repeat keeps its local time across both clock changes', async () => {
    const { owner, weeks } = await planSeries({ repeatUntil: '2099-10-31' });
    assert.deepEqual(
        [0, 1, -2, -1].map((week) => weeks.at(week).start.slice(5, 16)),
        ['03-21T08:00', '03-28T08:00', '10-24T07:00', '10-31T08:00'],
    );
    assert.deepEqual(
        [weeks.length, weeks[2].start, weeks[2].end],
        [33, '2099-04-04T07:00:00.000Z', '2099-04-04T09:00:00.000Z'],
    );
    const { series } = await owner.get(`sessions/${weeks[9].id}`);
    assert.deepEqual(series, { id: weeks[0].seriesId, weekday: 6, time: '08:00', untilDate: '2099-10-31' });
});

test('a repeat of more than 52 dates names the last allowed, and creates nothing', async () => {
    const { owner } = await openClub(server);
    const reply = await owner.try.post('sessions', { ...SATURDAYS, repeatUntil: '2100-03-20' });
    assertRefused(reply, 409, 'too_many_repeats');
    assert.match(reply.body.message, /13 Mar 2100/);
    assertRefused(await owner.try.post('sessions', { ...SATURDAYS, repeatUntil: '2099-03-20' }), 400, 'invalid');
    assert.deepEqual((await owner.get('sessions')).items, []);
});

test('"this and later" applies only what changed, keeps answers and skips cancelled sessions', async () => {
    const { owner, rower, weeks, column } = await planSeries({ capacity: 8, feePence: 300 });
    await rower.answer(weeks[3], 'signed_up');
    await owner.patch(`sessions/${weeks[3].id}`, { title: 'Time trial' });
    await owner.post(`sessions/${weeks[2].id}/cancel`, { reason: 'Regatta' });
    const sunday = { start: '2099-03-29T09:00:00+01:00', end: '2099-03-29T11:00:00+01:00' };
    const { series } = await owner.patch(`sessions/${weeks[1].id}`, {
        ...sunday,
        title: 'Outing',
        capacity: 4,
        scope: 'later',
    });

    const starts = (await column('start')).map((start) => start.slice(5, 16));
    assert.deepEqual(starts, ['03-21T08:00', '03-29T08:00', '04-04T07:00', '04-12T08:00']);
    assert.deepEqual(await column('title'), ['Outing', 'Outing', 'Outing', 'Time trial']);
    assert.deepEqual(await column('capacity'), [8, 4, 8, 4]);
    assert.deepEqual(await column('signedUpCount'), [0, 0, 0, 1]);
    assert.deepEqual([series.weekday, series.time, series.untilDate], [7, '09:00', '2099-04-12']);
    assert.equal((await noticesOf(rower, 'session_changed'))[0].sessionId, weeks[3].id);
    assert.equal((await rower.get('charges')).items[0].dueDate, '2099-04-12');
});

test('cancelling "this and later" says first whom it reaches, then refunds each fee once', async () => {
    const { owner, rower, weeks, column } = await planSeries({ feePence: 300 }, { perOutingBilling: true });
    for (const week of [0, 1, 3]) await rower.answer(weeks[week], 'signed_up');
    const { sessionCount, names, fees } = await owner.get(`sessions/${weeks[1].id}/reach`);
    assert.deepEqual([sessionCount, names, fees.paidPence], [3, [rower.name], 600]);

    const cancel = () => owner.post(`sessions/${weeks[1].id}/cancel`, { reason: 'Floods', scope: 'later' });
    await cancel().then(cancel);
    assert.deepEqual(await column('status'), ['scheduled', 'cancelled', 'cancelled', 'cancelled']);
    assert.deepEqual([await balanceOf(rower), (await noticesOf(rower, 'session_cancelled')).length], [600, 2]);
});

test('only a session that nobody has answered can be deleted', async () => {
    const { owner, rower, weeks, column } = await planSeries();
    await rower.answer(weeks[2], 'unavailable');
    assertRefused(await owner.try.delete(`sessions/${weeks[2].id}`), 409, 'session_answered');
    assertRefused(await rower.try.delete(`sessions/${weeks[1].id}`), 403, 'not_allowed');
    await owner.delete(`sessions/${weeks[1].id}?scope=later`);
    assert.deepEqual(await column('id'), [weeks[0].id, weeks[2].id]);
});

test('the few sessions sent for Home arrange as the whole calendar would, for each squad', async () => {
    const { owner, addSession } = await openClub(server);
    const squads = [null, 'Juniors', 'Masters'];
    const sessions = [];
    for (let day = 1; day <= 24; day++) {
        sessions.push(await addSession({ start: inHours(24 * day), squad: squads[day % 3] }));
    }

    const assertSameHome = async (heldId) => {
        const lists = await Promise.all(['upcoming', 'sessions'].map((path) => owner.get(path)));
        assert.ok(lists[0].items.length < sessions.length);
        for (const squad of squads) {
            assert.deepEqual(...lists.map(({ items }) => arrangeHome(items, { now: Date.now(), squad, heldId })));
        }
    };
    for (const session of sessions.slice(0, 15)) await owner.answer(session, 'unavailable');
    await assertSameHome(sessions[14].id);
    for (const session of sessions.slice(-2)) await owner.answer(session, 'signed_up');
    await owner.post(`sessions/${sessions.at(-2).id}/cancel`, { reason: 'Ice' });
    await assertSameHome();
});
