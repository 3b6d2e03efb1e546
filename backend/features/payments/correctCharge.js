import { isTopUp } from '../../../rules/charges.js';
import { pounds } from '../../../rules/money.js';
import { lockCharges, requireFunds, requirePossible } from './guards.js';
import { postEntries } from './ledgerQueries.js';
import { debitFor, findCharges, giveBack, saveChargeStates, upholdFee } from './queries.js';
import { announceMoney, tellHolder } from './tellOfMoney.js';

/** Makes a treasurer's use case from `change(db, charge, holder)`, which gives what to tell the member, if anything. */
const correction = (change) => async (call) => {
    const { db, club, params } = call;
    const { holder, charges } = await lockCharges(db, club, [params.id]);
    const news = await change(db, charges[0], holder);
    if (news) await tellHolder(call, holder, news);
    await announceMoney(db, club, charges);
    return (await findCharges(db, club, [params.id]))[0];
};

export const voidCharge = correction(async (db, charge) => {
    requirePossible('void', [charge]);
    await giveBack(db, [charge]);
    const amount = pounds(charge.amountPence);
    return isTopUp(charge)
        ? {
              title: `${amount} top-up declined`,
              body: 'No credit was added. If you sent the money, tell your treasurer.',
          }
        : { title: `You no longer owe ${amount}`, body: charge.description };
});

export const refundCharge = correction(async (db, charge) => {
    requirePossible('refund', [charge]);
    await giveBack(db, [charge]);
    return { title: `${pounds(charge.amountPence)} refunded to your credit`, body: charge.description };
});

export const undoBankPayment = correction(async (db, charge, holder) => {
    requirePossible('undo', [charge]);
    if (isTopUp(charge)) {
        requireFunds(holder, charge.amountPence);
        await postEntries(db, [{ ...debitFor(charge), note: 'Top-up confirmed by mistake' }]);
    }
    await saveChargeStates(db, [{ id: charge.id, status: 'due', method: null }]);
    return {
        title: `${pounds(charge.amountPence)} has not been received`,
        body: `${charge.description} was marked as paid by mistake.`,
    };
});

export const keepFee = correction(async (db, charge) => {
    await upholdFee(db, charge.id);
});
