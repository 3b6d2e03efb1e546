import { whyUnavailable } from '../../../rules/boats.js';
import { clubTime } from '../../../rules/clubTime.js';
import { occupantsOf, placesIn, seatName } from '../../../rules/crews.js';
import { announceSessions } from '../../live/announce.js';
import { reserveBoats } from '../../steps/reserveBoats.js';
import { found, invalid, Refusal } from '../../support/refusal.js';
import { listAnswers } from '../attendance/queries.js';
import { lockBoats } from '../fleet/queries.js';
import { notify } from '../notices/queries.js';
import { lockSession } from '../sessions/queries.js';
import { fillSeats, insertCrew, listCrews } from './queries.js';

const hasRepeats = (values) => new Set(values).size < values.length;

const requireSeatable = async (db, session, boat, occupants) => {
    const seats = occupants.map((occupant) => occupant.seat);
    if (hasRepeats(seats) || seats.some((seat) => !placesIn(boat.class).includes(seat))) {
        throw invalid({ seats: `Those seats do not fit ${boat.name}.` });
    }
    const coming = (await listAnswers(db, [session.id])).filter((answer) => answer.state === 'signed_up');
    if (occupants.some(({ memberId }) => !coming.some((answer) => answer.memberId === memberId))) {
        throw new Refusal('not_signed_up', 'Only members who are signed up can be seated.');
    }
    const seated = [...(await listCrews(db, session.id)).flatMap(occupantsOf), ...occupants];
    if (hasRepeats(seated.map((occupant) => occupant.memberId))) {
        throw new Refusal('already_seated', 'Someone in this crew already has a seat in this session.');
    }
};

export const seatCrew = async ({ db, club, body }) => {
    const session = found(await lockSession(db, club.id, body.sessionId), 'session');
    if (session.status === 'cancelled') throw new Refusal('session_cancelled', 'This session has been cancelled.');
    const boat = found((await lockBoats(db, club.id, [body.boatId]))[0], 'boat');
    if (whyUnavailable(boat)) throw new Refusal('boat_unavailable', whyUnavailable(boat));
    const occupants = occupantsOf(body);
    await requireSeatable(db, session, boat, occupants);

    const crew = await insertCrew(db, body);
    await reserveBoats(db, club, [boat], [{ id: crew.id, boatId: boat.id, start: session.start, end: session.end }]);
    await fillSeats(db, crew, occupants);
    await notify(
        db,
        occupants.map(({ memberId, seat }) => ({
            memberId,
            kind: 'seat_assigned',
            title: `${seatName(boat.class, seat)} in ${boat.name}`,
            body: `Your place for ${session.title}, ${clubTime(club.timeZone).dayAndClock(session.start)}.`,
            subject: { sessionId: session.id, boatId: boat.id },
        })),
    );
    announceSessions(db, [session]);
    return (await listCrews(db, session.id)).find(({ id }) => id === crew.id);
};
