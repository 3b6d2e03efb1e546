import { z } from 'zod';
import { ergResultChanges, newErgResult } from '../../../rules/ergResults.js';
import { day } from '../../../rules/fields.js';
import { pagedQuery, wholeList } from '../../database/paging.js';
import { describeResult, editResult, logResult, removeResult } from './logResult.js';
import { listBests, listResults } from './queries.js';
import { resultSummary, resultView } from './resultView.js';

const RESULTS = '/clubs/:clubId/erg-results';

export default [
    {
        method: 'get',
        path: RESULTS,
        access: 'member',
        query: pagedQuery({}, z.tuple([day, z.int()])),
        handle: async ({ db, member, query }) => {
            const { items, next } = await listResults(db, member.id, query);
            return { items: items.map(resultView), next };
        },
    },
    { method: 'post', path: RESULTS, access: 'member', body: newErgResult, status: 201, handle: logResult },
    { method: 'get', path: `${RESULTS}/:id`, access: 'member', handle: (call) => describeResult(call, call.params.id) },
    { method: 'patch', path: `${RESULTS}/:id`, access: 'member', body: ergResultChanges, handle: editResult },
    { method: 'delete', path: `${RESULTS}/:id`, access: 'member', status: 204, handle: removeResult },
    {
        method: 'get',
        path: '/clubs/:clubId/erg-bests',
        access: 'member',
        handle: async ({ db, member }) => wholeList((await listBests(db, member.id)).map(resultSummary)),
    },
];
