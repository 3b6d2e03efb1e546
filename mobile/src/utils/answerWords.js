import { isLiveCharge, pounds } from '../../../rules/money';

const ANSWERS = {
    signed_up: { noun: 'sign-up', confirmed: 'You have a place.' },
    withdrawn: { noun: 'withdrawal', confirmed: 'You have withdrawn.' },
    unavailable: { noun: 'reply', confirmed: 'Your coach has been told.' },
};

const FEE_OUTCOMES = { paid: 'paid', due: 'to pay', refunded: 'refunded', void: 'no longer owed' };

const answerNoun = (state) => ANSWERS[state].noun;

/** The toast for an accepted answer: its title and its detail. */
export const confirmationOf = ({ myAnswer, myCharge }) => {
    const { confirmed } = ANSWERS[myAnswer.state];
    if (!myCharge) return [confirmed];
    const amount = pounds(myCharge.amountPence);
    return [confirmed, myAnswer.late ? `The ${amount} fee stays.` : `${amount} ${FEE_OUTCOMES[myCharge.status]}.`];
};

export const pendingInWords = (session, state, isOffline) => {
    const noun = answerNoun(state);
    const sending = isOffline
        ? `We'll send your ${noun} when you're back online.`
        : `Sending your ${noun} to the club…`;
    const awaitsRefund =
        state !== 'signed_up' && session.myAnswer.state === 'signed_up' && isLiveCharge(session.myCharge);
    return awaitsRefund ? `${sending} It must reach the club before the start to be refunded.` : sending;
};

const NOTHING_TAKEN = "You aren't signed up and nothing was taken.";

/** A refused answer's `{title, text}`, with the way forward. */
export const refusalInWords = ({ refusal, body: { state } }) => {
    switch (refusal.code) {
        case 'balance_too_low':
            return {
                title: `You're ${pounds(refusal.shortfallPence)} short`,
                text: `${NOTHING_TAKEN} Top up, then sign up again.`,
            };
        case 'session_full':
            return {
                title: 'Full: the last place has gone',
                text: `${NOTHING_TAKEN} You can sign up if a place comes free.`,
            };
        case 'session_changed':
            return {
                title: 'The time or the fee has changed',
                text: `${NOTHING_TAKEN} Check the details, then sign up again.`,
            };
        case 'session_cancelled':
            return {
                title: `Cancelled before your ${answerNoun(state)} arrived`,
                text: 'Any fee you had paid has been given back.',
            };
        case 'session_started':
            return {
                title: `Your ${answerNoun(state)} arrived too late`,
                text:
                    state === 'signed_up'
                        ? `The session had started. ${NOTHING_TAKEN}`
                        : 'The session was over. Have a word with your coach.',
            };
        case 'answer_changed':
            return {
                title: 'Your answer was changed elsewhere',
                text: `That answer stands, and this ${answerNoun(state)} was not applied. Answer again to change it.`,
            };
        default:
            return { title: `Your ${answerNoun(state)} was not accepted`, text: refusal.message };
    }
};
