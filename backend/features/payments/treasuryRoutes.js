import { z } from 'zod';
import { anyText, id, optionalText } from '../../../rules/fields.js';
import { adjustment, newCharges } from '../../../rules/payments.js';
import { pagedQuery } from '../../database/paging.js';
import { found } from '../../support/refusal.js';
import { adjustBalance } from './adjustBalance.js';
import { chargeMembers } from './chargeMembers.js';
import { keepFee, refundCharge, undoBankPayment, voidCharge } from './correctCharge.js';
import { remindDebtors } from './remindDebtors.js';
import { findBalance, listBalances, listLateWithdrawals, listWaitingTopUps, sumTreasury } from './treasuryQueries.js';

export default [
    { method: 'get', path: '/clubs/:clubId/treasury', handle: ({ db, club }) => sumTreasury(db, club) },
    {
        method: 'get',
        path: '/clubs/:clubId/balances',
        query: pagedQuery({ search: optionalText(80) }, z.tuple([z.int(), z.int(), anyText(80), id])),
        handle: ({ db, club, query }) => listBalances(db, club, query),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/balances/:memberId',
        handle: async ({ db, club, params }) => found(await findBalance(db, club, params.memberId), 'member'),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/topups',
        query: pagedQuery(),
        handle: ({ db, club, query }) => listWaitingTopUps(db, club, query),
    },
    {
        method: 'get',
        path: '/clubs/:clubId/late-withdrawals',
        query: pagedQuery(),
        handle: ({ db, club, query }) => listLateWithdrawals(db, club, query),
    },
    { method: 'post', path: '/clubs/:clubId/charges', body: newCharges, status: 201, handle: chargeMembers },
    { method: 'post', path: '/clubs/:clubId/charges/:id/void', handle: voidCharge },
    { method: 'post', path: '/clubs/:clubId/charges/:id/refund', handle: refundCharge },
    { method: 'post', path: '/clubs/:clubId/charges/:id/undo', handle: undoBankPayment },
    { method: 'post', path: '/clubs/:clubId/charges/:id/keep', handle: keepFee },
    { method: 'post', path: '/clubs/:clubId/ledger', body: adjustment, status: 201, handle: adjustBalance },
    { method: 'post', path: '/clubs/:clubId/reminders', handle: remindDebtors },
].map((route) => ({ ...route, access: 'payments.manage' }));
