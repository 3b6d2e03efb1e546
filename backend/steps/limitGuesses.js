import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { counted } from '../../rules/words.js';
import { findClubByCode } from '../features/clubs/queries.js';
import { Refusal } from '../support/refusal.js';
import { digest } from '../support/secrets.js';

const WINDOW_SECONDS = 15 * 60;

// Narrowest first, so that one guesser is stopped before they use up the allowance of everyone on their Wi-Fi.
const allowancesFor = ({ ip }, { secret, target }) =>
    [
        { scope: { target, ip }, limit: 10 },
        { scope: { target }, limit: 50 },
        { scope: { ip }, limit: 300 },
    ].map(({ scope, limit }) => ({ key: digest(JSON.stringify([secret, scope])), limit }));

const countersByDatabase = new WeakMap();

const countersIn = (db) => {
    if (!countersByDatabase.has(db)) {
        const store = { storeClient: db, storeType: 'pool', tableName: 'rate_limits', tableCreated: true };
        countersByDatabase.set(db, new RateLimiterPostgres({ ...store, points: 0, duration: WINDOW_SECONDS }));
    }
    return countersByDatabase.get(db);
};

const slowDown = ({ msBeforeNext }) => {
    const wait = counted(Math.max(1, Math.ceil(msBeforeNext / 60_000)), 'minute');
    return new Refusal('slow_down', `That was too many tries. Try again in ${wait}.`, {
        retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
    });
};

const spend = async (db, allowances) => {
    for (const { key, limit } of allowances) {
        const count = await countersIn(db).penalty(key);
        if (count.consumedPoints > limit) throw slowDown(count);
    }
};

const requireUnspent = async (db, allowances) => {
    for (const { key, limit } of allowances) {
        const count = await countersIn(db).get(key);
        if (count?.consumedPoints >= limit) throw slowDown(count);
    }
};

/**
 * Gives the result of `check`, a guess at one `target`'s `secret`. Only wrong guesses count, so any number of people
 * get in from one address. It belongs in a route's `prepare`, where a refusal cannot roll the count back.
 */
export const limitGuesses = async ({ db, request }, guess, check) => {
    const allowances = allowancesFor(request, guess);
    await requireUnspent(db, allowances);
    const result = await check();
    // Guesses sent together all pass the first look, so even a right one has to pass a second.
    await (result ? requireUnspent : spend)(db, allowances);
    return result;
};

/** Counts a request whatever comes of it, such as asking for a mail to be sent. */
export const limitRequests = ({ db, request }, subject) => spend(db, allowancesFor(request, subject));

/** Lets a target's rightful holder start afresh. What the caller's address has spent on others still counts. */
export const forgiveGuesses = async ({ db, request }, guess) => {
    for (const { key } of allowancesFor(request, guess).slice(0, -1)) await countersIn(db).delete(key);
};

export const limitJoinGuesses = (call) =>
    limitGuesses(call, { secret: 'joining code', target: call.account.id }, () =>
        findClubByCode(call.db, call.body.code),
    );
