import { COX } from '../../../rules/crews.js';
import { given, sql } from '../../database/sql.js';

export const listCrews = async (db, sessionId) => {
    const crews = await db.rows(sql`
        SELECT crews.id, session_id, boat_id, boats.name AS boat_name, boats.class AS boat_class,
            boats.status AS boat_status,
            (
                SELECT coalesce(json_agg(
                    json_build_object('seat', seat, 'memberId', member_id, 'name', members.name) ORDER BY seat), '[]')
                FROM crew_seats JOIN members ON members.id = member_id WHERE crew_id = crews.id
            ) AS occupants
        FROM crews JOIN boats ON boats.id = boat_id WHERE session_id = ${sessionId} ORDER BY crews.created_at`);

    return crews.map(({ occupants, ...crew }) => {
        const cox = occupants.find((occupant) => occupant.seat === COX);
        const seats = occupants.filter((occupant) => occupant !== cox);
        return { ...crew, seats, coxId: cox?.memberId ?? null, coxName: cox?.name ?? null };
    });
};

export const insertCrew = (db, { sessionId, boatId }) =>
    db.row(sql`INSERT INTO crews (session_id, boat_id) VALUES (${sessionId}, ${boatId}) RETURNING *`);

export const fillSeats = (db, crew, occupants) =>
    db.rows(sql`
        INSERT INTO crew_seats (crew_id, session_id, seat, member_id)
        SELECT ${crew.id}, ${crew.sessionId}, seat, member_id FROM ${given(occupants, { seat: 'int', memberId: 'uuid' })}`);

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
