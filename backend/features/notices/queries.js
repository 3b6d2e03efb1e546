import { readNewest } from '../../database/paging.js';
import { given, sql } from '../../database/sql.js';
import { announce, announceStale, rooms } from '../../live/announce.js';

const COLUMNS = sql`id, seq, kind, title, body, subject, read_at, created_at`;

const FIELDS = { memberId: 'uuid', kind: 'text', title: 'text', body: 'text', subject: 'jsonb', slot: 'text' };

const flattened = ({ subject, ...notice }) => ({ ...subject, ...notice });

/**
 * Stores notices in the caller's transaction, and delivers them after it commits.
 * Each is `{memberId, kind, title, body, subject?, slot?}`.
 */
export const notify = async (db, notices) => {
    if (notices.length === 0) return;
    const stored = await db.rows(sql`
        WITH wordings AS (
            SELECT gen_random_uuid() AS id, nextval('notices_seq_seq') AS seq, kind, title, body, subject, slot,
                array_agg(DISTINCT member_id) AS member_ids
            FROM ${given(notices, FIELDS)} GROUP BY kind, title, body, subject, slot ORDER BY min(position)
        ), stored AS (
            INSERT INTO notices (member_id, id, seq, kind, title, body, subject, slot)
            SELECT unnest(member_ids), id, seq, kind, title, body, coalesce(subject, '{}'), slot FROM wordings
            ON CONFLICT (slot, member_id) WHERE slot IS NOT NULL DO UPDATE SET
                title = excluded.title, body = excluded.body, seq = excluded.seq, created_at = now(), read_at = NULL
            RETURNING *
        )
        SELECT ${COLUMNS}, json_agg(member_id) AS member_ids FROM stored GROUP BY ${COLUMNS} ORDER BY seq`);

    for (const { memberIds, ...notice } of stored) {
        announce(db, memberIds.map(rooms.member), 'notice:new', flattened(notice));
    }
    await db.enqueue('notices', [{ notices: stored }]);
};

const refreshInboxes = async (db, statement) => {
    const changed = await db.rows(sql`${statement} RETURNING member_id`);
    const theirs = changed.map(({ memberId }) => rooms.member(memberId));
    announceStale(db, theirs, ['notices']);
};

/** Corrects a slot's notices where they stand, without delivering them again. */
export const rewordNotices = (db, { slot, title, body }) =>
    refreshInboxes(db, sql`UPDATE notices SET title = ${title}, body = ${body} WHERE slot = ${slot}`);

/** Takes back a slot's notices, once there is nothing left for them to open. */
export const retractNotices = (db, slot) => refreshInboxes(db, sql`DELETE FROM notices WHERE slot = ${slot}`);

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
        UPDATE notices SET read_at = now() WHERE member_id = ${memberId} AND seq = ANY(ARRAY(
            SELECT seq FROM notices WHERE member_id = ${memberId} AND read_at IS NULL AND seq <= ${upToSeq}
            FOR NO KEY UPDATE SKIP LOCKED
        ))`);
