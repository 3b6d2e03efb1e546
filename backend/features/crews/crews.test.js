import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openClub } from '../../../dev/openClub.js';
import { openBoathouse, seatsFor } from '../../../test/support/boathouse.js';
import { assertRefused, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();

/** Jamie and Zoe are signed up for an outing from hour 24 to hour 26. */
const planCrews = async () => {
    const boathouse = await openBoathouse(server);
    const session = await boathouse.club.addSession({ start: boathouse.at(24) });
    for (const rower of [boathouse.jamie, boathouse.zoe]) await rower.answer(session, 'signed_up');
    return { ...boathouse, session, tern: await boathouse.addBoat('Tern', '2x') };
};

const seatNews = async (rower) => (await noticesOf(rower, 'seat_assigned')).map((notice) => notice.title).reverse();

test('only signed-up members are seated, once each, in places that the boat has', async () => {
    const { owner, jamie, zoe, wren, tern, session, seat } = await planCrews();
    assertRefused(await seat(session, tern, [owner]), 409, 'not_signed_up');
    assertRefused(await seat(session, tern, [jamie, jamie]), 409, 'already_seated');
    assertRefused(await seat(session, wren, [jamie, zoe]), 400, 'invalid');
    assertRefused(await seat(session, tern, [jamie], zoe), 400, 'invalid');
    assert.equal((await seat(session, tern, [jamie])).status, 201);
    assertRefused(await seat(session, wren, [jamie]), 409, 'already_seated');
    assertRefused(await seat(session, tern, [zoe]), 409, 'overlap');
});

test('a member is told when seated, moved or unseated, and not when left where they are', async () => {
    const { owner, jamie, zoe, wren, tern, session, seat } = await planCrews();
    const path = `crews/${(await seat(session, tern, [jamie])).body.id}`;
    await owner.patch(path, { seats: seatsFor([jamie, zoe]) });
    await owner.patch(path, { boatId: wren.id, seats: seatsFor([zoe]) });
    assert.deepEqual(await seatNews(jamie), ['Bow in Tern', 'No longer in Tern']);
    assert.deepEqual(await seatNews(zoe), ['Stroke in Tern', 'Sculler in Wren']);
});

test('people and boats swap between crews in one save, or nothing changes', async () => {
    const { owner, jamie, zoe, wren, tern, session, seat } = await planCrews();
    const [{ body: single }, { body: double }] = [await seat(session, wren, [jamie]), await seat(session, tern, [zoe])];
    const save = (...crews) => owner.try.post(`sessions/${session.id}/line-up`, { crews });
    assertRefused(await save({ ...single, boatId: tern.id }, double), 409, 'overlap');
    assertRefused(await save(single, single), 400, 'invalid');
    assert.deepEqual((await zoe.get(`sessions/${session.id}`)).crews, [single, double]);

    await save({ ...single, seats: double.seats }, { ...double, seats: single.seats });
    assert.equal((await zoe.get(`sessions/${session.id}`)).mySeat.boatName, 'Wren');
    assert.equal((await save({ ...single, boatId: tern.id }, { ...double, boatId: wren.id })).status, 200);
});

test('nobody is put in an unavailable boat, though its crew can leave it', async () => {
    const { club, owner, jamie, zoe, wren, tern, session, seat, at } = await planCrews();
    const path = `crews/${(await seat(session, tern, [jamie])).body.id}`;
    await owner.patch(`boats/${tern.id}`, { status: 'out_of_service' });
    assertRefused(await seat(await club.addSession({ start: at(50) }), tern, []), 409, 'boat_unavailable');
    assertRefused(await owner.try.patch(path, { seats: seatsFor([jamie, zoe]) }), 409, 'boat_unavailable');
    assert.equal((await owner.patch(path, { boatId: wren.id })).boatStatus, 'available');
});

test('crews and bookings share one diary, which follows the session as it moves', async () => {
    const { owner, jamie, zoe, wren, session, seat, book, at } = await planCrews();
    const move = (hour) => owner.try.patch(`sessions/${session.id}`, { start: at(hour), end: at(hour + 2) });
    await seat(session, wren, [jamie]);
    assertRefused(await book(zoe, 25, 27), 409, 'overlap');
    await book(zoe, 26, 27);
    const clash = await move(25);
    assertRefused(clash, 409, 'overlap');
    assert.match(clash.body.message, /Wren/);

    await move(30);
    await book(zoe, 24, 26);
    const { items } = await zoe.get(`diary?from=${at(0)}&to=${at(48)}&boatId=${wren.id}`);
    assert.deepEqual(
        items.map(({ status, start }) => `${status} ${start}`),
        [`booked ${at(24)}`, `booked ${at(26)}`, `crewed ${at(30)}`],
    );
});

test('removing a crew frees its boat, as does cancelling or deleting its session', async () => {
    const { club, owner, zoe, wren, tern, session, seat, book, at } = await planCrews();
    const unanswered = await club.addSession({ start: at(30) });
    const [{ body: crew }] = [
        await seat(session, tern, []),
        await seat(session, wren, []),
        await seat(unanswered, wren, []),
    ];
    await owner.delete(`crews/${crew.id}`);
    assert.equal((await book(zoe, 24, 26, tern)).status, 201);
    await owner.post(`sessions/${session.id}/cancel`, { reason: 'Fog' });
    await owner.delete(`sessions/${unanswered.id}`);
    assert.equal((await book(zoe, 24, 32)).status, 201);
});

test('a boat changes class only while its crews still fit', async () => {
    const { owner, jamie, zoe, tern, session, seat } = await planCrews();
    await seat(session, tern, [jamie, zoe]);
    assert.equal((await owner.patch(`boats/${tern.id}`, { class: '2-' })).class, '2-');
    assertRefused(await owner.try.patch(`boats/${tern.id}`, { class: '1x' }), 400, 'invalid');
});

test("crews need the role, and another club's are not found", async () => {
    const { jamie, wren, session, seat } = await planCrews();
    const { body: crew } = await seat(session, wren, [jamie]);
    const other = await openClub(server);
    const theirs = `sessions/${(await other.addSession()).id}/line-up`;
    assertRefused(await jamie.try.delete(`crews/${crew.id}`), 403, 'not_allowed');
    assertRefused(await other.owner.try.delete(`crews/${crew.id}`), 404, 'not_found');
    assertRefused(await other.owner.try.post(theirs, { crews: [crew] }), 404, 'not_found');
    await other.owner.post(theirs, { removedIds: [crew.id] });
    assert.deepEqual((await jamie.get(`sessions/${session.id}`)).crews, [crew]);
});
