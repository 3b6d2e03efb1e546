import { purposeOf, shareOutPayment } from '../../../rules/charges.js';
import { pounds } from '../../../rules/money.js';
import { found } from '../../support/refusal.js';
import { findCheckout, recordCardPayment } from './cardQueries.js';
import { lockCharges, requireCardGateway } from './guards.js';
import { postEntries } from './ledgerQueries.js';
import { markPaid } from './payCharges.js';
import { announceMoney, tellHolder } from './tellOfMoney.js';

/** The payment that a confirmation proves, or null for a true message about anything else. */
export const verifyConfirmation = ({ gateways, request: { body = Buffer.alloc(0), headers } }) =>
    requireCardGateway(gateways).verifyConfirmation({ body, headers });

export const receiveCardPayment = async (call) => {
    const { db, prepared: payment } = call;
    if (!payment) return;
    const { club, chargeIds } = found(await findCheckout(db, payment.reference), 'checkout');
    const { holder, charges } = await lockCharges(db, club, chargeIds);
    if (!(await recordCardPayment(db, payment))) return;

    const { paid, sparePence } = shareOutPayment(charges, payment.amountPence);
    const purpose = purposeOf(charges);
    await markPaid(db, paid, 'card');
    if (sparePence > 0) {
        const note = `Card payment kept as credit: ${purpose}`;
        await postEntries(db, [{ memberId: holder.id, amountPence: sparePence, note }]);
    }

    await tellHolder(call, holder, {
        title: `${pounds(payment.amountPence)} received by card`,
        body:
            sparePence > 0
                ? `${purpose}. ${pounds(sparePence)} did not match what was due, so it is now credit.`
                : purpose,
    });
    await announceMoney(db, club, charges);
};
