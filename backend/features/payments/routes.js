import { id } from '../../../rules/fields.js';
import { adjustment, payment, topUp } from '../../../rules/payments.js';
import { may } from '../../../rules/permissions.js';
import { pagedQuery } from '../../database/paging.js';
import { found, notAllowed } from '../../support/refusal.js';
import { findMember } from '../clubs/memberQueries.js';
import { listEntries } from './ledgerQueries.js';
import { adjustBalance, payCharge, requestTopUp } from './moveMoney.js';
import { listCharges } from './queries.js';

const ofOneMember = pagedQuery({ memberId: id.optional() });

const whoseMoney = async ({ db, club, member, query: { memberId = member.id } }) => {
    if (memberId === member.id) return memberId;
    if (!may(member, 'payments.manage')) throw notAllowed();
    return found(await findMember(db, club.id, memberId), 'member').id;
};

export default [
    {
        method: 'get',
        path: '/clubs/:clubId/charges',
        access: 'member',
        query: ofOneMember,
        handle: async (call) => listCharges(call.db, call.club, await whoseMoney(call), call.query),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/ledger',
        access: 'member',
        query: ofOneMember,
        handle: async (call) => listEntries(call.db, await whoseMoney(call), call.query),
    },
    {
        method: 'post',
        path: '/clubs/:clubId/ledger',
        access: 'payments.manage',
        body: adjustment,
        status: 201,
        handle: adjustBalance,
    },
    { method: 'post', path: '/clubs/:clubId/topups', access: 'member', body: topUp, status: 201, handle: requestTopUp },
    { method: 'post', path: '/clubs/:clubId/charges/:id/pay', access: 'member', body: payment, handle: payCharge },
];
