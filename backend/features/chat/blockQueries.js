import { sql } from '../../database/sql.js';

/** A condition on a message. */
export const notBlockedBy = (reader) =>
    sql`author_id <> ALL(ARRAY(SELECT blocked_id FROM blocks WHERE member_id = ${reader.id}))`;

export const listBlocked = (db, memberId) =>
    db.rows(sql`
        SELECT id, name FROM blocks JOIN members ON members.id = blocked_id
        WHERE member_id = ${memberId} ORDER BY lower(name), id`);

export const listBlocksInvolving = (db, memberId) =>
    db.rows(sql`SELECT * FROM blocks WHERE member_id = ${memberId} OR blocked_id = ${memberId}`);

export const findClubOfMember = (db, memberId) => db.row(sql`SELECT club_id FROM members WHERE id = ${memberId}`);

export const insertBlock = (db, memberId, blockedId) =>
    db.rows(sql`INSERT INTO blocks (member_id, blocked_id) VALUES (${memberId}, ${blockedId}) ON CONFLICT DO NOTHING`);

export const deleteBlock = (db, memberId, blockedId) =>
    db.rows(sql`DELETE FROM blocks WHERE member_id = ${memberId} AND blocked_id = ${blockedId}`);
