import { NO_ANSWER } from '../../../rules/answering.js';
import { findKeys, lockKeysOf } from '../../http/idempotency.js';
import { lockAnsweringMembers, membersBehind } from '../clubs/memberQueries.js';
import { lockSessions } from '../sessions/queries.js';
import { findStandings, tallyAnswers } from './queries.js';

const indexBy = (rows, keyOf) => new Map(rows.map((row) => [keyOf(row), row]));

/**
 * Locks and reads, in one round trip, all that a batch of `{userId, sessionId, request, claim}` is decided on.
 * The reads are statements of their own: one that also took a lock would see the world from before it waited.
 */
export const readFacts = async (db, asks) => {
    const sessionIds = [...new Set(asks.map((ask) => ask.sessionId))];
    const [, sessions, members, keys, tallies, standings] = await Promise.all([
        lockKeysOf(
            db,
            asks.map((ask) => ask.userId),
        ),
        lockSessions(db, sessionIds),
        lockAnsweringMembers(db, asks),
        findKeys(
            db,
            asks.flatMap((ask) => ask.claim ?? []),
        ),
        tallyAnswers(db, sessionIds),
        findStandings(db, membersBehind(asks)),
    ]);

    const tallyOf = indexBy(tallies, (tally) => tally.sessionId);
    for (const session of sessions) {
        session.signedUpCount = tallyOf.get(session.id)?.signedUpCount ?? 0;
        session.unavailableCount = tallyOf.get(session.id)?.unavailableCount ?? 0;
    }
    const sessionOf = indexBy(sessions, (session) => session.id);
    const memberOf = indexBy(members, (member) => member.userId + member.clubId);
    const keyOf = indexBy(keys, (key) => key.userId);
    const standingOf = indexBy(standings, (standing) => standing.memberId);

    return asks.map(({ userId, sessionId, request, claim }) => {
        const session = sessionOf.get(sessionId);
        const member = session && memberOf.get(userId + session.clubId);
        const standing = member && standingOf.get(member.id);
        return {
            request,
            claim,
            session,
            member,
            storedKey: keyOf.get(userId),
            answer: standing?.answer ?? NO_ANSWER,
            charge: standing?.charge ?? null,
        };
    });
};
