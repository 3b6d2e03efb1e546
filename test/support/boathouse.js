import { inHours, openClub } from '../../dev/openClub.js';

/** A club with a single called Wren and two rowers, and short ways to book it. Hours count from one fixed moment. */
export const openBoathouse = async (server, settings) => {
    const club = await openClub(server, settings);
    const { owner } = club;
    const [jamie, zoe] = await Promise.all(['Jamie Reid', 'Zoe Marsh'].map((name) => club.addMember({ name })));
    const addBoat = (name, boatClass, fields) => owner.post('boats', { name, class: boatClass, ...fields });
    const wren = await addBoat('Wren', '1x');
    const opened = Date.now();
    const at = (hours) => inHours(hours, opened);
    const book = (person, from, to, boat = wren) =>
        person.try.post('bookings', { boatId: boat.id, start: at(from), end: at(to) });
    const seat = (session, boat, rowers, cox) =>
        owner.try.post('crews', { sessionId: session.id, boatId: boat.id, seats: seatsFor(rowers), coxId: cox?.id });
    return { club, owner, jamie, zoe, wren, addBoat, at, book, seat };
};

export const seatsFor = (rowers) => rowers.map((rower, index) => ({ seat: index + 1, memberId: rower.id }));

export const moveBooking = (person, booking, status) => person.try.patch(`bookings/${booking.id}`, { status });
