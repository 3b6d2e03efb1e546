import { z } from 'zod';
import { id } from '../../rules/fields.js';
import { given, sql } from '../database/sql.js';
import { parsed, Refusal } from '../support/refusal.js';
import { digest } from '../support/secrets.js';

const HEADER = 'Idempotency-Key';
const header = z.object({ [HEADER]: z.guid('The idempotency key must be a UUID.').pipe(id) });

/** A request's claim on its key, `{userId, key, fingerprint}`, or null when it carries none. */
export const claimOf = (request, account, body) => {
    if (request.method !== 'POST' || !account || request.get(HEADER) === undefined) return null;
    const key = parsed(header, { [HEADER]: request.get(HEADER) })[HEADER];
    return { userId: account.id, key, fingerprint: digest(JSON.stringify([request.path, body])) };
};

/** Makes each account's keyed requests take turns. It comes before every other lock. */
export const lockKeysOf = (db, userIds) =>
    db.rows(sql`
        SELECT pg_advisory_xact_lock(hashtextextended(user_id, 0)) FROM unnest(${userIds.toSorted()}::text[]) user_id`);

export const findKeys = (db, claims) =>
    db.rows(sql`
        SELECT stored.* FROM ${given(claims, { userId: 'uuid', key: 'uuid' })},
        LATERAL (SELECT * FROM idempotency_keys WHERE user_id = given.user_id AND key = given.key LIMIT 1) stored`);

/** Stores each claim with its `status` and `body`. A bare `{userId, key}` marks an unseen key as spent. */
export const storeKeys = (db, records) =>
    db.rows(sql`
        INSERT INTO idempotency_keys (user_id, key, fingerprint, status, body)
        SELECT user_id, key, fingerprint, status, body
        FROM ${given(records, { userId: 'uuid', key: 'uuid', fingerprint: 'text', status: 'int', body: 'json' })}
        ON CONFLICT DO NOTHING`);

/** The `{status, body}` for a request whose key is already stored. */
export const replayOf = (stored, claim) =>
    stored.fingerprint === claim.fingerprint
        ? stored
        : new Refusal('key_reused', "This request's key was already used for something else.");

/** Gives the first outcome under a claim. A club rule's refusal is an outcome too, stored once its work is undone. */
export const once = async (db, claim, work) => {
    const [, [stored]] = await Promise.all([lockKeysOf(db, [claim.userId]), findKeys(db, [claim])]);
    if (stored) return replayOf(stored, claim);

    const { status, body } = await db.attempt(work).catch((error) => {
        if (error instanceof Refusal && error.status === 409) return error;
        throw error;
    });
    await storeKeys(db, [{ ...claim, status, body }]);
    return { status, body };
};
