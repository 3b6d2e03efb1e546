const nested = (depth) => (depth === 0 ? [] : [nested(depth - 1)]);
const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const HUGE = Number.MAX_SAFE_INTEGER;

export const ODD_VALUES = [
    ...[null, true, false, {}, { toString: 1 }, [], [null], nested(500)],
    ...[0, 1, -1, 0.5, 2 ** 31, -(2 ** 31), 9_999_999, HUGE, 1e308, 5e-324],
    ...[
        '',
        ' ',
        '0',
        'NULL',
        '__proto__',
        'a\0b',
        '\ud800',
        '🚣'.repeat(20),
        'İß\u202e',
        '%_\\',
        `'";--{,}`,
        '<b>&amp;',
        'a\r\nBcc: b',
        'x'.repeat(3000),
    ],
    ...[
        '2027-02-30',
        '0000-01-01',
        '1900-01-01',
        '2199-12-31',
        '2027-03-28T01:30:00',
        '2027-01-01T24:61:00Z',
        '1900-01-01T00:00:00+23:59',
        '2199-12-31T23:59:59.999999999-23:59',
    ],
    ...[
        NIL,
        ...[
            HUGE,
            NIL,
            [HUGE, NIL],
            ['1900-01-01', -HUGE],
            [HUGE, -HUGE, '', NIL],
            ['a\0', NIL],
            ['2199-12-31T00:00:00Z', NIL],
        ].map(cursorOf),
    ],
];
