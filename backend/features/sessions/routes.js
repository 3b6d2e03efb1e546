import { z } from 'zod';
import { instant, optionalText } from '../../../rules/fields.js';
import { cancellation, newSession, scope, sessionChanges } from '../../../rules/sessions.js';
import { BY_START, pagedQuery, wholeList } from '../../database/paging.js';
import { cancelSession } from './cancelSession.js';
import { describeSession } from './describeSession.js';
import { editSession } from './editSession.js';
import { listSquads } from './queries.js';
import { scheduleSession } from './scheduleSession.js';
import { describeReach } from './scope.js';
import { scrapSession } from './scrapSession.js';
import { listSessions, listUpcoming } from './viewQueries.js';

const SESSIONS = '/clubs/:clubId/sessions';

export default [
    {
        method: 'get',
        path: SESSIONS,
        access: 'member',
        query: pagedQuery({ from: instant.optional(), to: instant.optional(), squad: optionalText(60) }, BY_START),
        handle: ({ db, member, query }) => listSessions(db, member, query),
    },
    {
        method: 'post',
        path: SESSIONS,
        access: 'sessions.manage',
        body: newSession,
        status: 201,
        handle: scheduleSession,
    },
    { method: 'get', path: `${SESSIONS}/:id`, access: 'member', handle: describeSession },
    { method: 'patch', path: `${SESSIONS}/:id`, access: 'sessions.manage', body: sessionChanges, handle: editSession },
    {
        method: 'delete',
        path: `${SESSIONS}/:id`,
        access: 'sessions.manage',
        query: z.object({ scope }),
        status: 204,
        handle: scrapSession,
    },
    { method: 'get', path: `${SESSIONS}/:id/reach`, access: 'sessions.manage', handle: describeReach },
    {
        method: 'post',
        path: `${SESSIONS}/:id/cancel`,
        access: 'sessions.manage',
        body: cancellation,
        handle: cancelSession,
    },
    {
        method: 'get',
        path: '/clubs/:clubId/upcoming',
        access: 'member',
        handle: async ({ db, member }) => wholeList(await listUpcoming(db, member)),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/squads',
        access: 'member',
        handle: async ({ db, club }) => wholeList(await listSquads(db, club.id)),
    },
];
