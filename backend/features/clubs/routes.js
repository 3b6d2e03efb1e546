import { z } from 'zod';
import { clubChanges, joining, memberChanges } from '../../../rules/clubs.js';
import { anyText, id, oneOf, optionalText } from '../../../rules/fields.js';
import { may } from '../../../rules/permissions.js';
import { pagedQuery } from '../../database/paging.js';
import { changeClub } from './changeClub.js';
import { changeMember } from './changeMember.js';
import { joinClub } from './joinClub.js';
import { leaveClub } from './leaveClub.js';
import { listMembers } from './memberQueries.js';
import { memberViewFor } from './memberView.js';
import { findClub } from './queries.js';

export default [
    { method: 'post', path: '/clubs/join', access: 'account', body: joining, status: 201, handle: joinClub },
    { method: 'post', path: '/clubs/:clubId/leave', access: 'member', status: 204, handle: leaveClub },
    { method: 'get', path: '/clubs/:clubId', access: 'member', handle: ({ db, club }) => findClub(db, club.id) },
    { method: 'patch', path: '/clubs/:clubId', access: 'owner', body: clubChanges, handle: changeClub },
    {
        method: 'get',
        path: '/clubs/:clubId/members',
        access: 'member',
        query: pagedQuery(
            { search: optionalText(80), status: oneOf(['active', 'pending']).optional() },
            z.tuple([anyText(80), id]),
        ),
        handle: async ({ db, club, member, query }) => {
            const visible = may(member, 'members.manage') ? ['active', 'pending'] : ['active'];
            const statuses = visible.filter((status) => status === (query.status ?? status));
            const { items, next } = await listMembers(db, club.id, { ...query, statuses });
            return { items: items.map(memberViewFor(member, club)), next };
        },
    },
    {
        method: 'patch',
        path: '/clubs/:clubId/members/:id',
        access: 'members.manage',
        body: memberChanges,
        handle: changeMember,
    },
];
