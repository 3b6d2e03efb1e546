import { refusalToBook, refusalToMove } from '../../../rules/bookings.js';
import { millis } from '../../../rules/clubTime.js';
import { may } from '../../../rules/permissions.js';
import { announceFleet } from '../../steps/announceFleet.js';
import { reserveBoats } from '../../steps/reserveBoats.js';
import { found, invalid, notAllowed, notFound, Refusal } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { findBooking, insertBooking, lockBooking, markBookings } from './bookingQueries.js';
import { freeUses } from './diaryQueries.js';
import { cancellationNotice } from './fleetNotices.js';
import { lockBoat } from './queries.js';

const heed = (refusal) => {
    if (refusal) throw new Refusal(refusal.code, refusal.message);
};

export const bookBoat = async ({ db, club, member, body }) => {
    const boat = found(await lockBoat(db, club.id, body.boatId), 'boat');
    heed(refusalToBook(boat, club));
    if (millis(body.end) <= Date.now()) throw invalid({ end: 'That time has passed.' });
    // Someone who is being removed at this moment must not be left holding a boat.
    const [{ status }] = await lockMembers(db, club.id, [member.id]);
    if (status !== 'active') throw notFound('club');

    const booking = await insertBooking(db, member, body);
    await reserveBoats(db, club, [boat], [booking]);
    announceFleet(db, club.id);
    return findBooking(db, club.id, booking.id);
};

export const moveBooking = async ({ db, club, member, params: { id }, body: { status } }) => {
    const { boatId, memberId } = found(await findBooking(db, club.id, id), 'booking');
    const isOwn = memberId === member.id;
    if (!isOwn && !may(member, 'fleet.manage')) {
        throw notAllowed('Only its member or a fleet manager changes a booking.');
    }
    const boat = await lockBoat(db, club.id, boatId);
    const booking = await lockBooking(db, id);
    if (booking.status === status) return booking;
    heed(refusalToMove(booking, status, boat, Date.now()));

    await markBookings(db, [id], status);
    if (status !== 'out') await freeUses(db, [id]);
    if (status === 'cancelled' && !isOwn) {
        await notify(db, [cancellationNotice(club, booking, `${member.name} cancelled it.`)]);
    }
    announceFleet(db, club.id);
    return findBooking(db, club.id, id);
};
