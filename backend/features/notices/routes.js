import { z } from 'zod';
import { whole } from '../../../rules/fields.js';
import { pushDevice, topicChoice } from '../../../rules/notices.js';
import { pagedQuery } from '../../database/paging.js';
import { findMutedTopics, saveDevice, saveTopicChoice } from './deliveryQueries.js';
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
    {
        method: 'get',
        path: '/me/notice-settings',
        access: 'account',
        handle: ({ db, account }) => findMutedTopics(db, account.id),
    },
    {
        method: 'put',
        path: '/me/notice-settings',
        access: 'account',
        body: topicChoice,
        handle: async ({ db, account, body }) => {
            await saveTopicChoice(db, account.id, body);
            return findMutedTopics(db, account.id);
        },
    },
    {
        method: 'put',
        path: '/me/push-token',
        access: 'account',
        body: pushDevice,
        status: 204,
        handle: ({ db, account, body }) => saveDevice(db, account.tokenHash, body),
    },
];
