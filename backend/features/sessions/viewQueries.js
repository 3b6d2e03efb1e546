// Sessions as one member sees them: each with their own answer, seat and charge.
import { NO_ANSWER } from '../../../rules/answering.js';
import { MAX_SESSION_DAYS } from '../../../rules/sessions.js';
import { readByStart } from '../../database/paging.js';
import { constant, sql, when } from '../../database/sql.js';
import { SESSION_STATUS, SQUAD_KEY, squadKeysOf } from './queries.js';

const seenBy = (member) => sql`
    SELECT sessions.*, ${SESSION_STATUS} AS status,
        (SELECT name FROM members WHERE id = sessions.coach_id) AS coach_name,
        (SELECT name FROM members WHERE id = sessions.cancelled_by) AS cancelled_by_name,
        (SELECT count(*) FROM attendance WHERE session_id = sessions.id AND state = 'signed_up') AS signed_up_count,
        coalesce((
            SELECT json_build_object('state', state, 'version', version, 'late', late, 'reason', reason)
            FROM attendance WHERE session_id = sessions.id AND member_id = ${member.id}
        ), ${NO_ANSWER}) AS my_answer,
        (
            SELECT json_build_object('seat', seat, 'boatName', boats.name, 'boatClass', boats.class)
            FROM crew_seats JOIN crews ON crews.id = crew_id JOIN boats ON boats.id = crews.boat_id
            WHERE crew_seats.session_id = sessions.id AND member_id = ${member.id}
        ) AS my_seat,
        (
            SELECT json_build_object('amountPence', amount_pence, 'status', status, 'method', method)
            FROM charges WHERE session_id = sessions.id AND member_id = ${member.id}
            ORDER BY status IN ('due', 'paid') DESC, seq DESC LIMIT 1
        ) AS my_charge
    FROM sessions WHERE sessions.club_id = ${member.clubId}`;

const LONGEST_SESSION = sql`make_interval(hours => ${constant(MAX_SESSION_DAYS * 24)})`;

// The bound on the start lets the index skip the club's history.
const endingAfter = (instant) => sql`AND "end" > ${instant} AND start >= ${instant}::timestamptz - ${LONGEST_SESSION}`;

export const viewSessions = (db, member, ids) =>
    db.rows(sql`${seenBy(member)} AND id = ANY(${ids}) ORDER BY start, id`);

export const listSessions = (db, member, { from, to, squad, ...page }) =>
    readByStart(
        db,
        sql`${seenBy(member)}
            ${when(from, endingAfter(from))}
            ${when(to, sql`AND start < ${to}`)}
            ${when(squad, sql`AND (squad IS NULL OR lower(squad) = lower(${squad}))`)}`,
        page,
    );

// The top card and the three rows under it.
const ON_HOME = constant(4);

/**
 * All that Home can need, whichever squad the phone has chosen: the member's first sign-ups, cancelled sign-ups and
 * latest answers, and of each squad the first sessions and the first one not answered.
 */
export const listUpcoming = (db, member) => {
    const ofSquad = sql`
        SELECT id FROM sessions
        WHERE club_id = ${member.clubId} AND ${SQUAD_KEY} = key AND start > now() AND cancelled_at IS NULL`;
    return db.rows(sql`
        WITH answered AS (
            SELECT id, start, state, cancelled_at, updated_at FROM sessions JOIN attendance ON session_id = id
            WHERE club_id = ${member.clubId} AND member_id = ${member.id} ${endingAfter(sql`now()`)}
        )
        ${seenBy(member)} AND id = ANY(ARRAY(
            (SELECT id FROM answered WHERE state = 'signed_up' AND cancelled_at IS NULL ORDER BY start LIMIT ${ON_HOME})
            UNION ALL (SELECT id FROM answered WHERE state = 'signed_up' AND cancelled_at IS NOT NULL)
            UNION ALL (SELECT id FROM answered WHERE cancelled_at IS NULL ORDER BY updated_at DESC LIMIT ${ON_HOME})
            UNION ALL SELECT id FROM ${squadKeysOf(member.clubId)}, LATERAL (
                (${ofSquad} ORDER BY start LIMIT ${ON_HOME})
                UNION ALL (${ofSquad} AND id NOT IN (SELECT id FROM answered) ORDER BY start LIMIT 1)
            ) offered
        ))
        ORDER BY start, id`);
};
