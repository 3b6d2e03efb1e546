import { decideAnswer, refusedAnswer } from '../../../rules/answering.js';
import { givingBack } from '../../../rules/money.js';
import { replayOf } from '../../http/idempotency.js';
import { notFound } from '../../support/refusal.js';

const shift = (state, before, after) => Number(after.state === state) - Number(before.state === state);

/** The member's charge and balance once a decision is carried out. */
const moneyAfter = ({ session, member: { balancePence }, charge }, { answer, chargePence, leaves }) => {
    if (chargePence > 0) {
        return session.perOutingBilling
            ? {
                  balancePence: balancePence - chargePence,
                  myCharge: { amountPence: chargePence, status: 'paid', method: 'balance' },
              }
            : { balancePence, myCharge: { amountPence: chargePence, status: 'due', method: null } };
    }
    if (!charge) return { balancePence, myCharge: null };
    const { status, creditPence = 0 } = leaves && !answer.late ? givingBack(charge) : charge;
    return {
        balancePence: balancePence + creditPence,
        myCharge: { amountPence: charge.amountPence, status, method: charge.method },
    };
};

/**
 * Gives one request's `outcome` and, unless it is a replay or a stranger's, the `decision` to write.
 * It moves the session's counts, which the rest of the batch shares.
 */
export const settleAnswer = (facts, now) => {
    const { session, member, answer: before, charge, request, storedKey, claim } = facts;
    if (!member) return { outcome: notFound('session') };
    if (storedKey?.fingerprint) return { outcome: replayOf(storedKey, claim) };

    const purse = { perOutingBilling: session.perOutingBilling, balancePence: member.balancePence };
    const decision = storedKey
        ? refusedAnswer('answer_changed')
        : decideAnswer({ session, answer: before, charge, request, now, ...purse });

    const after = decision.answer ?? before;
    session.signedUpCount += shift('signed_up', before, after);
    session.unavailableCount += shift('unavailable', before, after);

    const body = {
        ...decision.refusal,
        myAnswer: { state: after.state, version: after.version, late: after.late, reason: after.reason },
        signedUpCount: session.signedUpCount,
        ...moneyAfter(facts, decision),
    };
    return { ...facts, decision, outcome: { status: decision.refusal ? 409 : 200, body } };
};
