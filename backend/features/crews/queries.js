import { COX, occupantsOf } from '../../../rules/crews.js';
import { given, sql } from '../../database/sql.js';

export const listCrews = async (db, sessionId) => {
    const crews = await db.rows(sql`
        SELECT crews.id, session_id, boat_id, boats.name AS boat_name, boats.class AS boat_class,
            boats.status AS boat_status,
            EXISTS (
                SELECT FROM damage_reports WHERE boat_id = boats.id AND status <> 'resolved' AND severity = 'unsafe'
            ) AS is_boat_reported_unsafe,
            (
                SELECT coalesce(json_agg(
                    json_build_object('seat', seat, 'memberId', member_id, 'name', members.name) ORDER BY seat), '[]')
                FROM crew_seats JOIN members ON members.id = member_id WHERE crew_id = crews.id
            ) AS occupants
        FROM crews JOIN boats ON boats.id = boat_id WHERE session_id = ${sessionId} ORDER BY crews.seq`);

    return crews.map(({ occupants, ...crew }) => {
        const cox = occupants.find((occupant) => occupant.seat === COX);
        const seats = occupants.filter((occupant) => occupant !== cox);
        return { ...crew, seats, coxId: cox?.memberId ?? null, coxName: cox?.name ?? null };
    });
};

export const findCrewSession = (db, clubId, id) =>
    db.row(sql`
        SELECT session_id FROM crews JOIN sessions ON sessions.id = session_id
        WHERE club_id = ${clubId} AND crews.id = ${id}`);

/** Writes each crew's boat and replaces its seats. */
export const saveCrews = (db, sessionId, crews) => {
    const places = crews.flatMap((crew) => occupantsOf(crew).map((occupant) => ({ ...occupant, crewId: crew.id })));
    return Promise.all([
        db.rows(sql`
            INSERT INTO crews (id, session_id, boat_id)
            SELECT id, ${sessionId}, boat_id FROM ${given(crews, { id: 'uuid', boatId: 'uuid' })}
            ON CONFLICT (id) DO UPDATE SET boat_id = excluded.boat_id`),
        db.rows(sql`DELETE FROM crew_seats WHERE crew_id = ANY(${crews.map((crew) => crew.id)})`),
        db.rows(sql`
            INSERT INTO crew_seats (crew_id, session_id, seat, member_id)
            SELECT crew_id, ${sessionId}, seat, member_id
            FROM ${given(places, { crewId: 'uuid', seat: 'int', memberId: 'uuid' })}`),
    ]);
};

export const eraseCrews = (db, ids) => db.rows(sql`DELETE FROM crews WHERE id = ANY(${ids})`);

/** Unseats each `{sessionId, memberId}`. Gives the seats emptied, each with its leaver's `position` from 1. */
export const emptySeats = (db, leavers) =>
    db.rows(sql`
        DELETE FROM crew_seats USING ${given(leavers, { sessionId: 'uuid', memberId: 'uuid' })}, crews, boats
        WHERE crew_seats.session_id = given.session_id AND crew_seats.member_id = given.member_id
            AND crews.id = crew_id AND boats.id = crews.boat_id
        RETURNING given.position, seat, boats.id AS boat_id, boats.name AS boat_name, boats.class AS boat_class`);

/** The use of a boat that each crew of these sessions needs. */
export const listCrewUses = (db, sessionIds) =>
    db.rows(sql`
        SELECT crews.id, boat_id, start, "end" FROM crews JOIN sessions ON sessions.id = session_id
        WHERE session_id = ANY(${sessionIds})`);

/** The sessions, neither over nor cancelled, that have a crew in a boat, each with that crew's `seatedIds`. */
export const listCrewedSessions = (db, boatId) =>
    db.rows(sql`
        SELECT sessions.*, ARRAY(SELECT member_id FROM crew_seats WHERE crew_id = crews.id) AS seated_ids
        FROM boat_uses JOIN crews USING (id) JOIN sessions ON sessions.id = session_id
        WHERE boat_uses.boat_id = ${boatId} AND during && tstzrange(now(), NULL)`);

export const listSeatsEverUsed = async (db, boatId) => {
    const rows = await db.rows(sql`
        SELECT DISTINCT seat FROM crews JOIN crew_seats ON crew_id = crews.id WHERE boat_id = ${boatId}`);
    return rows.map((row) => row.seat);
};
