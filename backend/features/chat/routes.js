import { z } from 'zod';
import { channelChanges, newChannel, reportOutcome, reportStatus } from '../../../rules/chat.js';
import { id, instant, oneOf, whole } from '../../../rules/fields.js';
import { BY_NAME, pagedQuery, wholeList } from '../../database/paging.js';
import { changeChannel, leaveChannel, openChannel } from './arrangeChannel.js';
import { listBlocked } from './blockQueries.js';
import { describeChannel, listChannelMembers, listChannels, markThreadRead, readThread } from './readChannels.js';
import { reviewReport } from './reportMessage.js';
import { listReports } from './reportQueries.js';

const CHANNELS = '/clubs/:clubId/channels';
const REPORTS = '/clubs/:clubId/reports';

const view = oneOf(['own', 'oversight']).optional();

export default [
    {
        method: 'get',
        path: CHANNELS,
        access: 'member',
        query: pagedQuery({ view }, z.tuple([instant, id])),
        handle: listChannels,
    },
    { method: 'post', path: CHANNELS, access: 'member', body: newChannel, handle: openChannel },
    {
        method: 'get',
        path: `${CHANNELS}/:id`,
        access: 'member',
        handle: ({ db, member, params }) => describeChannel(db, member, params.id),
    },
    {
        method: 'patch',
        path: `${CHANNELS}/:id`,
        access: 'channels.manage',
        body: channelChanges,
        handle: changeChannel,
    },
    { method: 'post', path: `${CHANNELS}/:id/leave`, access: 'member', handle: leaveChannel },
    {
        method: 'get',
        path: `${CHANNELS}/:id/members`,
        access: 'member',
        query: pagedQuery({}, BY_NAME),
        handle: listChannelMembers,
    },
    {
        method: 'get',
        path: `${CHANNELS}/:id/messages`,
        access: 'member',
        query: pagedQuery({ view, after: id.optional() }),
        handle: readThread,
    },
    {
        method: 'post',
        path: `${CHANNELS}/:id/read`,
        access: 'member',
        body: z.object({ upToSeq: whole(0, Number.MAX_SAFE_INTEGER) }),
        handle: markThreadRead,
    },
    {
        method: 'get',
        path: '/clubs/:clubId/blocks',
        access: 'member',
        handle: async ({ db, member }) => wholeList(await listBlocked(db, member.id)),
    },
    {
        method: 'get',
        path: REPORTS,
        access: 'safeguarding.review',
        query: pagedQuery({ status: reportStatus.optional() }),
        handle: ({ db, member, query }) => listReports(db, member, query),
    },
    {
        method: 'patch',
        path: `${REPORTS}/:id`,
        access: 'safeguarding.review',
        body: reportOutcome,
        handle: reviewReport,
    },
];
