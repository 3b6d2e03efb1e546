import { BOAT_CLASSES } from '../../../rules/boats.js';
import { readByName } from '../../database/paging.js';
import { assignments, sql } from '../../database/sql.js';
import { SHOWS_ON_BOAT } from './damageQueries.js';

const boatsOf = (clubId) => sql`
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
    WHERE club_id = ${clubId}`;

const asBoat = ({ memberName, end, ...boat }) => ({
    ...boat,
    seats: BOAT_CLASSES[boat.class].seats,
    hasCox: BOAT_CLASSES[boat.class].hasCox,
    outOn: end && { status: 'out', memberName, end },
});

export const listBoats = async (db, clubId, page) => {
    const { items, next } = await readByName(db, boatsOf(clubId), page);
    return { items: items.map(asBoat), next };
};

export const findBoat = async (db, clubId, id) =>
    (await db.rows(sql`${boatsOf(clubId)} AND id = ${id}`)).map(asBoat)[0];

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
