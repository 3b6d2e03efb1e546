import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decideAnswer, NO_ANSWER } from './answering.js';

const START = '2027-01-09T08:00:00.000Z';
const END = '2027-01-09T10:00:00.000Z';
const EARLY = '2027-01-09T06:00:00.000Z';
const SIGNED_UP = { state: 'signed_up', version: 1, late: false, reason: null, writtenBy: 'first' };
const AWAY = { ...SIGNED_UP, state: 'unavailable', reason: 'Away' };
const FULL = { signedUpCount: 8 };

const decide = (request, { session, now = EARLY, ...facts } = {}) =>
    decideAnswer({
        session: {
            status: 'scheduled',
            start: START,
            end: END,
            capacity: 8,
            signedUpCount: 0,
            feePence: 300,
            ...session,
        },
        answer: NO_ANSWER,
        charge: null,
        perOutingBilling: true,
        balancePence: 500,
        now: Date.parse(now),
        request: { state: 'signed_up', ...request },
        ...facts,
    });
const refusalOf = (...given) => decide(...given).refusal?.code;

test('the first line of the decision table that applies wins', () => {
    const stale = { seenVersion: 3, seenFeePence: 100 };
    const broke = { balancePence: 0 };
    assert.equal(
        refusalOf(stale, { ...broke, now: START, session: { ...FULL, status: 'cancelled' } }),
        'session_cancelled',
    );
    assert.deepEqual(decide(stale, { ...broke, now: START, session: FULL, answer: SIGNED_UP }), {});
    assert.equal(refusalOf(stale, { ...broke, now: START, session: FULL }), 'answer_changed');
    assert.equal(refusalOf({ seenFeePence: 100 }, { ...broke, now: START, session: FULL }), 'session_started');
    assert.equal(refusalOf({ seenFeePence: 100 }, { ...broke, session: FULL }), 'session_full');
    assert.equal(refusalOf({ seenFeePence: 100 }, broke), 'session_changed');
    assert.equal(decide({}, { balancePence: 200 }).refusal.shortfallPence, 100);
    assert.deepEqual(decide({}, { balancePence: 300 }), {
        answer: { state: 'signed_up', version: 1, late: false, reason: null },
        chargePence: 300,
    });
});

test('withdrawing when not signed up changes nothing', () => {
    assert.deepEqual(decide({ state: 'withdrawn' }), {});
    assert.deepEqual(decide({ state: 'withdrawn' }, { answer: AWAY }), {});
});

test('a new reason is a change, and the same reason is not', () => {
    assert.deepEqual(decide({ state: 'unavailable', reason: 'Away' }, { answer: AWAY }), {});
    assert.equal(decide({ state: 'unavailable', reason: 'Ill' }, { answer: AWAY }).answer.version, 2);
});

test('an unseen answer may be overwritten only by a request that replaces it', () => {
    const request = { state: 'withdrawn', seenVersion: 0 };
    assert.equal(refusalOf({ ...request, replaces: ['other'] }, { answer: SIGNED_UP }), 'answer_changed');
    assert.equal(decide({ ...request, replaces: ['first'] }, { answer: SIGNED_UP }).leaves, true);
});

test('a lower fee and another spelling of the start are no change, but a moved start is', () => {
    assert.equal(decide({ seenFeePence: 400, seenStart: '2027-01-09T09:00:00+01:00' }).chargePence, 300);
    assert.equal(refusalOf({ seenStart: EARLY }), 'session_changed');
});

test('a charge already held makes signing up free and skips the fee checks', () => {
    const held = { balancePence: 0, charge: { status: 'paid', amountPence: 100 } };
    assert.equal(decide({ seenFeePence: 0 }, held).chargePence, 0);
    assert.equal(refusalOf({}, { ...held, charge: { status: 'refunded' } }), 'balance_too_low');
});

test('a full session can still be left or declined', () => {
    assert.equal(decide({ state: 'withdrawn' }, { session: FULL, answer: SIGNED_UP }).leaves, true);
    assert.equal(decide({ state: 'unavailable' }, { session: FULL }).answer.state, 'unavailable');
});

test('leaving is late from the start, and after the end only counts if tapped before the start', () => {
    const leave = (now, tappedAt) => decide({ state: 'withdrawn', tappedAt }, { answer: SIGNED_UP, now });
    assert.equal(leave(EARLY).answer.late, false);
    assert.equal(leave(START).answer.late, true);
    assert.equal(leave(START, START).delayedOnTheWay, false);
    assert.equal(leave(END, START).refusal.code, 'session_started');
    assert.equal(leave(END, EARLY).delayedOnTheWay, true);
});
