import { may } from '../../../rules/permissions.js';
import { wholeList } from '../../database/paging.js';
import { notFound } from '../../support/refusal.js';
import { findMember, listMembers } from './memberQueries.js';
import { memberViewFor } from './memberView.js';

export const describeMembers = async ({ db, club, member: viewer, query }) => {
    const manages = may(viewer, 'members.manage');
    if (query.status === 'pending' && !manages) return wholeList([]);
    const { items, next } = await listMembers(db, club.id, manages ? query : { ...query, status: 'active' });
    return { items: items.map(memberViewFor(viewer, club)), next };
};

export const describeMember = async ({ db, club, member: viewer, params }) => {
    const member = await findMember(db, club.id, params.id);
    if (!member || (member.status === 'pending' && !may(viewer, 'members.manage'))) throw notFound('member');
    return memberViewFor(viewer, club)(member);
};
