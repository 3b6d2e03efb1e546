import { sql } from '../../database/sql.js';

export const listReadings = (db, clubId) =>
    db.rows(sql`SELECT service, place, reading, due_at <= now() AS is_due FROM readings WHERE club_id = ${clubId}`);

/** Of all who find a reading due, in any process, one is given a row. Should it fail, the next is a minute later. */
export const claimRefresh = (db, { clubId, service, place }) =>
    db.row(sql`
        INSERT INTO readings (club_id, service, place, due_at)
        VALUES (${clubId}, ${service}, ${place}, now() + interval '1 minute')
        ON CONFLICT (club_id, service) DO UPDATE SET place = excluded.place, due_at = excluded.due_at,
            reading = CASE WHEN readings.place = excluded.place THEN readings.reading END
        WHERE readings.due_at <= now() OR readings.place <> excluded.place
        RETURNING reading`);

export const saveReading = (db, { clubId, service, place }, reading) =>
    db.rows(sql`
        UPDATE readings SET reading = ${JSON.stringify(reading)}, due_at = now() + interval '10 minutes'
        WHERE club_id = ${clubId} AND service = ${service} AND place = ${place}`);
