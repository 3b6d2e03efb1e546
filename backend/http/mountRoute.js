import { id } from '../../rules/fields.js';
import { ACTIONS } from '../../rules/permissions.js';
import { found, parsed } from '../support/refusal.js';
import { claimOf, once } from './idempotency.js';
import { Reply, sendReply } from './reply.js';

const CLUB_ACCESS = ['member', 'owner', ...ACTIONS];

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.get('Authorization'))?.[1];

const readParams = (params) =>
    Object.fromEntries(
        Object.entries(params).map(([name, value]) => [
            name,
            /^id$|Id$/.test(name) ? found(id.safeParse(value).data, 'page') : value,
        ]),
    );

/**
 * Serves one route:
 * - `access`: 'public' or 'account'; under /clubs/:clubId, 'member', 'owner' or an action;
 * - `query`, `body`: zod schemas;
 * - `prepare(call)`: slow work such as hashing or an outside call, done before any lock is held;
 * - `handle(call)`: gives the reply, sent with `status`. Unless the route is a GET or `ownsTransaction`,
 *   `call.db` is a transaction, which also holds the idempotency record.
 */
export const mountRoute = (app, route, services, callers) => {
    const { method, path, access, status = 200 } = route;
    const inClub = path.startsWith('/clubs/:clubId');
    if (!(inClub ? CLUB_ACCESS : ['public', 'account']).includes(access)) {
        throw new Error(`${method} ${path} cannot have the access "${access}".`);
    }

    const handle = async (call) => {
        const result = await route.handle(call);
        return result instanceof Reply ? result : { status, body: result };
    };
    const handleInTransaction = (call) =>
        services.db.transaction((db) => {
            const work = () => handle({ ...call, db });
            return call.claim ? once(db, call.claim, work) : work();
        });
    const run = method === 'get' || route.ownsTransaction ? handle : handleInTransaction;

    app[method](path, async (request, response) => {
        if (access === 'public') await callers.paceVisitor(request.ip);
        const account = access === 'public' ? null : await callers.identify(bearerToken(request));
        const params = readParams(request.params);
        const membership = inClub ? await callers.admit(account, params.clubId, access) : null;
        const query = route.query && parsed(route.query, request.query);
        const body = route.body && parsed(route.body, request.body ?? {});
        const claim = claimOf(request, account, body);

        const call = { ...services, ...membership, request, account, params, query, body, claim };
        if (route.prepare) call.prepared = await route.prepare(call);
        sendReply(response, await run(call));
    });
};
