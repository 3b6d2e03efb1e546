import assert from 'node:assert/strict';
import { test } from 'node:test';
import { millis } from './clubTime.js';
import { isStale, readFloodSiteNumber } from './conditions.js';

test('a reading is stale once it is more than 6 hours old', () => {
    const reading = { readAt: '2027-01-09T00:00:00Z' };
    const sixOClock = millis('2027-01-09T06:00:00Z');
    assert.deepEqual([isStale(reading, sixOClock), isStale(reading, sixOClock + 1)], [false, true]);
});

test("a link from the flood website gives its station's number, and a bare number is no link", () => {
    const pasted = [
        'https://check-for-flooding.service.gov.uk/station/7267',
        'Look: check-for-flooding.service.gov.uk/station/7267/downstream?x=1',
        '7267',
    ];
    assert.deepEqual(pasted.map(readFloodSiteNumber), ['7267', '7267', null]);
});
