import { isTopUp } from '../../../rules/charges';
import { pounds } from '../../../rules/money';

const CHARGE_PILLS = {
    due: { label: 'Due', icon: 'time-outline', tone: 'amber' },
    overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'red' },
    paid: { label: 'Paid', icon: 'checkmark-circle', tone: 'green' },
    refunded: { label: 'Refunded', icon: 'arrow-undo', tone: 'blue' },
    void: { label: 'Void', icon: 'close-circle-outline' },
};
const WAITING = { label: 'Waiting', icon: 'hourglass-outline' };

const HOW_PAID = { card: 'By card', bank: 'By bank', balance: 'From credit' };

export const pillOfCharge = (charge) =>
    isTopUp(charge) && charge.status === 'due' ? WAITING : CHARGE_PILLS[charge.status];

export const pillOfDebt = (owedPence, overduePence) => {
    if (owedPence === 0) return { ...CHARGE_PILLS.paid, label: 'Paid up' };
    if (overduePence === 0) return CHARGE_PILLS.due;
    return { ...CHARGE_PILLS.overdue, ...(overduePence < owedPence && { label: `${pounds(overduePence)} overdue` }) };
};

/** A weekly session has the same title every week, so its fee is named with its date. */
export const withSessionDate = (title, { sessionStart }, time) =>
    sessionStart ? `${title}, ${time.at(sessionStart).format('D\u00a0MMM')}` : title;

/** When a charge is due, or how and when it was settled. */
export const chargeInWords = (charge, time) => {
    const { status, method, dueDate, createdAt, updatedAt } = charge;
    if (status === 'overdue') return `Was due ${time.shortDay(dueDate)}`;
    if (status === 'due') return isTopUp(charge) ? `Sent ${time.shortDay(createdAt)}` : `Due ${time.shortDay(dueDate)}`;
    const how = { paid: HOW_PAID[method], refunded: 'To credit', void: 'Dropped' }[status];
    return `${how}, ${time.shortDay(updatedAt)}`;
};

const onTopUps = (amount) => ({
    pay: { title: 'Confirm', effect: `Adds ${amount} to their credit.`, done: `${amount} top-up confirmed.` },
    void: { title: 'Decline', effect: 'No credit is added, and they are told.', done: 'Top-up declined.' },
    undo: {
        title: 'Undo confirmation',
        effect: `Takes the ${amount} back out of their credit.`,
        done: 'The top-up is waiting again.',
    },
});

const onOtherCharges = (amount) => ({
    pay: { title: 'Mark paid', effect: `The ${amount} has reached the club's bank.`, done: `${amount} marked paid.` },
    void: { title: 'Void', effect: `They no longer owe the ${amount}.`, done: 'Charge voided.' },
    refund: { title: 'Refund', effect: `Adds ${amount} to their credit.`, done: `${amount} refunded.` },
    undo: { title: 'Undo payment', effect: `They owe the ${amount} again.`, done: 'The charge is unpaid again.' },
    keep: { title: 'Keep the fee', done: 'The fee stays.' },
});

/** A treasurer's action as the `title` of its button, the `effect` that it will have and the news that it is `done`. */
export const actionInWords = (action, charge) =>
    (isTopUp(charge) ? onTopUps : onOtherCharges)(pounds(charge.amountPence))[action];
