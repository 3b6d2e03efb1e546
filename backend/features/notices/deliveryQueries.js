import { given, sql } from '../../database/sql.js';

const hears = (topic) =>
    sql`NOT EXISTS (SELECT FROM muted_topics WHERE user_id = members.user_id AND topic = ${topic})`;

/** The address and club of each `{memberId, topic}` who can be mailed about it, with their `position` in the list. */
export const listAddressees = (db, recipients) =>
    db.rows(sql`
        SELECT given.position, users.email, clubs.id AS club_id, clubs.name AS club_name
        FROM ${given(recipients, { memberId: 'uuid', topic: 'text' })}
        JOIN members ON members.id = given.member_id
        JOIN users ON users.id = members.user_id
        JOIN clubs ON clubs.id = members.club_id
        WHERE users.email IS NOT NULL AND ${hears(sql`given.topic`)}`);

export const listDevices = (db, memberIds, topic) =>
    db.rows(sql`
        SELECT push_devices.push_token, push_devices.platform, members.club_id
        FROM members
        JOIN tokens ON tokens.user_id = members.user_id AND tokens.last_used_at > now() - interval '90 days'
        JOIN push_devices ON push_devices.token_hash = tokens.hash
        WHERE members.id = ANY(${memberIds}) AND members.status = 'active' AND ${hears(topic)}`);

/** A sign-in has one phone, and a phone one sign-in. */
export const saveDevice = (db, tokenHash, { pushToken, platform }) =>
    db.rows(sql`
        WITH replaced AS (DELETE FROM push_devices WHERE token_hash = ${tokenHash} AND push_token <> ${pushToken})
        INSERT INTO push_devices (push_token, token_hash, platform)
        SELECT ${pushToken}, hash, ${platform} FROM tokens WHERE hash = ${tokenHash} FOR KEY SHARE
        ON CONFLICT (push_token) DO UPDATE SET token_hash = excluded.token_hash, platform = excluded.platform`);

export const forgetDevices = (db, pushTokens) =>
    db.rows(sql`DELETE FROM push_devices WHERE push_token = ANY(${pushTokens})`);

export const findMutedTopics = (db, userId) =>
    db.row(sql`SELECT ARRAY(SELECT topic FROM muted_topics WHERE user_id = ${userId} ORDER BY topic) AS muted_topics`);

export const saveTopicChoice = (db, userId, { topic, muted }) =>
    db.rows(
        muted
            ? sql`INSERT INTO muted_topics (user_id, topic) VALUES (${userId}, ${topic}) ON CONFLICT DO NOTHING`
            : sql`DELETE FROM muted_topics WHERE user_id = ${userId} AND topic = ${topic}`,
    );
