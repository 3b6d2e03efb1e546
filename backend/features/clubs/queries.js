import { assignments, sql } from '../../database/sql.js';
import { digest, randomCode } from '../../support/secrets.js';

const EDITABLE = [
    'name',
    'plan',
    'timeZone',
    'bankName',
    'sortCode',
    'accountNo',
    'bookingEnabled',
    'perOutingBilling',
    'gaugeStationId',
    'lat',
    'lon',
];

const CLUBS = sql`
    SELECT clubs.*, (SELECT count(*) FROM members WHERE club_id = clubs.id AND status = 'active') AS member_count
    FROM clubs`;

export const insertClub = (db, { name, timeZone, plan }) =>
    db.row(sql`
        INSERT INTO clubs (name, time_zone, plan, join_code) VALUES (${name}, ${timeZone}, ${plan}, ${randomCode(8)})
        RETURNING id`);

export const findClub = (db, id) => db.row(sql`${CLUBS} WHERE id = ${id}`);

export const listClubs = (db) =>
    db.rows(sql`SELECT id, name, plan, time_zone, member_count FROM (${CLUBS}) club ORDER BY name`);

export const lockClub = (db, id) => db.row(sql`SELECT * FROM clubs WHERE id = ${id} FOR NO KEY UPDATE`);

export const saveClub = (db, club) =>
    db.rows(sql`UPDATE clubs SET ${assignments(club, EDITABLE)} WHERE id = ${club.id}`);

export const renewJoinCode = (db, id) => db.rows(sql`UPDATE clubs SET join_code = ${randomCode(8)} WHERE id = ${id}`);

/** The club that a joining code or a live owner code opens. */
const openedBy = (code) => sql`
    SELECT * FROM clubs
    WHERE join_code = ${code} OR id = (SELECT club_id FROM owner_codes WHERE hash = ${digest(code)} AND expires_at > now())`;

export const findClubByCode = (db, code) => db.row(openedBy(code));

export const lockClubByCode = (db, code) => db.row(sql`${openedBy(code)} FOR NO KEY UPDATE`);

/** Locks every club that an account is in, has asked to join or has left. */
export const lockClubsOf = (db, userId) =>
    db.rows(sql`
        SELECT id FROM clubs WHERE id IN (SELECT club_id FROM members WHERE user_id = ${userId})
        ORDER BY id FOR NO KEY UPDATE`);

export const issueOwnerCode = async (db, clubId) => {
    const code = randomCode(12);
    await db.rows(sql`
        INSERT INTO owner_codes (club_id, hash, expires_at) VALUES (${clubId}, ${digest(code)}, now() + interval '7 days')
        ON CONFLICT (club_id) DO UPDATE SET hash = excluded.hash, expires_at = excluded.expires_at`);
    return code;
};

export const spendOwnerCode = (db, code) =>
    db.row(sql`DELETE FROM owner_codes WHERE hash = ${digest(code)} RETURNING club_id`);
