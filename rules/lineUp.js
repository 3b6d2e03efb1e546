// A line-up as a coach builds it: crews of `{id, boatId, places}`, where `places` maps a seat to a member's id.
import { BOAT_CLASSES } from './boats.js';
import { COX, occupantsOf, placesIn } from './crews.js';
import { counted, listed } from './words.js';

export const asDraft = ({ id, boatId, ...crew }) => ({
    id,
    boatId,
    places: Object.fromEntries(occupantsOf(crew).map(({ seat, memberId }) => [seat, memberId])),
});

const filled = (crew) => Object.entries(crew.places).map(([seat, memberId]) => ({ seat: Number(seat), memberId }));

/** A crew with only those of its `{seat, memberId}` that `stays` accepts. */
export const keeping = (crew, stays) => asDraft({ ...crew, seats: filled(crew).filter(stays) });

export const inBoat = (crew, boat) =>
    keeping({ ...crew, boatId: boat.id }, ({ seat }) => placesIn(boat.class).includes(seat));

const placeOf = (crews, memberId) =>
    crews
        .flatMap((crew) => filled(crew).map((place) => ({ ...place, crewId: crew.id })))
        .find((place) => place.memberId === memberId);

const put = (crews, place, memberId) =>
    crews.map((crew) =>
        crew.id === place?.crewId
            ? keeping({ ...crew, places: { ...crew.places, [place.seat]: memberId } }, (each) => each.memberId)
            : crew,
    );

/** Moves a member to a `{crewId, seat}`, or with none to the bank. Whoever was there takes the member's old place. */
export const moveMember = (crews, memberId, to) => {
    const displacedId = crews.find((crew) => crew.id === to?.crewId)?.places[to.seat];
    return put(put(crews, placeOf(crews, memberId), displacedId), to, memberId);
};

/** The body that saves `crews` over the `saved` ones. It leaves out what has not changed. */
export const lineUpChanges = (saved, crews) => ({
    crews: crews.flatMap((crew) => {
        const before = saved.find(({ id }) => id === crew.id);
        if (JSON.stringify(before) === JSON.stringify(crew)) return [];
        const seats = filled(crew).filter(({ seat }) => seat !== COX);
        return { id: before?.id, boatId: crew.boatId, seats, coxId: crew.places[COX] ?? null };
    }),
    removedIds: saved.map(({ id }) => id).filter((id) => !crews.some((crew) => crew.id === id)),
});

export const emptyPlaces = (crew, boatClass) => placesIn(boatClass).filter((seat) => !crew.places[seat]);

/** The warning for a part-filled boat, or null. */
export const gapsInWords = (crew, boatClass) => {
    const { seats } = BOAT_CLASSES[boatClass];
    const empty = emptyPlaces(crew, boatClass);
    const gaps = empty.filter((seat) => seat !== COX);
    const which = gaps.length === 1 ? `Seat ${gaps[0]} is empty.` : `Seats ${listed(gaps)} are empty.`;
    const sentences = [
        gaps.length > 0 && `${counted(seats, 'seat')}, ${counted(seats - gaps.length, 'rower')}.`,
        gaps.length > 0 && gaps.length <= 3 && gaps.length < seats && which,
        empty.includes(COX) && 'No cox.',
    ];
    return sentences.filter(Boolean).join(' ') || null;
};
