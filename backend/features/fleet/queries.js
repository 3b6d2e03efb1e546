import { BOAT_CLASSES } from '../../../rules/boats.js';
import { assignments, sql } from '../../database/sql.js';
import { SHOWS_ON_BOAT } from './damageQueries.js';

const rigged = (boat) => ({ ...boat, seats: BOAT_CLASSES[boat.class].seats, hasCox: BOAT_CLASSES[boat.class].hasCox });

const viewWhere = async (db, condition) => {
    const boats = await db.rows(sql`
        SELECT boats.*, reports.*, outing.member_name, outing.end
        FROM boats
        CROSS JOIN LATERAL (
            SELECT count(*) AS open_report_count, coalesce(bool_or(severity = 'unsafe'), false) AS is_reported_unsafe
            FROM damage_reports WHERE boat_id = boats.id AND status <> 'resolved' AND ${SHOWS_ON_BOAT}
        ) reports
        LEFT JOIN LATERAL (
            SELECT (SELECT name FROM members WHERE id = member_id) AS member_name, "end"
            FROM bookings WHERE boat_id = boats.id AND status = 'out'
        ) outing ON true
        WHERE ${condition}
        ORDER BY lower(boats.name), boats.id`);
    return boats.map(({ memberName, end, ...boat }) => ({
        ...rigged(boat),
        outOn: end && { status: 'out', memberName, end },
    }));
};

export const listBoats = (db, clubId) => viewWhere(db, sql`club_id = ${clubId}`);

export const findBoat = async (db, clubId, id) => (await viewWhere(db, sql`club_id = ${clubId} AND id = ${id}`))[0];

export const insertBoat = (db, clubId, boat) =>
    db.row(sql`
        INSERT INTO boats (club_id, name, class, bookable, status)
        VALUES (${clubId}, ${boat.name}, ${boat.class}, ${boat.bookable}, ${boat.status})
        RETURNING id`);

export const saveBoat = (db, boat) =>
    db.rows(sql`UPDATE boats SET ${assignments(boat, ['name', 'class', 'bookable', 'status'])} WHERE id = ${boat.id}`);

/** A boat's lock guards its status, its diary and its damage reports. */
export const lockBoats = (db, clubId, ids) =>
    db.rows(sql`SELECT * FROM boats WHERE club_id = ${clubId} AND id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`);

/** Locks one boat, then reads it with its reports and whoever has it out. */
export const lockBoat = async (db, clubId, id) =>
    (await Promise.all([lockBoats(db, clubId, [id]), findBoat(db, clubId, id)]))[1];
