import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ergClock, metres, readMetres, readTenths, roundClock, targetInWords } from './ergTyping.js';

const SEEDED = { seed: 1, numRuns: 3000 };

test('times are read as people type them', () => {
    const spellings = {
        '7:05.3': ['7:05.3', '7:05,3', '7.05.3', '7,05,3', '7:05:3', '7053', ' 07:05.30 ', '7 05 3', '7m 5.3s'],
        '7:05.0': ['7:05', '7.05', '7:05.', '7050'],
        '1:23:45.6': ['1:23:45.6', '1.23.45.6', '123456', '83:45.6'],
        '1:00:00.0': ['60:00', '1:00:00', '1h', '60 MIN'],
        '0:18.5': ['18.5', '185', '18,5 s'],
    };
    for (const [time, typings] of Object.entries(spellings)) {
        for (const typed of typings) assert.equal(ergClock(readTenths(typed)), time, typed);
    }
});

test('what is no time is not guessed at', () => {
    for (const typed of ['', ':', '7:65', '705', '7:5', '1:75:00', '-7:05', 'seven', '1e3', '9'.repeat(30) + ':00']) {
        assert.equal(readTenths(typed), null, typed);
    }
});

test('distances are read as people type them', () => {
    for (const typed of ['2000', '2,000', '2000m', '2k', ' 2 KM ', '2 000 metres', '2.000', '2.0k']) {
        assert.equal(readMetres(typed), 2000, typed);
    }
    assert.deepEqual(['2.5k', '2,5 km', '21.097km'].map(readMetres), [2500, 2500, 21_097]);
    for (const typed of ['', 'k', '2.5', '20,00', '-2000', '2 miles']) assert.equal(readMetres(typed), null, typed);
});

test('the readers give a whole number or null for any text', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...'0123456789:., khms'), maxLength: 30 });
    const isSound = (amount) => amount === null || (Number.isSafeInteger(amount) && amount >= 0);
    fc.assert(
        fc.property(
            fc.oneof(nearMisses, fc.string({ unit: 'binary' })),
            (typed) => isSound(readTenths(typed)) && isSound(readMetres(typed)),
        ),
        SEEDED,
    );
});

test('every printed time reads back', () => {
    const times = fc.oneof(
        fc.nat(1_728_000),
        fc.nat(2880).map((minutes) => minutes * 600),
    );
    const printings = (tenths) => [ergClock(tenths), roundClock(tenths), targetInWords('time', tenths)];
    fc.assert(
        fc.property(times, (tenths) => printings(tenths).every((text) => readTenths(text) === tenths)),
        SEEDED,
    );
});

test('every printed distance reads back', () => {
    const printings = (distanceM) => [metres(distanceM), targetInWords('distance', distanceM), String(distanceM)];
    fc.assert(
        fc.property(fc.nat(25_000_000), (distanceM) =>
            printings(distanceM).every((text) => readMetres(text) === distanceM),
        ),
        SEEDED,
    );
});
