import { purposeOf, totalPence } from '../../../rules/charges.js';
import { MAX_AMOUNT_PENCE, pounds } from '../../../rules/money.js';
import { invalid } from '../../support/refusal.js';
import { insertCheckout } from './cardQueries.js';
import { requireCardGateway, requireCharges, requirePossible } from './guards.js';

export const CONFIRM_PATH = '/card/confirmations';
export const RETURN_PATH = '/card/return';

// Nothing is locked: no money moves until the confirmation, which looks at the charges afresh.
const startCheckout = async ({ db, gateways, settings, club, member }, ids) => {
    const charges = await requireCharges(db, club, ids, member);
    const gateway = requireCardGateway(gateways);
    requirePossible('pay', charges);
    const amountPence = totalPence(charges);
    if (amountPence > MAX_AMOUNT_PENCE) {
        throw invalid({ chargeIds: `Pay at most ${pounds(MAX_AMOUNT_PENCE)} at a time.` });
    }

    const { id } = await insertCheckout(db, member.id, ids);
    const { url } = await gateway.startCheckout({
        reference: id,
        clubId: club.id,
        clubName: club.name,
        description: purposeOf(charges),
        amountPence,
        confirmUrl: settings.publicUrl + CONFIRM_PATH,
        returnUrl: settings.publicUrl + RETURN_PATH,
    });
    return { id, url };
};

/**
 * The steps of a route that starts a checkout for the charges that `idsOf(call)` gives.
 * A failure waits for `handle`, so that a repeated key gets its first outcome whatever has happened since.
 */
export const checkoutSteps = (idsOf) => ({
    prepare: async (call) => (await Promise.allSettled([startCheckout(call, idsOf(call))]))[0],
    handle: ({ prepared }) => {
        if (prepared.status === 'rejected') throw prepared.reason;
        return prepared.value;
    },
});
