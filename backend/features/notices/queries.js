import { readNewest } from '../../database/paging.js';
import { given, sql } from '../../database/sql.js';
import { announce, rooms } from '../../live/announce.js';

const COLUMNS = sql`id, seq, member_id, kind, title, body, subject, read_at, created_at`;

const flattened = ({ subject, ...notice }) => ({ ...subject, ...notice });

/**
 * Stores notices in the caller's transaction, and delivers them after it commits.
 * Each is `{memberId, kind, title, body, subject, slot?}`.
 */
export const notify = async (db, notices) => {
    if (notices.length === 0) return;
    const stored = await db.rows(sql`
        INSERT INTO notices (member_id, kind, title, body, subject, slot)
        SELECT member_id, kind, title, body, subject, slot
        FROM ${given(notices, { memberId: 'uuid', kind: 'text', title: 'text', body: 'text', subject: 'jsonb', slot: 'text' })}
        ON CONFLICT (member_id, slot) WHERE slot IS NOT NULL DO UPDATE SET
            title = excluded.title, body = excluded.body, seq = excluded.seq, created_at = now(), read_at = NULL
        RETURNING ${COLUMNS}`);
    for (const notice of stored) announce(db, rooms.member(notice.memberId), 'notice:new', flattened(notice));
};

export const listNotices = async (db, memberId, page) => {
    const { items, next } = await readNewest(
        db,
        sql`SELECT ${COLUMNS} FROM notices WHERE member_id = ${memberId}`,
        page,
    );
    return { items: items.map(flattened), next };
};

export const countUnread = (db, memberId) =>
    db.row(sql`SELECT count(*) FROM notices WHERE member_id = ${memberId} AND read_at IS NULL`);

/** A notice that is being rewritten is about to be unread again, so it is skipped rather than waited for. */
export const markRead = (db, memberId, upToSeq) =>
    db.rows(sql`
        UPDATE notices SET read_at = now() WHERE id IN (
            SELECT id FROM notices WHERE member_id = ${memberId} AND read_at IS NULL AND seq <= ${upToSeq}
            FOR NO KEY UPDATE SKIP LOCKED
        )`);
