import { z } from 'zod';
import { BOAT_CLASSES } from './boats.js';
import { id, whole } from './fields.js';

/** Seats count from 1 at the bow. The cox's place is numbered so that it can be handled like a seat. */
export const COX = 0;

/** Every place in a boat, from bow to stern. */
export const placesIn = (boatClass) => {
    const { seats, hasCox } = BOAT_CLASSES[boatClass];
    return [...Array.from({ length: seats }, (_, index) => index + 1), ...(hasCox ? [COX] : [])];
};

export const seatName = (boatClass, seat) => {
    const { seats } = BOAT_CLASSES[boatClass];
    if (seat === COX) return 'Cox';
    if (seats === 1) return 'Sculler';
    if (seat === seats) return 'Stroke';
    return seat === 1 ? 'Bow' : `Seat ${seat}`;
};

/** A crew's rowers and cox as one list of `{seat, memberId, name}`. */
export const occupantsOf = ({ seats, coxId, coxName }) =>
    coxId ? [...seats, { seat: COX, memberId: coxId, name: coxName }] : seats;

export const boatOfCrew = (crew) => ({
    id: crew.boatId,
    name: crew.boatName,
    class: crew.boatClass,
    status: crew.boatStatus,
    isReportedUnsafe: crew.isBoatReportedUnsafe,
});

export const newCrew = z.object({
    sessionId: id,
    boatId: id,
    seats: z
        .array(z.object({ seat: whole(1, 8), memberId: id }), 'List the seats.')
        .max(8, 'No boat has over 8 seats.'),
    coxId: id.nullish(),
});

export const crewChanges = newCrew.partial();

const crewList = (item) => z.array(item, 'List the crews.').max(100, 'Change at most 100 crews at once.').default([]);

export const lineUp = z.object({
    crews: crewList(newCrew.omit({ sessionId: true }).extend({ id: id.optional() })),
    removedIds: crewList(id),
});
