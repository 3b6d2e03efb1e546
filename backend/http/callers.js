import { RateLimiterMemory } from 'rate-limiter-flexible';
import { may } from '../../rules/permissions.js';
import { findAccountsByToken } from '../features/accounts/queries.js';
import { findMembership } from '../features/clubs/memberQueries.js';
import { batched } from '../support/batched.js';
import { found, notAllowed, Refusal, signedOut } from '../support/refusal.js';
import { digest } from '../support/secrets.js';

// For each address, which may be a whole club's Wi-Fi.
const VISITS_A_MINUTE = 3000;

const pacer = (points) => {
    const allowance = new RateLimiterMemory({ points, duration: 60 });
    return (caller) =>
        allowance.consume(caller).catch(({ msBeforeNext }) => {
            throw new Refusal('slow_down', 'That was a lot at once. Try again in a minute.', {
                retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
            });
        });
};

/** Says who is calling and whether they may, for routes and socket events alike. Nothing is cached. */
export const createCallers = ({ db, settings }) => {
    const findAccount = batched((lookups) => findAccountsByToken(db, lookups));
    const paceAccount = pacer(settings.requestsPerMinute);
    const paceVisitor = pacer(Math.max(settings.requestsPerMinute, VISITS_A_MINUTE));

    const identify = async (token) => {
        const account = typeof token === 'string' && (await findAccount({ hash: digest(token) }));
        if (!account) throw signedOut();
        await paceAccount(account.id);
        return account;
    };

    /** `access` is 'member', 'owner' or an action. Gives `{member, club}`. */
    const admit = async (account, clubId, access) => {
        const membership = found(await findMembership(db, account.id, clubId), 'club');
        if (access !== 'member' && !may(membership.member, access)) throw notAllowed();
        return membership;
    };

    return { paceVisitor, identify, admit };
};
