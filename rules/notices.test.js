import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openingOf } from './news.js';
import { isMailed } from './notices.js';

test('what cannot wait for the app to be opened is mailed, and the rest is not', () => {
    const urgent = [
        'session_cancelled',
        'session_changed',
        'seat_vacated',
        'booking_cancelled',
        'report_filed',
        'payment_reminder',
    ];
    const kinds = [...urgent, 'news', 'seat_assigned', 'session_absences', 'charge_raised'];
    assert.deepEqual(
        kinds.filter((kind) => isMailed({ kind, subject: {} })),
        urgent,
    );
});

test('damage is mailed only when it is unsafe', () => {
    assert.equal(isMailed({ kind: 'damage_reported', subject: { severity: 'unsafe' } }), true);
    assert.equal(isMailed({ kind: 'damage_reported', subject: { severity: 'minor' } }), false);
});

test("a post's opening is one line, cut between words and never through a character", () => {
    assert.equal(openingOf('Supper at seven.\n\nAll welcome.'), 'Supper at seven. All welcome.');
    assert.match(openingOf('Easy oars, '.repeat(30)), /^(Easy oars, ){12}Easy…$/);
    assert.equal(openingOf(`a${'🚣'.repeat(200)}`), `a${'🚣'.repeat(139)}…`);
});
