import { isUnpaid } from './money.js';
import { counted } from './words.js';

export const isTopUp = (charge) => charge.kind === 'topup';

export const isDebt = (charge) => isUnpaid(charge) && !isTopUp(charge);

export const totalPence = (items) => items.reduce((sum, item) => sum + item.amountPence, 0);

/** What one payment of these charges is for, short enough for a statement's line. */
export const purposeOf = ([first, ...others]) => {
    if (others.length === 0) return first.description;
    return `${first.description} and ${others.length === 1 ? others[0].description : counted(others.length, 'other charge')}`;
};

const WHILE_UNPAID = { holds: isUnpaid, code: 'not_due', message: 'This charge is no longer due.' };

const CONDITIONS = {
    pay: WHILE_UNPAID,
    void: WHILE_UNPAID,
    refund: {
        holds: (charge) => charge.status === 'paid' && !isTopUp(charge),
        code: 'not_paid',
        message: 'Only a paid charge can be refunded, and never a top-up.',
    },
    undo: {
        holds: (charge) => charge.status === 'paid' && charge.method === 'bank',
        code: 'not_paid',
        message: 'This is not marked as paid by bank.',
    },
};

/** Which of 'pay', 'void', 'refund' and 'undo' can be done to a charge as it stands. */
export const actionsOn = (charge) => Object.keys(CONDITIONS).filter((action) => CONDITIONS[action].holds(charge));

/** The `{code, message}` that stops an action on these charges, or null. */
export const obstacleTo = (action, charges) => {
    const { holds, ...refusal } = CONDITIONS[action];
    return charges.every(holds) ? null : refusal;
};

/** Card money pays, in order, each charge that is still due and that it covers in full. The rest is spare. */
export const shareOutPayment = (charges, amountPence) => {
    const paid = [];
    let sparePence = amountPence;
    for (const charge of charges) {
        if (!isUnpaid(charge) || charge.amountPence > sparePence) continue;
        paid.push(charge);
        sparePence -= charge.amountPence;
    }
    return { paid, sparePence };
};
