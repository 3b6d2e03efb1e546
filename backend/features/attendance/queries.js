import { readByName } from '../../database/paging.js';
import { given, sql } from '../../database/sql.js';

/** Each session's count of sign-ups and of those who can't make it. */
export const tallyAnswers = (db, sessionIds) =>
    db.rows(sql`
        SELECT session_id,
            count(*) FILTER (WHERE state = 'signed_up') AS signed_up_count,
            count(*) FILTER (WHERE state = 'unavailable') AS unavailable_count
        FROM attendance WHERE session_id = ANY(${sessionIds}) GROUP BY session_id`);

/** The current answer and live charge for each row of `askers`, a subquery of `session_id` and `member_id`. */
export const findStandings = (db, askers) =>
    db.rows(sql`
        SELECT asker.member_id,
            (
                SELECT json_build_object(
                    'state', state, 'version', version, 'late', late, 'reason', reason, 'writtenBy', written_by)
                FROM attendance WHERE session_id = asker.session_id AND member_id = asker.member_id
            ) AS answer,
            (
                SELECT json_build_object('id', id, 'amountPence', amount_pence, 'status', status, 'method', method)
                FROM charges
                WHERE session_id = asker.session_id AND member_id = asker.member_id AND status IN ('due', 'paid')
            ) AS charge
        FROM (${askers}) asker`);

export const saveAnswers = (db, answers) =>
    db.rows(sql`
        INSERT INTO attendance (session_id, member_id, state, reason, version, late, written_by, tapped_at)
        SELECT session_id, member_id, state, reason, version, late, written_by, tapped_at
        FROM ${given(answers, {
            sessionId: 'uuid',
            memberId: 'uuid',
            state: 'text',
            reason: 'text',
            version: 'int',
            late: 'boolean',
            writtenBy: 'uuid',
            tappedAt: 'timestamptz',
        })}
        ON CONFLICT (session_id, member_id) DO UPDATE SET
            state = excluded.state, reason = excluded.reason, version = excluded.version, late = excluded.late,
            written_by = excluded.written_by,
            -- A treasurer judges a late withdrawal by its two times, so rewording it must not move them.
            tapped_at = CASE WHEN attendance.late AND excluded.late THEN attendance.tapped_at ELSE excluded.tapped_at END,
            updated_at = CASE WHEN attendance.late AND excluded.late THEN attendance.updated_at ELSE excluded.updated_at END`);

/** Withdraws a member from those of `sessions` that they are signed up for, and gives those. */
export const withdrawFrom = async (db, sessions, memberId) => {
    const left = await db.rows(sql`
        UPDATE attendance
        SET state = 'withdrawn', version = version + 1, written_by = NULL, tapped_at = NULL, updated_at = now()
        WHERE session_id = ANY(${sessions.map((session) => session.id)}) AND member_id = ${memberId}
            AND state = 'signed_up'
        RETURNING session_id`);
    const leftIds = new Set(left.map((row) => row.sessionId));
    return sessions.filter((session) => leftIds.has(session.id));
};

export const listAnswers = (db, sessionIds) =>
    db.rows(sql`
        SELECT session_id, member_id, state, late, reason, (SELECT name FROM members WHERE id = member_id) AS name
        FROM attendance WHERE session_id = ANY(${sessionIds}) ORDER BY updated_at, member_id`);

const unanswered = (session) => sql`
    FROM members WHERE club_id = ${session.clubId} AND status = 'active'
        AND id NOT IN (SELECT member_id FROM attendance WHERE session_id = ${session.id})`;

export const countUnanswered = async (db, session) => (await db.row(sql`SELECT count(*) ${unanswered(session)}`)).count;

export const listUnanswered = (db, session, page) =>
    readByName(db, sql`SELECT id, id AS member_id, name ${unanswered(session)}`, page);
