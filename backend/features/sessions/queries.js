import { assignments, sql } from '../../database/sql.js';

const EDITABLE = ['title', 'type', 'start', 'end', 'place', 'squad', 'coachId', 'capacity', 'feePence'];

export const SESSION_STATUS = sql`
    CASE WHEN sessions.cancelled_at IS NOT NULL THEN 'cancelled' WHEN sessions.end <= now() THEN 'done'
    ELSE 'scheduled' END`;

// A session's lock guards its answers and its crews.
const lockWhere = (db, condition) =>
    db.rows(sql`
        SELECT sessions.*, ${SESSION_STATUS} AS status, clubs.time_zone, clubs.per_outing_billing
        FROM sessions JOIN clubs ON clubs.id = sessions.club_id
        WHERE ${condition} ORDER BY sessions.id FOR NO KEY UPDATE OF sessions`);

export const lockSessions = (db, ids) => lockWhere(db, sql`sessions.id = ANY(${ids})`);

export const lockSession = async (db, clubId, id) =>
    (await lockWhere(db, sql`sessions.club_id = ${clubId} AND sessions.id = ${id}`))[0];

export const lockSessionsToCome = (db, clubId) =>
    lockWhere(db, sql`sessions.club_id = ${clubId} AND sessions.start > now() AND sessions.cancelled_at IS NULL`);

export const insertSession = (db, { clubId, title, type, start, end, place, squad, coachId, capacity, feePence }) =>
    db.row(sql`
        INSERT INTO sessions (club_id, title, type, start, "end", place, squad, coach_id, capacity, fee_pence)
        VALUES (${clubId}, ${title}, ${type}, ${start}, ${end}, ${place}, ${squad}, ${coachId}, ${capacity}, ${feePence})
        RETURNING id, club_id`);

export const saveSession = (db, session) =>
    db.rows(sql`UPDATE sessions SET ${assignments(session, EDITABLE)} WHERE id = ${session.id}`);

export const markCancelled = (db, ids, { reason, memberId }) =>
    db.rows(sql`
        UPDATE sessions SET cancel_reason = ${reason}, cancelled_at = now(), cancelled_by = ${memberId}
        WHERE id = ANY(${ids})`);

/** Steps through the index one name at a time, so that years of sessions cost nothing. */
export const listSquads = async (db, clubId) => {
    const rows = await db.rows(sql`
        WITH RECURSIVE squads AS (
            SELECT min(squad) AS name FROM sessions WHERE club_id = ${clubId}
            UNION ALL
            SELECT (SELECT min(squad) FROM sessions WHERE club_id = ${clubId} AND squad > squads.name)
            FROM squads WHERE name IS NOT NULL
        )
        SELECT name FROM squads WHERE name IS NOT NULL`);
    return rows.map((row) => row.name);
};
