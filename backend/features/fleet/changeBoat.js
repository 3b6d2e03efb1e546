import { whyUnavailable } from '../../../rules/boats.js';
import { changedFrom } from '../../../rules/changes.js';
import { placesIn } from '../../../rules/crews.js';
import { hasStarted } from '../../../rules/sessions.js';
import { announceSessions } from '../../live/announce.js';
import { announceFleet } from '../../steps/announceFleet.js';
import { cancelBookings } from '../../steps/cancelBookings.js';
import { found, invalid } from '../../support/refusal.js';
import { listCrewedSessions, listSeatsEverUsed } from '../crews/queries.js';
import { notify } from '../notices/queries.js';
import { lockCurrentOfBoat } from './bookingQueries.js';
import { resolveUnsafeReports } from './damageQueries.js';
import { cancellationNotice, recallNotice, strandedCrewNotice } from './fleetNotices.js';
import { findBoat, insertBoat, lockBoat, saveBoat } from './queries.js';

const takeOffTheWater = async (db, club, boat, sessions) => {
    const bookings = await lockCurrentOfBoat(db, boat.id);
    const cancelled = await cancelBookings(db, bookings);
    const afloat = [
        ...bookings.filter((booking) => booking.status === 'out').map((booking) => booking.memberId),
        ...sessions.filter((session) => hasStarted(session, Date.now())).flatMap((session) => session.seatedIds),
    ];
    await notify(db, [
        ...cancelled.map((booking) => cancellationNotice(club, booking, whyUnavailable(boat))),
        ...afloat.map((memberId) => recallNotice(boat, memberId)),
        ...sessions.map((session) => strandedCrewNotice(club, boat, session)),
    ]);
};

/** Saves changes to a locked boat, with all that follows when it stops being available, and tells phones. */
export const alterBoat = async (db, club, before, changes) => {
    const boat = { ...before, ...changes };
    const [sessions] = await Promise.all([listCrewedSessions(db, boat.id), saveBoat(db, boat)]);
    if (boat.status !== before.status && whyUnavailable(boat)) await takeOffTheWater(db, club, boat, sessions);
    announceSessions(db, sessions);
    announceFleet(db, club.id);
};

export const addBoat = async ({ db, club, body }) => {
    const { id } = await insertBoat(db, club.id, { bookable: true, status: 'available', ...body });
    announceFleet(db, club.id);
    return findBoat(db, club.id, id);
};

export const editBoat = async ({ db, club, params, body }) => {
    const boat = found(await lockBoat(db, club.id, params.id), 'boat');
    const changes = changedFrom(boat, body);
    if (
        changes.class &&
        (await listSeatsEverUsed(db, boat.id)).some((seat) => !placesIn(changes.class).includes(seat))
    ) {
        throw invalid({ class: `${boat.name} has crews that would not fit that class. Retire it and add a new boat.` });
    }

    // An available boat never carries an unsafe report that has taken effect.
    if (changes.status === 'available') await resolveUnsafeReports(db, boat.id);
    await alterBoat(db, club, boat, changes);
    return findBoat(db, club.id, boat.id);
};
