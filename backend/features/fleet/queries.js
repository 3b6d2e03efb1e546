import { BOAT_CLASSES } from '../../../rules/boats.js';
import { sql } from '../../database/sql.js';

const rigged = (boat) => ({ ...boat, seats: BOAT_CLASSES[boat.class].seats, hasCox: BOAT_CLASSES[boat.class].hasCox });

export const insertBoat = async (db, clubId, boat) =>
    rigged(
        await db.row(sql`
            INSERT INTO boats (club_id, name, class, bookable)
            VALUES (${clubId}, ${boat.name}, ${boat.class}, ${boat.bookable}) RETURNING *`),
    );

export const listBoats = async (db, clubId) =>
    (await db.rows(sql`SELECT * FROM boats WHERE club_id = ${clubId} ORDER BY lower(name), id`)).map(rigged);

/** A boat's lock guards its status and its diary. */
export const lockBoats = async (db, clubId, ids) => {
    const boats = await db.rows(sql`
        SELECT * FROM boats WHERE club_id = ${clubId} AND id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`);
    return boats.map(rigged);
};
