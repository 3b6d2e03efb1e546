// A use is `{id, boatId, start, end}`, where the id is that of its crew or booking.
import { given, sql } from '../../database/sql.js';

const asRows = (uses) =>
    given(
        uses.map(({ end, ...use }) => ({ ...use, finish: end })),
        { id: 'uuid', boatId: 'uuid', start: 'timestamptz', finish: 'timestamptz' },
    );

/** The uses already in the diary that overlap any of `uses`, earliest first. */
export const listClashes = (db, uses) =>
    db.rows(sql`
        SELECT taken.id, taken.boat_id, lower(during) AS start, upper(during) AS "end"
        FROM ${asRows(uses)}
        JOIN boat_uses taken ON taken.boat_id = given.boat_id AND during && tstzrange(given.start, given.finish)
        ORDER BY lower(during)`);

export const insertUses = (db, uses) =>
    db.rows(sql`
        INSERT INTO boat_uses (id, boat_id, during) SELECT id, boat_id, tstzrange(start, finish) FROM ${asRows(uses)}`);

export const freeUses = (db, ids) => db.rows(sql`DELETE FROM boat_uses WHERE id = ANY(${ids})`);

export const freeCrewBoats = (db, sessionIds) =>
    db.rows(sql`DELETE FROM boat_uses WHERE id IN (SELECT id FROM crews WHERE session_id = ANY(${sessionIds}))`);
