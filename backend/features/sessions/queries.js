import { given, sql } from '../../database/sql.js';

const EDITABLE = sql`title, type, start, "end", place, squad, coach_id, capacity, fee_pence`;
const EDITS = sql`
    given.title, given.type, given.start, given.end, given.place, given.squad, given.coach_id, given.capacity,
    given.fee_pence`;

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

const withItsSeries = (clubId, id) => sql`
    sessions.club_id = ${clubId} AND sessions.id = ANY(ARRAY(
        SELECT id FROM sessions WHERE series_id = (SELECT series_id FROM sessions WHERE id = ${id})
    ) || ${id}::uuid)`;

export const lockWithSeries = (db, clubId, id) => lockWhere(db, withItsSeries(clubId, id));

export const listWithSeries = (db, clubId, id) =>
    db.rows(sql`SELECT id, start, ${SESSION_STATUS} AS status FROM sessions WHERE ${withItsSeries(clubId, id)}`);

const asRows = (sessions) =>
    given(sessions, {
        id: 'uuid',
        seriesId: 'uuid',
        title: 'text',
        type: 'text',
        start: 'timestamptz',
        end: 'timestamptz',
        place: 'text',
        squad: 'text',
        coachId: 'uuid',
        capacity: 'int',
        feePence: 'int',
    });

export const insertSessions = (db, clubId, sessions) =>
    db.rows(sql`
        INSERT INTO sessions (club_id, series_id, ${EDITABLE})
        SELECT ${clubId}, series_id, ${EDITS} FROM ${asRows(sessions)}
        RETURNING id, club_id`);

export const saveSessions = (db, sessions) =>
    db.rows(sql`UPDATE sessions SET (${EDITABLE}) = (${EDITS}) FROM ${asRows(sessions)} WHERE sessions.id = given.id`);

export const eraseSessions = (db, ids) => db.rows(sql`DELETE FROM sessions WHERE id = ANY(${ids})`);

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
