import { pounds } from '../../../rules/money.js';
import { may } from '../../../rules/permissions.js';
import { announceStale, rooms } from '../../live/announce.js';
import { found, invalid, notAllowed, Refusal } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { listEntries, postEntries } from './ledgerQueries.js';
import { debitFor, findCharge, raiseCharges, saveChargeStates } from './queries.js';

const announceMoney = (db, memberId) => announceStale(db, rooms.member(memberId), ['me', 'payments']);

const requireFunds = (member, amountPence) => {
    const shortfallPence = amountPence - member.balancePence;
    if (shortfallPence > 0) {
        throw new Refusal('balance_too_low', `The balance is ${pounds(shortfallPence)} short.`, { shortfallPence });
    }
};

export const requestTopUp = async ({ db, club, member, body: { amountPence } }) => {
    if (!club.perOutingBilling) throw new Refusal('topups_disabled', 'This club does not take top-ups.');
    const [id] = await raiseCharges(db, [
        { clubId: club.id, memberId: member.id, kind: 'topup', description: 'Top-up', amountPence },
    ]);
    announceMoney(db, member.id);
    return findCharge(db, club, id);
};

export const payCharge = async ({ db, club, member, params, body: { method } }) => {
    const { memberId } = found(await findCharge(db, club, params.id), 'charge');
    if (method === 'bank' ? !may(member, 'payments.manage') : memberId !== member.id) throw notAllowed();

    const [payer] = await lockMembers(db, club.id, [memberId]);
    const charge = await findCharge(db, club, params.id);
    if (!['due', 'overdue'].includes(charge.status)) throw new Refusal('not_due', 'This charge is no longer due.');

    if (method === 'balance') {
        if (charge.kind === 'topup') throw invalid({ method: 'A top-up cannot be paid from the balance.' });
        requireFunds(payer, charge.amountPence);
        await postEntries(db, [debitFor(charge)]);
    } else if (charge.kind === 'topup') {
        await postEntries(db, [
            { memberId, chargeId: charge.id, amountPence: charge.amountPence, note: 'Top-up by bank' },
        ]);
    }
    await saveChargeStates(db, [{ id: charge.id, status: 'paid', method }]);
    announceMoney(db, memberId);
    return findCharge(db, club, charge.id);
};

export const adjustBalance = async ({ db, club, body }) => {
    const [holder] = await lockMembers(db, club.id, [body.memberId]);
    requireFunds(found(holder, 'member'), -body.amountPence);
    await postEntries(db, [body]);
    announceMoney(db, holder.id);
    return (await listEntries(db, holder.id, { limit: 1 })).items[0];
};
