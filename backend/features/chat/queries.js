import { isOfficer } from '../../../rules/chat.js';
import { pageLimit, readPage } from '../../database/paging.js';
import { assignments, sql, when } from '../../database/sql.js';
import { notBlockedBy } from './blockQueries.js';
import { isJuniorIn, PARTICIPANTS } from './participantQueries.js';

// The badge stops at 99, so counting stops too, however long the thread.
const UNREAD_WINDOW = 200;

// OFFSET 0 stops the planner from working this out for every channel at once.
const hasJunior = ({ timeZone }) =>
    sql`EXISTS (SELECT FROM ${PARTICIPANTS} WHERE channel_id = channels.id AND ${isJuniorIn(timeZone)} OFFSET 0)`;

const latestMessage = (reader) => sql`
    SELECT id, author_id, left(body, 200) AS body, created_at FROM messages
    WHERE channel_id = channels.id AND seq > coalesce(place.from_seq, 0) AND seq <= access.up_to_seq AND NOT removed
        AND CASE WHEN access.oversight THEN overseen ELSE ${notBlockedBy(reader)} END
    ORDER BY seq DESC LIMIT 1`;

const unreadCount = (reader) => sql`
    SELECT count(*) FROM messages
    WHERE NOT access.oversight AND channel_id = channels.id
        AND seq > greatest(
            place.from_seq,
            channels.last_seq - ${UNREAD_WINDOW},
            (SELECT read_seq FROM channel_reads WHERE channel_id = channels.id AND member_id = ${reader.id})
        )
        AND created_at >= place.joined_at AND author_id <> ${reader.id} AND NOT removed AND ${notBlockedBy(reader)}`;

/** The conversations that `reader` is in, and those that they may read as an officer. It ends in a WHERE clause. */
const readableBy = (reader) => sql`
    SELECT channels.id, channels.club_id, channels.kind, channels.name, channels.is_general, channels.last_overseen_seq,
        place.from_seq, access.*, ${hasJunior(reader)} AS has_junior, (${unreadCount(reader)}) AS unread_count,
        (SELECT count(*) FROM ${PARTICIPANTS} WHERE channel_id = channels.id) AS member_count,
        CASE WHEN access.oversight THEN overseen_at ELSE coalesce(latest.created_at, channels.created_at) END AS active_at,
        (
            SELECT json_build_object('id', latest.id, 'body', latest.body, 'authorId', id, 'name', name, 'keptName', kept_name)
            FROM members WHERE id = latest.author_id
        ) AS latest,
        (
            SELECT json_agg(json_build_object('id', id, 'name', name, 'keptName', kept_name, 'status', status) ORDER BY name)
            FROM channel_members JOIN members ON members.id = member_id
            WHERE channels.kind = 'dm' AND channel_id = channels.id
        ) AS couple
    FROM channels
    LEFT JOIN LATERAL (
        SELECT from_seq, joined_at FROM ${PARTICIPANTS} WHERE channel_id = channels.id AND id = ${reader.id} LIMIT 1
    ) place ON true
    CROSS JOIN LATERAL (
        SELECT place.from_seq IS NULL AS oversight,
            CASE WHEN place.from_seq IS NULL THEN last_overseen_seq ELSE last_seq END AS up_to_seq
    ) access
    LEFT JOIN LATERAL (${latestMessage(reader)}) latest ON true
    WHERE channels.club_id = ${reader.clubId}
        AND (NOT access.oversight ${when(isOfficer(reader), sql`OR last_overseen_seq > 0 OR ${hasJunior(reader)}`)})`;

const oneReadableBy = (reader, id) => sql`${readableBy(reader)} AND channels.id = ${id}`;

export const findReadableChannel = (db, reader, id) => db.row(oneReadableBy(reader, id));

/** Only how much of a conversation the reader may read, which spares the database its counting. */
export const findAccess = (db, reader, id) =>
    db.row(sql`
        SELECT id, club_id, is_general, oversight, from_seq, up_to_seq, last_overseen_seq
        FROM (${oneReadableBy(reader, id)}) channel`);

/** The most recently active first. `view` narrows it to the reader's 'own' conversations or to their 'oversight'. */
export const listReadableChannels = (db, reader, { view, cursor, limit }) => {
    const before = (position) => when(cursor, sql`AND ${position} < (${cursor?.[0]}, ${cursor?.[1]})`);
    const own = sql`
        ${readableBy(reader)}
        AND channels.id = ANY(ARRAY(SELECT channel_id FROM ${PARTICIPANTS} WHERE id = ${reader.id}))`;
    const oversight = sql`
        ${readableBy(reader)} AND access.oversight ${before(sql`(overseen_at, channels.id)`)}
        ORDER BY overseen_at DESC, channels.id DESC ${pageLimit(limit)}`;
    const both = isOfficer(reader) ? sql`(${own}) UNION ALL (${oversight})` : own;

    return readPage(
        db,
        sql`SELECT * FROM (${{ own, oversight }[view] ?? both}) channel WHERE true ${before(sql`(active_at, id)`)}
            ORDER BY active_at DESC, id DESC`,
        { limit },
        (channel) => [channel.activeAt, channel.id],
    );
};

export const findClubOfChannel = (db, id) => db.row(sql`SELECT club_id FROM channels WHERE id = ${id}`);

export const ensureGeneral = (db, clubId) =>
    db.rows(sql`
        INSERT INTO channels (club_id, kind, name, is_general)
        SELECT ${clubId}, 'channel', 'General', true
        WHERE NOT EXISTS (SELECT FROM channels WHERE club_id = ${clubId} AND is_general)
        ON CONFLICT DO NOTHING`);

/** Gives nothing when the `pair` already have their DM. */
export const insertChannel = (db, { clubId, kind, name = null, pair = null }) =>
    db.row(sql`
        INSERT INTO channels (club_id, kind, name, pair) VALUES (${clubId}, ${kind}, ${name}, ${pair})
        ON CONFLICT (pair) DO NOTHING RETURNING *`);

/** A channel's lock guards its members and the order of its messages. No other lock is taken after it. */
export const lockChannel = (db, id) => db.row(sql`SELECT * FROM channels WHERE id = ${id} FOR NO KEY UPDATE`);

export const lockChannelOfPair = (db, pair) =>
    db.row(sql`SELECT * FROM channels WHERE pair = ${pair} FOR NO KEY UPDATE`);

export const saveChannel = (db, channel) =>
    db.rows(sql`UPDATE channels SET ${assignments(channel, ['name', 'flaggedPair'])} WHERE id = ${channel.id}`);
