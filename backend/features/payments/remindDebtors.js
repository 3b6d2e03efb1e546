import { pounds } from '../../../rules/money.js';
import { findClub } from '../clubs/queries.js';
import { notify } from '../notices/queries.js';
import { claimReminders } from './treasuryQueries.js';

const reminder = ({ name, sortCode, accountNo }, { id, overduePence, owedPence, paymentReference }) => {
    const byBank = sortCode && accountNo ? `, or by bank to ${sortCode} ${accountNo} quoting ${paymentReference}` : '';
    return {
        memberId: id,
        kind: 'payment_reminder',
        title: `${pounds(overduePence)} is overdue`,
        body: `You owe ${name} ${pounds(owedPence)} in all. Please pay under Payments in the app${byBank}.`,
    };
};

export const remindDebtors = async ({ db, club }) => {
    const [details, debtors] = await Promise.all([findClub(db, club.id), claimReminders(db, club)]);
    await notify(
        db,
        debtors.map((debtor) => reminder(details, debtor)),
    );
    return { reminded: debtors.length };
};
