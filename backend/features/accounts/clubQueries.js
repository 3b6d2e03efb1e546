import { sql } from '../../database/sql.js';
import { digest } from '../../support/secrets.js';

/** The name of the club that a joining code or a live owner code opens. */
export const findClubByCode = (db, code) =>
    db.row(sql`
        SELECT name FROM clubs
        WHERE join_code = ${code}
            OR id = (SELECT club_id FROM owner_codes WHERE hash = ${digest(code)} AND expires_at > now())`);
