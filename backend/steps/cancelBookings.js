import { lockCurrentOfMember, markBookings } from '../features/fleet/bookingQueries.js';
import { freeUses } from '../features/fleet/diaryQueries.js';
import { announceFleet } from './announceFleet.js';

/** Cancels those of `bookings`, which are locked, whose boats have not gone out. Gives those. */
export const cancelBookings = async (db, bookings) => {
    const waiting = bookings.filter((booking) => booking.status === 'booked');
    const ids = waiting.map((booking) => booking.id);
    await Promise.all([markBookings(db, ids, 'cancelled'), freeUses(db, ids)]);
    return waiting;
};

/** Needs the member's lock. A boat that they have out stays out, until a fleet manager sees it back. */
export const cancelBookingsOf = async (db, member) => {
    await cancelBookings(db, await lockCurrentOfMember(db, member.id));
    announceFleet(db, member.clubId);
};
