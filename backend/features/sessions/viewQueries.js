// Sessions as one member sees them: each with their own answer, seat and charge.
import { NO_ANSWER } from '../../../rules/answering.js';
import { MAX_SESSION_DAYS } from '../../../rules/sessions.js';
import { readByStart } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';
import { SESSION_STATUS } from './queries.js';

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

const LONGEST_SESSION = `${MAX_SESSION_DAYS * 24} hours`;

// The bound on the start lets the index skip the club's history.
const endingAfter = (instant) =>
    sql`AND "end" > ${instant} AND start >= ${instant}::timestamptz - ${LONGEST_SESSION}::interval`;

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

/**
 * All that Home can need, whichever squad the phone has chosen: of each squad the first few sessions with each kind
 * of answer, and any cancelled session that the member had signed up for.
 */
export const listUpcoming = (db, member) =>
    db.rows(sql`
        ${seenBy(member)} AND id = ANY(ARRAY(
            SELECT id FROM (
                SELECT id, cancelled_at, state,
                    row_number() OVER (PARTITION BY squad, state, cancelled_at IS NULL, start > now() ORDER BY start) AS turn
                FROM sessions LEFT JOIN attendance ON session_id = id AND member_id = ${member.id}
                WHERE club_id = ${member.clubId} ${endingAfter(sql`now()`)}
            ) coming
            WHERE CASE WHEN cancelled_at IS NULL THEN turn <= 4 ELSE state = 'signed_up' END
        ))
        ORDER BY start, id`);
