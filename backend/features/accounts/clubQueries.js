import { sql } from '../../database/sql.js';
import { digest } from '../../support/secrets.js';

/** The name of the club that a joining code or a live owner code opens. */
export const findClubByCode = (db, code) =>
    db.row(sql`
        SELECT name FROM clubs
        WHERE join_code = ${code}
            OR id = (SELECT club_id FROM owner_codes WHERE hash = ${digest(code)} AND expires_at > now())`);

/** Locks every club that an account is in, has asked to join or has left. */
export const lockClubsOf = (db, userId) =>
    db.rows(sql`
        SELECT id FROM clubs WHERE id IN (SELECT club_id FROM members WHERE user_id = ${userId})
        ORDER BY id FOR NO KEY UPDATE`);

export const forgetMembers = (db, userId) =>
    db.rows(
        sql`UPDATE members SET kept_name = name, name = 'Former member', birth_date = NULL WHERE user_id = ${userId}`,
    );
