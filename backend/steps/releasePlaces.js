import { clubTime } from '../../rules/clubTime.js';
import { seatName } from '../../rules/crews.js';
import { emptySeats } from '../features/crews/queries.js';
import { notify } from '../features/notices/queries.js';
import { giveBack, listLiveFees } from '../features/payments/queries.js';

const idsOf = ({ session, member }) => ({ sessionId: session.id, memberId: member.id });

const vacancyNotice = ({ session, member }, { boatId, boatName, boatClass, seat }) => ({
    memberId: session.coachId,
    kind: 'seat_vacated',
    title: `${seatName(boatClass, seat)} in ${boatName} is empty`,
    body: `${member.name} has left ${session.title}, ${clubTime(session.timeZone).dayAndClock(session.start)}.`,
    subject: { sessionId: session.id, boatId },
});

/**
 * What follows when members leave sessions: fees go back, seats are emptied and coaches are told.
 * Each of `leavers` is `{session, member, keepsFee?}`, with the session and the member locked.
 */
export const releasePlaces = async (db, leavers) => {
    if (leavers.length === 0) return;
    const [fees, seats] = await Promise.all([
        listLiveFees(db, leavers.filter((leaver) => !leaver.keepsFee).map(idsOf)),
        emptySeats(db, leavers.map(idsOf)),
    ]);
    const vacancies = seats.map((seat) => vacancyNotice(leavers[seat.position - 1], seat));
    await Promise.all([giveBack(db, fees), notify(db, vacancies)]);
};
