import { z } from 'zod';
import { whole } from '../../../rules/fields.js';
import { pagedQuery } from '../../database/paging.js';
import { countUnread, listNotices, markRead } from './queries.js';

const NOTICES = '/clubs/:clubId/notices';

export default [
    {
        method: 'get',
        path: NOTICES,
        access: 'member',
        query: pagedQuery(),
        handle: ({ db, member, query }) => listNotices(db, member.id, query),
    },
    {
        method: 'get',
        path: `${NOTICES}/unread`,
        access: 'member',
        handle: ({ db, member }) => countUnread(db, member.id),
    },
    {
        method: 'post',
        path: `${NOTICES}/read`,
        access: 'member',
        body: z.object({ upToSeq: whole(0, Number.MAX_SAFE_INTEGER) }),
        handle: async ({ db, member, body }) => {
            await markRead(db, member.id, body.upToSeq);
            return countUnread(db, member.id);
        },
    },
];
