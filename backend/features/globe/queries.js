import { readPage } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';

/** Gives nothing when the club already has an active challenge. */
export const insertChallenge = (db, clubId, route) =>
    db.row(sql`
        INSERT INTO challenges (club_id, route_id, total_m) VALUES (${clubId}, ${route.id}, ${route.totalM})
        ON CONFLICT DO NOTHING RETURNING *`);

export const findLatestChallenge = (db, clubId) =>
    db.row(sql`SELECT * FROM challenges WHERE club_id = ${clubId} ORDER BY seq DESC LIMIT 1`);

/** A challenge's lock guards its totals. It comes after the member's. */
export const lockActiveChallenge = (db, clubId) =>
    db.row(sql`SELECT * FROM challenges WHERE club_id = ${clubId} AND status = 'active' FOR NO KEY UPDATE`);

export const saveRoute = (db, id, route) =>
    db.rows(sql`UPDATE challenges SET route_id = ${route.id}, total_m = ${route.totalM} WHERE id = ${id}`);

export const addMetres = async (db, challengeId, memberId, distanceM) => {
    const [challenge] = await Promise.all([
        db.row(sql`UPDATE challenges SET done_m = done_m + ${distanceM} WHERE id = ${challengeId} RETURNING *`),
        db.rows(sql`
            INSERT INTO challenge_metres AS rowed (challenge_id, member_id, distance_m)
            VALUES (${challengeId}, ${memberId}, ${distanceM})
            ON CONFLICT (challenge_id, member_id) DO UPDATE SET distance_m = rowed.distance_m + excluded.distance_m`),
    ]);
    return challenge;
};

export const markComplete = (db, id) =>
    db.rows(sql`UPDATE challenges SET status = 'complete', completed_at = now() WHERE id = ${id}`);

const rowersIn = (challengeId) => sql`challenge_metres WHERE challenge_id = ${challengeId} AND distance_m > 0`;

// Equal metres share a rank.
const standingsIn = (challengeId) => sql`
    SELECT *, (SELECT name FROM members WHERE id = member_id)
    FROM (SELECT member_id, distance_m, rank() OVER (ORDER BY distance_m DESC) FROM ${rowersIn(challengeId)}) rower`;

export const listStandings = (db, challengeId, { cursor, limit }) =>
    readPage(
        db,
        sql`${standingsIn(challengeId)}
            ${when(cursor, sql`WHERE (distance_m, member_id) < (${cursor?.[0]}, ${cursor?.[1]})`)}
            ORDER BY distance_m DESC, member_id DESC`,
        { limit },
        (standing) => [standing.distanceM, standing.memberId],
    );

export const findStanding = (db, challengeId, memberId) =>
    db.row(sql`${standingsIn(challengeId)} WHERE member_id = ${memberId} LIMIT 1`);

export const countRowers = async (db, challengeId) =>
    (await db.row(sql`SELECT count(*) FROM ${rowersIn(challengeId)}`)).count;
