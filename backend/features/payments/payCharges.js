import { isTopUp, purposeOf, totalPence } from '../../../rules/charges.js';
import { pounds } from '../../../rules/money.js';
import { may } from '../../../rules/permissions.js';
import { invalid, notAllowed } from '../../support/refusal.js';
import { lockCharges, requireFunds, requirePossible } from './guards.js';
import { postEntries } from './ledgerQueries.js';
import { debitFor, findCharges, saveChargeStates } from './queries.js';
import { announceMoney, tellHolder } from './tellOfMoney.js';

const creditFor = ({ id, memberId, amountPence, method }) => ({
    memberId,
    chargeId: id,
    amountPence,
    note: `Top-up by ${method}`,
});

/** Records unpaid charges as paid, with what that does to their locked member's balance. */
export const markPaid = (db, charges, method) => {
    const paid = charges.map((charge) => ({ ...charge, status: 'paid', method }));
    const entries = method === 'balance' ? paid.map(debitFor) : paid.filter(isTopUp).map(creditFor);
    return Promise.all([saveChargeStates(db, paid), postEntries(db, entries)]);
};

/** A member pays from their balance, or a treasurer marks a bank transfer. All of the charges are paid, or none. */
export const payCharges = async (call, ids) => {
    const { db, club, member } = call;
    const { method } = call.body;
    if (method === 'bank' && !may(member, 'payments.manage')) throw notAllowed();

    const { holder, charges } = await lockCharges(db, club, ids, method === 'balance' ? member : null);
    requirePossible('pay', charges);
    if (method === 'balance') {
        if (charges.some(isTopUp)) throw invalid({ method: 'A top-up cannot be paid from the balance.' });
        requireFunds(holder, totalPence(charges));
    }

    await markPaid(db, charges, method);
    await tellHolder(call, holder, {
        title: `${pounds(totalPence(charges))} received by bank`,
        body: purposeOf(charges),
    });
    await announceMoney(db, club, charges);
    return findCharges(db, club, ids);
};
