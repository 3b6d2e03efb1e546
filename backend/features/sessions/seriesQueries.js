import { sql } from '../../database/sql.js';

export const insertSeries = (db, { weekday, time, untilDate }) =>
    db.row(sql`INSERT INTO series (weekday, time, until_date) VALUES (${weekday}, ${time}, ${untilDate}) RETURNING id`);

export const findSeries = (db, id) =>
    db.row(sql`SELECT id, weekday, to_char(time, 'HH24:MI') AS time, until_date FROM series WHERE id = ${id}`);

/** Makes a series describe its last session, after "this and later" has moved or deleted some. */
export const realignSeries = (db, { seriesId, timeZone }) =>
    db.rows(sql`
        UPDATE series SET weekday = extract(isodow FROM latest), time = latest::time, until_date = latest::date
        FROM (SELECT max(start) AT TIME ZONE ${timeZone} AS latest FROM sessions WHERE series_id = ${seriesId}) ending
        WHERE id = ${seriesId} AND latest IS NOT NULL`);
