import { clubTime } from '../../../rules/clubTime.js';
import { pounds } from '../../../rules/money.js';
import { counted } from '../../../rules/words.js';
import { listHolders } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';

/** Keeps each coach's one notice of a session's absences up to date. */
export const tellCoachesOfAbsences = (db, changes) => {
    const sessions = changes
        .filter(({ answer, decision }) => answer.state === 'unavailable' || decision.answer.state === 'unavailable')
        .map((change) => change.session);
    return notify(
        db,
        [...new Set(sessions)].map(({ id, coachId, title, start, timeZone, unavailableCount }) => ({
            memberId: coachId,
            kind: 'session_absences',
            title: unavailableCount === 0 ? 'No absences now' : `${counted(unavailableCount, 'member')} can't make it`,
            body: `${title}, ${clubTime(timeZone).dayAndClock(start)}`,
            subject: { sessionId: id },
            slot: `absences:${id}`,
        })),
    );
};

/** A fee kept only because the phone had no signal is the treasurers' to judge. */
export const tellTreasurersOfDelay = async (db, { session, member, charge, request }, now) => {
    const { dayAndClock } = clubTime(session.timeZone);
    const treasurers = await listHolders(db, session.clubId, 'payments.manage');
    await notify(
        db,
        treasurers.map((treasurer) => ({
            memberId: treasurer.id,
            kind: 'late_withdrawal',
            title: `${member.name}'s withdrawal arrived late`,
            body:
                `They withdrew from ${session.title} on ${dayAndClock(request.tappedAt)}, before it started, but that ` +
                `reached the club on ${dayAndClock(now)}. The ${pounds(charge.amountPence)} fee stays unless you give it back.`,
            subject: { sessionId: session.id, chargeId: charge.id },
        })),
    );
};
