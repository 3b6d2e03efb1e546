import { sql } from '../../database/sql.js';
import { announceStale, rooms } from '../../live/announce.js';
import { digest } from '../../support/secrets.js';

export const SENDING_QUEUE = 'logbook-sending';
export const REMOVAL_QUEUE = 'logbook-removal';

export const queueSending = (db, { id, memberId, userId }, timeZone) =>
    db.enqueue(SENDING_QUEUE, [{ id, memberId, userId, timeZone }]);

export const queueRemoval = (db, { userId, logbookId }) => db.enqueue(REMOVAL_QUEUE, [{ userId, logbookId }]);

export const saveRequest = (db, { userId, state, weightClass }) =>
    db.rows(sql`
        INSERT INTO logbook_requests (user_id, state_hash, weight_class, expires_at)
        VALUES (${userId}, ${digest(state)}, ${weightClass}, now() + interval '15 minutes')
        ON CONFLICT (user_id) DO UPDATE SET
            state_hash = excluded.state_hash, weight_class = excluded.weight_class, expires_at = excluded.expires_at`);

export const spendRequest = (db, state) =>
    db.row(sql`
        DELETE FROM logbook_requests WHERE state_hash = ${digest(state)} AND expires_at > now()
        RETURNING user_id, weight_class`);

export const findLink = (db, userId) =>
    db.row(sql`SELECT username, weight_class FROM logbook_links WHERE user_id = ${userId}`);

const changeLink = async (db, statement) => {
    const link = await db.row(sql`${statement} RETURNING user_id`);
    if (link) announceStale(db, rooms.account(link.userId), ['logbook']);
    return link;
};

export const saveLink = (db, { userId, username, weightClass, sealedTokens }) =>
    changeLink(
        db,
        sql`
        INSERT INTO logbook_links (user_id, username, weight_class, sealed_tokens)
        VALUES (${userId}, ${username}, ${weightClass}, ${sealedTokens})
        ON CONFLICT (user_id) DO UPDATE SET id = excluded.id, username = excluded.username,
            weight_class = excluded.weight_class, sealed_tokens = excluded.sealed_tokens, leased_until = NULL`,
    );

export const saveWeightClass = (db, userId, weightClass) =>
    changeLink(db, sql`UPDATE logbook_links SET weight_class = ${weightClass} WHERE user_id = ${userId}`);

export const eraseLinkOf = (db, userId) => changeLink(db, sql`DELETE FROM logbook_links WHERE user_id = ${userId}`);

export const eraseLink = (db, id) => changeLink(db, sql`DELETE FROM logbook_links WHERE id = ${id}`);

/** Gives nothing while another job holds the lease. */
export const leaseLink = (db, userId) =>
    db.row(sql`
        UPDATE logbook_links SET leased_until = now() + interval '2 minutes'
        WHERE user_id = ${userId} AND (leased_until IS NULL OR leased_until < now()) RETURNING *`);

export const releaseLink = (db, id) => db.rows(sql`UPDATE logbook_links SET leased_until = NULL WHERE id = ${id}`);

export const saveSealedTokens = (db, id, sealedTokens) =>
    db.rows(sql`UPDATE logbook_links SET sealed_tokens = ${sealedTokens} WHERE id = ${id}`);
