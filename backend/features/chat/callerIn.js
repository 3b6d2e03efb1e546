import { found } from '../../support/refusal.js';
import { findMembership } from '../clubs/memberQueries.js';

/** A socket event names no club, so the caller is looked for in the club of the `record` that it is about. */
export const callerIn = async ({ db, account }, record, thing) =>
    found(record && (await findMembership(db, account.id, record.clubId)), thing).member;
