import { clubTime } from '../../../rules/clubTime.js';
import { storeKeys } from '../../http/idempotency.js';
import { announceSessions } from '../../live/announce.js';
import { releasePlaces } from '../../steps/releasePlaces.js';
import { raiseCharges } from '../payments/queries.js';
import { tellCoachesOfAbsences, tellTreasurersOfDelay } from './answerNotices.js';
import { saveAnswers } from './queries.js';

const answerRow = ({ session, member, decision, request, claim }) => ({
    ...decision.answer,
    sessionId: session.id,
    memberId: member.id,
    writtenBy: claim?.key,
    tappedAt: request.tappedAt,
});

const feeRow = ({ session, member, outcome }) => ({
    ...outcome.body.myCharge,
    clubId: session.clubId,
    memberId: member.id,
    sessionId: session.id,
    kind: session.type === 'event' ? 'event' : 'session',
    description: session.title,
    dueDate: clubTime(session.timeZone).day(session.start),
});

const keyRows = ({ member, request, claim, outcome }) => [
    ...(claim ? [{ ...claim, ...outcome }] : []),
    ...(request.replaces ?? []).map((key) => ({ userId: member.userId, key })),
];

/** Writes a batch of settled answers with everything that follows from them. */
export const writeAnswers = async (db, settled, now) => {
    const changes = settled.filter(({ decision }) => decision.answer);
    const leavers = changes
        .filter(({ decision }) => decision.leaves)
        .map(({ session, member, decision }) => ({ session, member, keepsFee: decision.answer.late }));
    const delayed = changes.filter(({ decision, charge }) => decision.delayedOnTheWay && charge);

    await Promise.all([
        saveAnswers(db, changes.map(answerRow)),
        raiseCharges(db, changes.filter(({ decision }) => decision.chargePence > 0).map(feeRow)),
        storeKeys(db, settled.flatMap(keyRows)),
        releasePlaces(db, leavers),
        tellCoachesOfAbsences(db, changes),
        ...delayed.map((change) => tellTreasurersOfDelay(db, change, now)),
    ]);
    announceSessions(
        db,
        changes.map((change) => change.session),
    );
};
