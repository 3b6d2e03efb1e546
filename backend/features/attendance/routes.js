import { answerRequest } from '../../../rules/answering.js';
import { BY_NAME, pagedQuery } from '../../database/paging.js';
import { found } from '../../support/refusal.js';
import { viewSessions } from '../sessions/viewQueries.js';
import { answerSession } from './answerSession.js';
import { listUnanswered } from './queries.js';

export default [
    {
        method: 'post',
        path: '/sessions/:id/attendance',
        access: 'account',
        body: answerRequest,
        ownsTransaction: true,
        handle: answerSession,
    },
    {
        method: 'get',
        path: '/clubs/:clubId/sessions/:id/unanswered',
        access: 'sessions.manage',
        query: pagedQuery({}, BY_NAME),
        handle: async ({ db, member, params, query }) => {
            const [session] = await viewSessions(db, member, [params.id]);
            return listUnanswered(db, found(session, 'session'), query);
        },
    },
];
