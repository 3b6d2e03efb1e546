import { id, oneOf } from '../../../rules/fields.js';
import { chosenCharges, payment, topUp } from '../../../rules/payments.js';
import { may } from '../../../rules/permissions.js';
import { pagedQuery, wholeList } from '../../database/paging.js';
import { found, notAllowed } from '../../support/refusal.js';
import { findMember } from '../clubs/memberQueries.js';
import { listEntries } from './ledgerQueries.js';
import { payCharges } from './payCharges.js';
import { listCharges } from './queries.js';
import { cancelTopUp, requestTopUp } from './topUps.js';

const whoseMoney = async ({ db, club, member, query: { memberId = member.id } }) => {
    if (memberId === member.id) return memberId;
    if (!may(member, 'payments.manage')) throw notAllowed();
    return found(await findMember(db, club.id, memberId), 'member').id;
};

export default [
    {
        method: 'get',
        path: '/clubs/:clubId/charges',
        query: pagedQuery({ memberId: id.optional(), only: oneOf(['unpaid', 'settled']).optional() }),
        handle: async (call) => listCharges(call.db, call.club, await whoseMoney(call), call.query),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/ledger',
        query: pagedQuery({ memberId: id.optional() }),
        handle: async (call) => listEntries(call.db, await whoseMoney(call), call.query),
    },
    { method: 'post', path: '/clubs/:clubId/topups', body: topUp, status: 201, handle: requestTopUp },
    { method: 'post', path: '/clubs/:clubId/topups/:id/cancel', handle: cancelTopUp },
    {
        method: 'post',
        path: '/clubs/:clubId/charges/:id/pay',
        body: payment,
        handle: async (call) => (await payCharges(call, [call.params.id]))[0],
    },
    {
        method: 'post',
        path: '/clubs/:clubId/payments',
        body: payment.extend(chosenCharges.shape),
        handle: async (call) => wholeList(await payCharges(call, call.body.chargeIds)),
    },
].map((route) => ({ ...route, access: 'member' }));
