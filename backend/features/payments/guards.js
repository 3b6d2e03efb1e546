import { obstacleTo } from '../../../rules/charges.js';
import { pounds } from '../../../rules/money.js';
import { invalid, notAllowed, notFound, Refusal } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { findCharges } from './queries.js';

/** Charges of the club that all belong to one member: to `payer`, where one is given. */
export const requireCharges = async (db, club, ids, payer) => {
    const charges = await findCharges(db, club, ids);
    if (charges.length < ids.length) throw notFound('charge');
    const areAllOf = (memberId) => charges.every((charge) => charge.memberId === memberId);
    if (payer && !areAllOf(payer.id)) throw notAllowed("This charge is another member's.");
    if (!areAllOf(charges[0].memberId)) throw invalid({ chargeIds: 'Choose the charges of one member.' });
    return charges;
};

/** The same charges, read again once their `holder` is locked. */
export const lockCharges = async (db, club, ids, payer) => {
    const [{ memberId }] = await requireCharges(db, club, ids, payer);
    const [[holder], charges] = await Promise.all([lockMembers(db, club.id, [memberId]), findCharges(db, club, ids)]);
    return { holder, charges };
};

export const requirePossible = (action, charges) => {
    const obstacle = obstacleTo(action, charges);
    if (obstacle) throw new Refusal(obstacle.code, obstacle.message);
};

export const requireFunds = (holder, amountPence) => {
    const shortfallPence = amountPence - holder.balancePence;
    if (shortfallPence > 0) {
        const message = `That needs ${pounds(amountPence)} of credit, and there is only ${pounds(holder.balancePence)}.`;
        throw new Refusal('balance_too_low', message, { shortfallPence });
    }
};

export const requireCardGateway = ({ card }) => {
    if (!card) throw new Refusal('not_set_up', 'This club cannot take cards. Pay by bank instead.');
    return card;
};
