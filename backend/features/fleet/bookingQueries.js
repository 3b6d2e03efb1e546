import { readByStart } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';

const BOOKINGS = sql`
    SELECT bookings.*,
        (SELECT name FROM members WHERE id = member_id) AS member_name,
        (SELECT name FROM boats WHERE id = boat_id) AS boat_name
    FROM bookings`;

const IS_CURRENT = sql`(status = 'out' OR status = 'booked' AND "end" > now())`;

export const findBooking = (db, clubId, id) => db.row(sql`${BOOKINGS} WHERE club_id = ${clubId} AND id = ${id}`);

export const listBookings = (db, clubId, { boatId, memberId, current, ...page }) =>
    readByStart(
        db,
        sql`${BOOKINGS} WHERE club_id = ${clubId}
            ${when(boatId, sql`AND boat_id = ${boatId}`)}
            ${when(memberId, sql`AND member_id = ${memberId}`)}
            ${when(current, sql`AND ${IS_CURRENT}`)}`,
        page,
    );

// A booking changes under its boat's lock or under its member's, so its own row is locked too, after either.
const lockWhere = (db, condition) => db.rows(sql`${BOOKINGS} WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`);

export const lockBooking = async (db, id) => (await lockWhere(db, sql`id = ${id}`))[0];

export const lockCurrentOfBoat = (db, boatId) => lockWhere(db, sql`boat_id = ${boatId} AND ${IS_CURRENT}`);

export const lockCurrentOfMember = (db, memberId) => lockWhere(db, sql`member_id = ${memberId} AND ${IS_CURRENT}`);

export const insertBooking = (db, member, { boatId, start, end }) =>
    db.row(sql`
        INSERT INTO bookings (club_id, boat_id, member_id, start, "end")
        VALUES (${member.clubId}, ${boatId}, ${member.id}, ${start}, ${end})
        RETURNING *`);

export const markBookings = (db, ids, status) =>
    db.rows(sql`
        UPDATE bookings SET status = ${status} ${when(status === 'returned', sql`, returned_at = now()`)}
        WHERE id = ANY(${ids})`);
