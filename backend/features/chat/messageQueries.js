import { readNewest, readPage } from '../../database/paging.js';
import { sql } from '../../database/sql.js';
import { notBlockedBy } from './blockQueries.js';

export const findMessage = (db, id) =>
    db.row(sql`
        SELECT messages.*, club_id FROM messages JOIN channels ON channels.id = channel_id WHERE messages.id = ${id}`);

/** Needs the channel's lock. Gives nothing when the id is taken. */
export const insertMessage = (db, { id, channelId, authorId, body, overseen }) =>
    db.row(sql`
        WITH channel AS (
            UPDATE channels SET last_seq = last_seq + 1,
                last_overseen_seq = CASE WHEN ${overseen} THEN last_seq + 1 ELSE last_overseen_seq END,
                overseen_at = CASE WHEN ${overseen} THEN clock_timestamp() ELSE overseen_at END
            WHERE id = ${channelId} RETURNING id, last_seq
        )
        INSERT INTO messages (id, channel_id, seq, author_id, body, overseen)
        SELECT ${id}, channel.id, last_seq, ${authorId}, ${body}, ${overseen} FROM channel
        ON CONFLICT (id) DO NOTHING RETURNING *`);

/** A page of the messages after `fromSeq` and up to `upToSeq`: the newest first, unless `oldestFirst`. */
export const listMessages = (db, reader, { channelId, fromSeq, upToSeq, asOfficer, oldestFirst }, page) => {
    const messages = sql`
        SELECT messages.*, author.* FROM messages,
        LATERAL (SELECT name, kept_name, roles FROM members WHERE id = author_id LIMIT 1) author
        WHERE channel_id = ${channelId} AND seq > ${fromSeq} AND seq <= ${upToSeq} AND NOT removed
            AND ${asOfficer ? sql`overseen` : notBlockedBy(reader)}`;
    if (!oldestFirst) return readNewest(db, messages, page);
    return readPage(db, sql`${messages} AND seq > ${page.cursor ?? 0} ORDER BY seq`, page);
};

export const markRemoved = (db, id) => db.rows(sql`UPDATE messages SET removed = true WHERE id = ${id}`);
