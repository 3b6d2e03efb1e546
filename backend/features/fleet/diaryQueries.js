// A use is `{id, boatId, start, end}`, where the id is that of its crew or booking.
import { MAX_BOOKING_DAYS } from '../../../rules/bookings.js';
import { readByStart } from '../../database/paging.js';
import { given, sql, when } from '../../database/sql.js';

const asRows = (uses) => given(uses, { id: 'uuid', boatId: 'uuid', start: 'timestamptz', end: 'timestamptz' });

/** The uses already in the diary that overlap any of `uses`, earliest first. */
export const listClashes = (db, uses) =>
    db.rows(sql`
        SELECT taken.id, taken.boat_id, lower(during) AS start, upper(during) AS "end"
        FROM ${asRows(uses)}
        JOIN boat_uses taken ON taken.boat_id = given.boat_id AND during && tstzrange(given.start, given.end)
        ORDER BY lower(during)`);

export const insertUses = (db, uses) =>
    db.rows(sql`
        INSERT INTO boat_uses (id, boat_id, during) SELECT id, boat_id, tstzrange(start, "end") FROM ${asRows(uses)}`);

export const freeUses = (db, ids) => db.rows(sql`DELETE FROM boat_uses WHERE id = ANY(${ids})`);

export const freeCrewBoats = (db, sessionIds) =>
    db.rows(sql`DELETE FROM boat_uses WHERE id IN (SELECT id FROM crews WHERE session_id = ANY(${sessionIds}))`);

const LONGEST_BOOKING = `${MAX_BOOKING_DAYS * 24} hours`;

/** The bookings and crews in a stretch of time. A returned booking is listed, though it no longer holds its boat. */
export const listDiary = (db, clubId, { boatId, from, to, ...page }) =>
    readByStart(
        db,
        sql`SELECT * FROM (
                SELECT id, boat_id, start, "end", status, returned_at, member_id,
                    (SELECT name FROM members WHERE id = member_id) AS member_name,
                    NULL::uuid AS session_id, NULL AS title
                FROM bookings
                WHERE club_id = ${clubId} AND status <> 'cancelled' AND start < ${to} AND "end" > ${from}
                    AND start >= ${from}::timestamptz - ${LONGEST_BOOKING}::interval
                UNION ALL
                SELECT crews.id, boats.id, start, "end", 'crewed', NULL, NULL, NULL, session_id, title
                FROM boats
                JOIN boat_uses ON boat_uses.boat_id = boats.id AND during && tstzrange(${from}, ${to})
                JOIN crews ON crews.id = boat_uses.id
                JOIN sessions ON sessions.id = session_id
                WHERE boats.club_id = ${clubId}
            ) entry
            WHERE true ${when(boatId, sql`AND boat_id = ${boatId}`)}`,
        page,
    );
