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

/** A session's squad, or '' for the whole club's. */
export const SQUAD_KEY = sql`coalesce(squad, '')`;

/** A subquery of the keys in use. It steps through the index one at a time, so that years of sessions cost nothing. */
export const squadKeysOf = (clubId) => sql`(
    WITH RECURSIVE squads AS (
        SELECT '' AS key
        UNION ALL
        SELECT (SELECT min(${SQUAD_KEY}) FROM sessions WHERE club_id = ${clubId} AND ${SQUAD_KEY} > key)
        FROM squads WHERE key IS NOT NULL
    )
    SELECT key FROM squads WHERE key IS NOT NULL
) squads`;

export const listSquads = async (db, clubId) =>
    (await db.rows(sql`SELECT key FROM ${squadKeysOf(clubId)} WHERE key <> ''`)).map((row) => row.key);
