import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { drawnPhoto, reportDamage, sendPhoto, startReport } from '../../../dev/damagePhotos.js';
import { openClub } from '../../../dev/openClub.js';
import { damageDrawing } from '../../../dev/preview/page/damageDrawing.js';
import { moveBooking, openBoathouse } from '../../../test/support/boathouse.js';
import { assertRefused, noticesOf } from '../../../test/support/checks.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();

const statusOf = async (person, boat) => (await person.get(`boats/${boat.id}`)).status;

const bookingStatuses = async (person, boat) =>
    (await person.get(`bookings?boatId=${boat.id}`)).items.map((booking) => booking.status);

test('a class gives a boat its seats and cox, and only a fleet manager adds or edits one', async () => {
    const { owner, jamie, addBoat } = await openBoathouse(server);
    const { id } = await addBoat('Kingfisher', '8+', { bookable: false });
    const { name, seats, hasCox, bookable, status } = await owner.patch(`boats/${id}`, { name: 'Halcyon' });
    assert.deepEqual([name, seats, hasCox, bookable, status], ['Halcyon', 8, true, false, 'available']);
    assertRefused(await jamie.try.patch(`boats/${id}`, { status: 'retired' }), 403, 'not_allowed');
    assertRefused(await owner.try.post('boats', { name: 'Raft', class: '3x' }), 400, 'invalid');
});

test('a clash names the time that is taken, and a booking may start as another ends', async () => {
    const { jamie, zoe, wren } = await openBoathouse(server);
    const book = (person, from, to) =>
        person.try.post('bookings', {
            boatId: wren.id,
            start: `2099-07-04T${from}:00+01:00`,
            end: `2099-07-04T${to}:00+01:00`,
        });
    assert.equal((await book(jamie, '10:00', '11:00')).status, 201);
    const clash = await book(zoe, '10:30', '12:00');
    assertRefused(clash, 409, 'overlap');
    assert.match(clash.body.message, /Wren .* 10:00–11:00/);
    assert.equal((await book(zoe, '11:00', '12:00')).status, 201);
    assert.deepEqual(await bookingStatuses(zoe, wren), ['booked', 'booked']);
});

test("booking needs the club's setting, a bookable boat and an end to come within 14 days", async () => {
    const { owner, jamie, addBoat, book } = await openBoathouse(server);
    for (const [from, to] of [
        [-3, -1],
        [2, 2],
        [1, 2 + 14 * 24],
    ]) {
        assertRefused(await book(jamie, from, to), 400, 'invalid');
    }
    for (const fields of [{ bookable: false }, { status: 'damaged' }, { status: 'retired' }]) {
        assertRefused(await book(jamie, 1, 2, await addBoat('Tern', '2x', fields)), 409, 'boat_unavailable');
    }
    await owner.patch('', { bookingEnabled: false });
    assertRefused(await book(jamie, 1, 2), 409, 'booking_disabled');
});

test('a boat goes out from 30 minutes before, once it is back from the last, and returning frees it', async () => {
    const { jamie, zoe, wren, book } = await openBoathouse(server);
    const [{ body: first }, { body: next }, { body: distant }] = [
        await book(jamie, -1, 0.4),
        await book(zoe, 0.4, 3),
        await book(zoe, 5, 6),
    ];
    assertRefused(await moveBooking(zoe, distant, 'out'), 409, 'too_early');
    await moveBooking(jamie, first, 'out');
    assert.equal((await zoe.get(`boats/${wren.id}`)).outOn.memberName, 'Jamie Reid');
    assertRefused(await moveBooking(zoe, next, 'out'), 409, 'boat_unavailable');
    assertRefused(await moveBooking(jamie, first, 'cancelled'), 409, 'booking_closed');

    await moveBooking(jamie, first, 'returned');
    for (const status of ['out', 'returned', 'returned']) {
        assert.equal((await moveBooking(zoe, next, status)).body.status, status);
    }
    assert.equal((await book(jamie, 1, 2)).status, 201);
    const current = await zoe.get(`bookings?memberId=${zoe.id}&current=true`);
    assert.deepEqual(current.items, [distant]);
});

test('a booking is cancelled by its member, by a fleet manager who tells them, or by leaving the club', async () => {
    const { owner, jamie, zoe, wren, book } = await openBoathouse(server);
    const [{ body: first }, { body: second }] = [
        await book(jamie, 1, 2),
        await book(jamie, 2, 3),
        await book(jamie, 3, 4),
    ];
    assertRefused(await moveBooking(zoe, first, 'cancelled'), 403, 'not_allowed');
    await moveBooking(jamie, first, 'cancelled');
    await moveBooking(owner, second, 'cancelled');
    assert.equal((await noticesOf(jamie, 'booking_cancelled')).length, 1);
    await owner.patch(`members/${jamie.id}`, { status: 'removed' });
    await book(zoe, 0.5, 4);
    assert.deepEqual(await bookingStatuses(zoe, wren), ['booked', 'cancelled', 'cancelled', 'cancelled']);
});

test('an unsafe report stops the boat going out at once, and does the rest when its photo arrives', async () => {
    const { owner, jamie, zoe, wren, book } = await openBoathouse(server);
    const { body: booking } = await book(zoe, 0.2, 2);
    const report = await startReport(jamie, wren);
    assertRefused(await moveBooking(zoe, booking, 'out'), 409, 'boat_unavailable');
    assert.deepEqual((await zoe.get(`damage?boatId=${wren.id}`)).items, [report]);
    assert.deepEqual([await statusOf(zoe, wren), await noticesOf(owner, 'damage_reported')], ['available', []]);

    const photo = await drawnPhoto();
    const [first, again] = [await sendPhoto(jamie, report, photo), await sendPhoto(jamie, report, photo)];
    assert.deepEqual(again, first);
    assert.deepEqual([await statusOf(zoe, wren), await bookingStatuses(zoe, wren)], ['out_of_service', ['cancelled']]);
    const told = await noticesOf(owner, 'damage_reported');
    assert.deepEqual([told.length, told[0].photoKey], [1, first.body.photoKey]);
    assert.equal((await noticesOf(zoe, 'booking_cancelled')).length, 1);
});

test('a minor report shows once it has its photo, and leaves the boat available', async () => {
    const { jamie, wren } = await openBoathouse(server);
    const report = await startReport(jamie, wren, { severity: 'minor' });
    assert.deepEqual((await jamie.get('damage')).items, []);
    await sendPhoto(jamie, report, await drawnPhoto());
    const { status, openReportCount } = await jamie.get(`boats/${wren.id}`);
    assert.deepEqual([status, openReportCount], ['available', 1]);
});

test("a captain's edit recalls whoever is out and tells coaches, and returning changes no status", async () => {
    const { club, owner, jamie, zoe, wren, book, seat } = await openBoathouse(server);
    const session = await club.addSession({ coachId: zoe.id });
    await seat(session, wren, []);
    const [{ body: outing }] = [await book(jamie, 0, 1), await book(jamie, 2, 3)];
    await moveBooking(jamie, outing, 'out');
    await owner.patch(`boats/${wren.id}`, { status: 'damaged' });

    assert.deepEqual(await bookingStatuses(jamie, wren), ['out', 'cancelled']);
    assert.equal((await noticesOf(jamie, 'boat_recalled')).length, 1);
    assert.equal((await noticesOf(zoe, 'crew_boat_unavailable'))[0].sessionId, session.id);
    assert.equal((await zoe.get(`sessions/${session.id}`)).crews[0].boatStatus, 'damaged');
    await moveBooking(jamie, outing, 'returned');
    assert.equal(await statusOf(jamie, wren), 'damaged');
});

test('resolving returns nothing to service unasked, and reopening takes the boat off again', async () => {
    const { owner, jamie, wren } = await openBoathouse(server);
    const path = `damage/${(await reportDamage(jamie, wren)).id}`;
    assertRefused(await jamie.try.patch(path, { status: 'resolved' }), 403, 'not_allowed');
    await owner.patch(path, { status: 'resolved' });
    assert.equal(await statusOf(jamie, wren), 'out_of_service');
    await owner.patch(`boats/${wren.id}`, { status: 'available' });
    await owner.patch(path, { status: 'in_repair' });
    assert.equal(await statusOf(jamie, wren), 'out_of_service');
});

test('returning a boat to service resolves its unsafe reports, and a retired boat stays retired', async () => {
    const { owner, jamie, wren } = await openBoathouse(server);
    const { id } = await reportDamage(jamie, wren);
    await owner.patch(`boats/${wren.id}`, { status: 'available' });
    assert.equal((await jamie.get(`damage/${id}`)).status, 'resolved');
    await owner.patch(`boats/${wren.id}`, { status: 'retired' });
    await reportDamage(jamie, wren);
    assert.equal(await statusOf(jamie, wren), 'retired');
});

test('a photo is turned upright, shrunk, stripped of its location and served only to its club', async () => {
    const { jamie, zoe, wren } = await openBoathouse(server);
    const { owner: outsider } = await openClub(server);
    for (const format of ['jpeg', 'png', 'webp']) {
        const report = await startReport(jamie, wren);
        const sideways = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'gold' } })
            .withMetadata({ orientation: 6 })
            .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
            .toFormat(format)
            .toBuffer();
        assertRefused(await sendPhoto(outsider, report, sideways), 404, 'not_found');
        assertRefused(await sendPhoto(zoe, report, sideways), 403, 'not_allowed');
        await sendPhoto(jamie, report, sideways);

        const { width, height, exif } = await sharp(await zoe.get(`/damage/${report.id}/photo`)).metadata();
        assert.deepEqual([width, height, exif], [800, 1600, undefined]);
        assertRefused(await outsider.try.get(`/damage/${report.id}/photo`), 404, 'not_found');
    }
});

test('a file that is not a picture, or is over 20 MB or 64 megapixels, is refused, and the report waits for another', async () => {
    const { jamie, wren } = await openBoathouse(server);
    const [report, photo] = [await startReport(jamie, wren), await drawnPhoto()];
    const paddedTo = (bytes) => Buffer.concat([photo], bytes);
    for (const bytes of ['', 'Not a picture', damageDrawing(), photo.subarray(0, photo.length / 2)]) {
        assertRefused(await sendPhoto(jamie, report, bytes), 400, 'invalid');
    }
    assertRefused(await jamie.try.post(`/damage/${report.id}/photo`, {}), 400, 'invalid');
    assertRefused(await sendPhoto(jamie, report, paddedTo(20 * 2 ** 20 + 1)), 413, 'too_large');
    const vast = await sharp({ create: { width: 8001, height: 8000, channels: 3, background: 'white' } })
        .jpeg({ optimiseCoding: false })
        .toBuffer();
    assertRefused(await sendPhoto(jamie, report, vast), 413, 'too_large');
    assertRefused(await jamie.try.get(`/damage/${report.id}/photo`), 404, 'not_found');
    assert.equal((await sendPhoto(jamie, report, paddedTo(20 * 2 ** 20))).status, 200);
});

test("another club's boats, bookings and reports are not found", async () => {
    const { jamie, wren, book } = await openBoathouse(server);
    const [{ body: booking }, report] = [await book(jamie, 1, 2), await startReport(jamie, wren)];
    const { owner: outsider } = await openClub(server);
    const replies = await Promise.all([
        book(outsider, 3, 4),
        moveBooking(outsider, booking, 'cancelled'),
        outsider.try.get(`bookings?boatId=${wren.id}`),
        outsider.try.patch(`boats/${wren.id}`, { name: 'Ours' }),
        outsider.try.post('damage', report),
        outsider.try.patch(`damage/${report.id}`, { status: 'resolved' }),
    ]);
    for (const reply of replies) assertRefused(reply, 404, 'not_found');
});
