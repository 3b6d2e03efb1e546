import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clubTime } from './clubTime.js';
import { movedAlike, planRepeat, weeksOn } from './repeats.js';

const time = clubTime('Europe/London');
const span = (start, end) => ({ start: `${start}:00.000Z`, end: `${end}:00.000Z` });

test('a repeat includes its end date, and has at most 52 dates', () => {
    assert.deepEqual(planRepeat('2027-01-09', '2027-01-23').days, ['2027-01-09', '2027-01-16', '2027-01-23']);
    assert.equal(planRepeat('2027-01-09', '2027-01-22').days.length, 2);
    assert.equal(planRepeat('2027-01-09', '2028-01-07').days.length, 52);
    assert.equal(planRepeat('2027-01-09', '2028-01-08').refusal.lastDate, '2028-01-01');
    assert.equal(planRepeat('2027-01-09', '2027-01-08').refusal.code, 'invalid');
});

test('a session in the hour that spring skips keeps its length, and its time the week after', () => {
    const first = span('2027-03-21T01:15', '2027-03-21T02:00');
    assert.deepEqual(weeksOn(time, first, 1), span('2027-03-28T01:15', '2027-03-28T02:00'));
    assert.deepEqual(weeksOn(time, first, 2), span('2027-04-04T00:15', '2027-04-04T01:00'));
});

test('a first session in the hour that autumn repeats stays where it was put', () => {
    const first = span('2027-10-31T01:30', '2027-10-31T03:00');
    assert.deepEqual(weeksOn(time, first, 0), first);
});

test('a move over a clock change shifts later sessions by the local difference', () => {
    const saturday = span('2027-03-27T08:00', '2027-03-27T10:00');
    const sunday = span('2027-03-28T07:00', '2027-03-28T09:00');
    assert.deepEqual(movedAlike(time, weeksOn(time, saturday, 1), saturday, sunday), weeksOn(time, sunday, 1));
});

test("a later session too short for the shift takes the edited one's length", () => {
    const [before, after] = [
        span('2027-01-09T08:00', '2027-01-09T11:00'),
        span('2027-01-09T08:00', '2027-01-09T09:00'),
    ];
    const short = span('2027-01-16T08:00', '2027-01-16T08:30');
    assert.deepEqual(movedAlike(time, short, before, after), span('2027-01-16T08:00', '2027-01-16T09:00'));
});
