import { clubTime } from '../../../rules/clubTime.js';
import { readByName } from '../../database/paging.js';
import { sql } from '../../database/sql.js';

/**
 * A subquery of who is in each conversation now. It follows the members table, so approving or removing someone
 * takes effect at once. A member who rejoins the club gets their DMs back, but no channel that they were chosen for.
 */
export const PARTICIPANTS = sql`(
    SELECT channels.id AS channel_id, 0::bigint AS from_seq, members.*
    FROM channels JOIN members ON members.club_id = channels.club_id
    WHERE is_general AND status = 'active'
    UNION ALL
    SELECT channel_id, from_seq, members.*
    FROM channel_members JOIN members ON members.id = member_id JOIN channels ON channels.id = channel_id
    WHERE status = 'active' AND (kind = 'dm' OR added_at >= joined_at)
) participant`;

export const isJuniorIn = (timeZone) => sql`(birth_date > ${clubTime(timeZone).day()}::date - interval '18 years')`;

export const listParticipants = (db, channelId, timeZone) =>
    db.rows(sql`
        SELECT id, name, ${isJuniorIn(timeZone)} AS is_junior FROM ${PARTICIPANTS} WHERE channel_id = ${channelId}`);

/** General is read straight from the members' own index. */
export const pageParticipants = (db, { id, clubId, isGeneral }, timeZone, page) => {
    const people = isGeneral
        ? sql`members WHERE club_id = ${clubId} AND status = 'active'`
        : sql`${PARTICIPANTS} WHERE channel_id = ${id}`;
    return readByName(db, sql`SELECT id, name, roles, ${isJuniorIn(timeZone)} AS is_junior FROM ${people}`, page);
};

export const countActive = (db, clubId, ids) =>
    db.row(sql`SELECT count(*) FROM members WHERE club_id = ${clubId} AND status = 'active' AND id = ANY(${ids})`);

/** Needs the channel's lock. Those already in it keep their place. */
export const addParticipants = (db, channel, memberIds) =>
    db.rows(sql`
        INSERT INTO channel_members (channel_id, member_id, from_seq)
        SELECT ${channel.id}, id, ${channel.lastSeq} FROM (
            SELECT unnest(${memberIds}::uuid[]) AS id EXCEPT SELECT id FROM ${PARTICIPANTS} WHERE channel_id = ${channel.id}
        ) newcomer
        ON CONFLICT (channel_id, member_id) DO UPDATE SET from_seq = excluded.from_seq, added_at = now()`);

export const dropParticipants = (db, channelId, memberIds) =>
    db.rows(sql`
        DELETE FROM channel_members WHERE channel_id = ${channelId} AND member_id = ANY(${memberIds})
        RETURNING member_id AS id`);

export const saveReadSeq = (db, channelId, memberId, seq) =>
    db.rows(sql`
        INSERT INTO channel_reads (channel_id, member_id, read_seq) VALUES (${channelId}, ${memberId}, ${seq})
        ON CONFLICT (channel_id, member_id) DO UPDATE SET read_seq = greatest(channel_reads.read_seq, excluded.read_seq)`);
