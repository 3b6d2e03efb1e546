import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { needsSamples, readSample } from '../test/support/samples.js';
import { clubTime } from './clubTime.js';
import { paceOf, splitsOf, totalOf, wattsOf, workoutOf } from './erg.js';
import { ergResultIn, typedErgResultIn } from './ergResults.js';
import { ergClock, readTenths } from './ergTyping.js';
import { messagesByField } from './fields.js';

// In Auckland this is already 10 January.
const auckland = clubTime('Pacific/Auckland');
const time = { ...auckland, at: () => auckland.at('2027-01-09T20:00:00Z') };

const TWO_K = { kind: 'test', fixed: 'distance', distanceM: 2000, timeTenths: 4200, date: '2027-01-09' };

const faultsOf = (changes) => {
    const { error } = ergResultIn(time).safeParse({ ...TWO_K, ...changes });
    return error ? Object.keys(messagesByField(error)) : [];
};

const set = (count, distanceM, restTenths = 600) => ({
    ...TWO_K,
    kind: 'intervals',
    intervals: Array(count).fill({ distanceM, timeTenths: distanceM * 2, restTenths }),
});

test('2000 m in 7:00.0 is 1:45.0 and 302 watts', () => {
    assert.deepEqual([ergClock(paceOf(TWO_K)), wattsOf(TWO_K)], ['1:45.0', 302]);
});

test('pace is truncated, and watts come from the exact pace', () => {
    const effort = { distanceM: 2000, timeTenths: 3603 };
    assert.deepEqual([ergClock(paceOf(effort)), wattsOf(effort)], ['1:30.0', 479]);
});

test('pace and watts agree with the logbook, but for its rows a tenth under an exact pace', needsSamples, () => {
    const rows = readSample('concept2-pace-watts.csv').trim().split('\n').slice(1);
    let under = 0;
    for (const row of rows) {
        const [distanceM, timeTenths, pace, watts] = row.split(',');
        const effort = { distanceM: Number(distanceM), timeTenths: Number(timeTenths) };
        assert.equal(wattsOf(effort), Number(watts), row);
        assert.deepEqual(faultsOf(effort), [], row);
        if (ergClock(paceOf(effort)) === pace) continue;
        assert.equal((timeTenths * 500) / distanceM, readTenths(pace) + 1, row);
        under += 1;
    }
    assert.deepEqual([rows.length, under], [1004, 12]);
});

test('even splits are 500 m each, then what is left, and add up to the whole', () => {
    assert.deepEqual(
        splitsOf({ distanceM: 1200, timeTenths: 2521 }).map((split) => split.timeTenths),
        [1050, 1050, 421],
    );
    const efforts = fc.record({
        distanceM: fc.integer({ min: 1, max: 50_000 }),
        timeTenths: fc.integer({ min: 1, max: 200_000 }),
    });
    fc.assert(
        fc.property(efforts, (effort) => assert.deepEqual(totalOf(splitsOf(effort)), { ...effort })),
        { seed: 1 },
    );
});

test('intervals total their work, never their rests', () => {
    const { distanceM, timeTenths } = ergResultIn(time).parse(set(3, 500));
    assert.deepEqual([distanceM, timeTenths], [1500, 3000]);
});

test('results compare only within a kind and a set, whatever the rests', () => {
    const workouts = [
        set(4, 500),
        set(2, 1000),
        set(1, 2000),
        TWO_K,
        { ...TWO_K, kind: 'piece' },
        { ...TWO_K, fixed: 'time' },
    ];
    assert.equal(new Set(workouts.map(workoutOf)).size, workouts.length);
    assert.equal(workoutOf(set(4, 500, 0)), workoutOf(set(4, 500)));
});

test('a pace under 1:00.0 or a zero is refused, naming the field', () => {
    assert.deepEqual(faultsOf({ timeTenths: 2400 }), []);
    assert.deepEqual(faultsOf({ timeTenths: 2399 }), ['timeTenths']);
    assert.deepEqual(faultsOf({ timeTenths: 0 }), ['timeTenths']);
    assert.deepEqual(faultsOf({ distanceM: 0 }), ['distanceM']);
    assert.deepEqual(faultsOf({ kind: 'intervals', intervals: [] }), ['intervals']);
    assert.deepEqual(faultsOf({ kind: 'intervals', intervals: [{ distanceM: 500, timeTenths: 599 }] }), [
        'intervals.0.timeTenths',
    ]);
});

test('intervals are held to the limits of a result in total', () => {
    assert.deepEqual([faultsOf(set(2, 250_000)), faultsOf(set(3, 250_000))], [[], ['intervals.2.distanceM']]);
});

test("a date after the club's tomorrow is refused", () => {
    assert.deepEqual([faultsOf({ date: '2027-01-11' }), faultsOf({ date: '2027-01-12' })], [[], ['date']]);
});

test('the form reads only the fields of the chosen kind', () => {
    const typed = {
        ...TWO_K,
        distanceM: '2k',
        timeTenths: '7000',
        intervals: [{ distanceM: '?' }],
        strokeRate: '',
        notes: ' ',
    };
    assert.deepEqual(typedErgResultIn(time).parse(typed), { ...TWO_K, intervals: null, strokeRate: null, notes: null });
});
