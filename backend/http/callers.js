import { RateLimiterMemory } from 'rate-limiter-flexible';
import { may } from '../../rules/permissions.js';
import { findAccountsByToken } from '../features/accounts/queries.js';
import { findMembership } from '../features/clubs/memberQueries.js';
import { batched } from '../support/batched.js';
import { found, notAllowed, Refusal } from '../support/refusal.js';
import { digest } from '../support/secrets.js';

/** Says who is calling and whether they may, for routes and socket events alike. Nothing is cached. */
export const createCallers = ({ db, settings }) => {
    const findAccount = batched((lookups) => findAccountsByToken(db, lookups));
    const allowance = new RateLimiterMemory({ points: settings.requestsPerMinute, duration: 60 });

    const identify = async (token) => {
        const account = typeof token === 'string' && (await findAccount({ hash: digest(token) }));
        if (!account) throw new Refusal('signed_out', 'Sign in to carry on.');
        await allowance.consume(account.id).catch(({ msBeforeNext }) => {
            throw new Refusal('slow_down', 'That was a lot at once. Try again in a minute.', {
                retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
            });
        });
        return account;
    };

    /** `access` is 'member', 'owner' or an action. Gives `{member, club}`. */
    const admit = async (account, clubId, access) => {
        const membership = found(await findMembership(db, account.id, clubId), 'club');
        if (access !== 'member' && !may(membership.member, access)) throw notAllowed();
        return membership;
    };

    return { identify, admit };
};
