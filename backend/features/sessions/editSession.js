import { changedFrom } from '../../../rules/changes.js';
import { clubTime } from '../../../rules/clubTime.js';
import { movedAlike } from '../../../rules/repeats.js';
import { changesTime, endFault, isWorthTelling } from '../../../rules/sessions.js';
import { announceSessions } from '../../live/announce.js';
import { reserveBoats } from '../../steps/reserveBoats.js';
import { invalid, Refusal } from '../../support/refusal.js';
import { listAnswers } from '../attendance/queries.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { listCrewUses } from '../crews/queries.js';
import { lockBoats } from '../fleet/queries.js';
import { notify } from '../notices/queries.js';
import { redateFees } from '../payments/queries.js';
import { describeSession } from './describeSession.js';
import { saveSessions } from './queries.js';
import { lockScope } from './scope.js';
import { realignSeries } from './seriesQueries.js';
import { settledFields } from './settledFields.js';

/** Boats are held for the new times, and unpaid fees fall due on the new days. */
const followMove = async (db, club, ids, answers) => {
    const uses = await listCrewUses(db, ids);
    const boatIds = uses.map((use) => use.boatId);
    await reserveBoats(db, club, await lockBoats(db, club.id, boatIds), uses);
    const memberIds = answers.map((answer) => answer.memberId);
    await lockMembers(db, club.id, memberIds);
    await redateFees(db, club, ids);
};

const noticesOfMove = (time, { id, title, start, end, place }, answers) => {
    const body = `It is now on ${time.shortDay(start)}, ${time.span(start, end)}${place ? `, at ${place}` : ''}.`;
    return answers
        .filter(({ sessionId, state }) => sessionId === id && state === 'signed_up')
        .map(({ memberId }) => ({
            memberId,
            kind: 'session_changed',
            title: `Changed: ${title}`,
            body,
            subject: { sessionId: id },
        }));
};

export const editSession = async (call) => {
    const { db, club, params } = call;
    const { scope, ...fields } = call.body;
    const time = clubTime(club.timeZone);
    const [before, ...later] = await lockScope(db, club.id, params.id, scope);
    if (before.status === 'cancelled') throw new Refusal('session_cancelled', 'A cancelled session cannot be edited.');
    const changes = await settledFields(db, club.id, changedFrom(before, fields));
    const after = { ...before, ...changes };
    if (endFault(after)) throw invalid({ end: endFault(after) });

    const edited = [after, ...later.map((each) => ({ ...each, ...changes, ...movedAlike(time, each, before, after) }))];
    const ids = edited.map((session) => session.id);
    await saveSessions(db, edited);
    if (scope === 'later' && 'start' in changes) await realignSeries(db, after);
    if (isWorthTelling(changes)) {
        const answers = await listAnswers(db, ids);
        if (changesTime(changes)) await followMove(db, club, ids, answers);
        const notices = edited.flatMap((session) => noticesOfMove(time, session, answers));
        await notify(db, notices);
    }
    announceSessions(db, edited);
    return describeSession(call);
};
