import { z } from 'zod';
import { millis } from './clubTime.js';
import { id, instant, oneOf, optionalText, pence, whole } from './fields.js';
import { isLiveCharge, pounds } from './money.js';
import { hasStarted, isOver } from './sessions.js';

const MAX_REASON_LENGTH = 280;
export const NO_ANSWER = { state: null, version: 0, late: false, reason: null };

export const answerRequest = z.object({
    state: oneOf(['signed_up', 'withdrawn', 'unavailable']),
    reason: optionalText(MAX_REASON_LENGTH),
    seenVersion: whole(0, 1_000_000_000).optional(),
    seenFeePence: pence(0).optional(),
    seenStart: instant.optional(),
    tappedAt: instant.optional(),
    replaces: z.array(id, 'List the keys that this replaces.').max(1000, 'List at most 1,000 keys.').optional(),
});

const MESSAGES = {
    session_cancelled: 'This session has been cancelled.',
    answer_changed: 'Your answer was changed in the meantime, so this one was not applied.',
    session_started: 'This session has already started.',
    session_full: 'Full: every place has been taken.',
    session_changed: 'The time or the fee has changed since you looked. Check it, then sign up again.',
};

export const refusedAnswer = (code) => ({ refusal: { code, message: MESSAGES[code] } });

const shortBy = (shortfallPence) => ({
    refusal: {
        code: 'balance_too_low',
        message: `You're ${pounds(shortfallPence)} short. Top up, then sign up again.`,
        shortfallPence,
    },
});

/** Null when the session has no limit. */
export const placesLeft = ({ capacity, signedUpCount }) =>
    capacity === null ? null : Math.max(0, capacity - signedUpCount);

const reasonOf = (request) => (request.state === 'signed_up' ? null : (request.reason ?? null));

export const changesNothing = (answer, request) =>
    request.state === 'withdrawn'
        ? answer.state !== 'signed_up'
        : answer.state === request.state && answer.reason === reasonOf(request);

const sawAnotherAnswer = (answer, { seenVersion, replaces = [] }) =>
    seenVersion !== undefined && seenVersion !== answer.version && !replaces.includes(answer.writtenBy);

const decideSignUp = ({ session, charge, perOutingBilling, balancePence, request, now }) => {
    if (hasStarted(session, now)) return refusedAnswer('session_started');
    if (placesLeft(session) === 0) return refusedAnswer('session_full');

    const chargePence = isLiveCharge(charge) ? 0 : session.feePence;
    const { seenFeePence = chargePence, seenStart = session.start } = request;
    if (chargePence > seenFeePence || millis(seenStart) !== millis(session.start)) {
        return refusedAnswer('session_changed');
    }
    if (perOutingBilling && balancePence < chargePence) return shortBy(chargePence - balancePence);
    return { late: false, chargePence };
};

const decideAbsence = ({ session, answer, request, now }) => {
    const tappedInTime = request.tappedAt !== undefined && !hasStarted(session, millis(request.tappedAt));
    if (isOver(session, now) && !tappedInTime) return refusedAnswer('session_started');
    if (answer.state !== 'signed_up') return { late: answer.late };

    const late = hasStarted(session, now);
    return { late, leaves: true, delayedOnTheWay: late && tappedInTime };
};

/**
 * Decides one answer, for the server inside its transaction and for the app's buttons and sheets.
 * `answer` is the member's current one and `charge` their charge for the session, if any.
 *
 * Gives `{refusal}`; or `{}` when nothing changes; or `{answer}` with its effects: `chargePence` to raise,
 * `leaves` when a place is given up, and `delayedOnTheWay` when that was tapped in time but arrived late.
 */
export const decideAnswer = (facts) => {
    const { session, answer, request } = facts;
    if (session.status === 'cancelled') return refusedAnswer('session_cancelled');
    if (changesNothing(answer, request)) return {};
    if (sawAnotherAnswer(answer, request)) return refusedAnswer('answer_changed');

    const { refusal, late, ...effects } = request.state === 'signed_up' ? decideSignUp(facts) : decideAbsence(facts);
    if (refusal) return { refusal };
    return {
        answer: { state: request.state, version: answer.version + 1, late, reason: reasonOf(request) },
        ...effects,
    };
};
