import { clubTime, millis } from '../../../rules/clubTime.js';
import { endFault } from '../../../rules/sessions.js';
import { wholeList } from '../../database/paging.js';
import { announceSessions } from '../../live/announce.js';
import { found, invalid, Refusal } from '../../support/refusal.js';
import { listAnswers } from '../attendance/queries.js';
import { findMember } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { describeSession } from './describeSession.js';
import { insertSession, listSquads, lockSession, saveSession } from './queries.js';
import { viewSessions } from './viewQueries.js';

/** Checks the coach, and spells the squad as the club already does. */
const settledFields = async (db, clubId, fields) => {
    if (fields.coachId && (await findMember(db, clubId, fields.coachId))?.status !== 'active') {
        throw invalid({ coachId: 'Choose a coach from the club’s members.' });
    }
    if (!fields.squad) return fields;
    const known = (await listSquads(db, clubId)).find((name) => name.toLowerCase() === fields.squad.toLowerCase());
    return { ...fields, squad: known ?? fields.squad };
};

const hasMoved = (before, after) =>
    millis(before.start) !== millis(after.start) ||
    millis(before.end) !== millis(after.end) ||
    before.place !== after.place;

const tellOfMove = async (db, session) => {
    const time = clubTime(session.timeZone);
    const coming = (await listAnswers(db, [session.id])).filter((answer) => answer.state === 'signed_up');
    const where = session.place ? `, at ${session.place}` : '';
    await notify(
        db,
        coming.map(({ memberId }) => ({
            memberId,
            kind: 'session_changed',
            title: `Changed: ${session.title}`,
            body: `It is now on ${time.shortDay(session.start)}, ${time.span(session.start, session.end)}${where}.`,
            subject: { sessionId: session.id },
        })),
    );
};

export const scheduleSession = async ({ db, club, member, body }) => {
    const fields = await settledFields(db, club.id, body);
    const session = await insertSession(db, { clubId: club.id, coachId: member.id, feePence: 0, ...fields });
    announceSessions(db, [session]);
    return wholeList(await viewSessions(db, member, [session.id]));
};

export const editSession = async (call) => {
    const { db, club, params, body } = call;
    const before = found(await lockSession(db, club.id, params.id), 'session');
    if (before.status === 'cancelled') throw new Refusal('session_cancelled', 'A cancelled session cannot be edited.');
    const after = { ...before, ...(await settledFields(db, club.id, body)) };
    if (endFault(after)) throw invalid({ end: endFault(after) });

    await saveSession(db, after);
    if (hasMoved(before, after)) await tellOfMove(db, after);
    announceSessions(db, [after]);
    return describeSession(call);
};
