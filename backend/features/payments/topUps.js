import { isTopUp } from '../../../rules/charges.js';
import { pounds } from '../../../rules/money.js';
import { found, Refusal } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { lockCharges, requirePossible } from './guards.js';
import { findCharges, giveBack, raiseCharges } from './queries.js';
import { announceMoney, listTreasurers } from './tellOfMoney.js';

// One slot for each member, so that nobody can fill a treasurer's inbox.
const askTreasurers = async ({ db, club, member }, topUp) =>
    notify(
        db,
        (await listTreasurers(db, club)).map((treasurer) => ({
            memberId: treasurer.id,
            kind: 'topup_waiting',
            title: `${member.name} has sent a ${pounds(topUp.amountPence)} top-up`,
            body: `Confirm it once ${member.paymentReference} shows on the bank statement.`,
            subject: { chargeId: topUp.id },
            slot: `topup:${member.id}`,
        })),
    );

export const requestTopUp = async (call) => {
    const { db, club, member } = call;
    const { amountPence, method } = call.body;
    if (!club.perOutingBilling) throw new Refusal('topups_disabled', 'This club does not take top-ups.');

    await lockMembers(db, club.id, [member.id]);
    const fields = { clubId: club.id, memberId: member.id, kind: 'topup', description: 'Top-up', amountPence };
    const ids = await raiseCharges(db, [{ ...fields, method: method === 'card' ? method : null }]);
    const [topUp] = await findCharges(db, club, ids);
    if (method === 'bank') {
        await askTreasurers(call, topUp);
        await announceMoney(db, club, [topUp]);
    }
    return topUp;
};

export const cancelTopUp = async ({ db, club, member, params }) => {
    const { charges } = await lockCharges(db, club, [params.id], member);
    found(charges.find(isTopUp), 'top-up');
    requirePossible('void', charges);
    await giveBack(db, charges);
    await announceMoney(db, club, charges);
    return (await findCharges(db, club, [params.id]))[0];
};
