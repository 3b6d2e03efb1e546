import { readTenths } from '../../rules/ergTyping.js';
import { openApproval } from '../standIns/logbook/approve.js';

const overDistance = (kind, distanceM, time, more) => ({ kind, distanceM, timeTenths: readTenths(time), ...more });

const halfHour = (distanceM, more) => ({ ...overDistance('piece', distanceM, '30:00', more), fixed: 'time' });

const sprints = (...times) => ({
    kind: 'intervals',
    strokeRate: 34,
    intervals: times.map((time) => ({ distanceM: 500, timeTenths: readTenths(time), restTenths: 1200 })),
});

// By how many days ago each was rowed.
const JAMIES_LOG = {
    117: overDistance('test', 2000, '7:24.6'),
    90: overDistance('test', 2000, '7:16.2'),
    62: overDistance('test', 2000, '7:18.9', { notes: 'Went off too hard' }),
    41: overDistance('test', 2000, '7:13.4'),
    33: halfHour(7590),
    26: overDistance('piece', 5000, '18:58.1'),
    19: overDistance('test', 2000, '7:10.0', { strokeRate: 31, notes: 'Held the split through the third 500' }),
    8: overDistance('piece', 5000, '19:02.5', { strokeRate: 24 }),
    4: halfHour(7712, { strokeRate: 20, sendToLogbook: true }),
    2: sprints('1:40.6', '1:41.3', '1:42.0', '1:40.9'),
};

const LONG_ROWS_M = {
    amara: [21_097, 18_000, 16_000],
    ben: [21_097, 16_000, 12_000],
    priya: [18_000, 12_000],
    isla: [15_000, 10_000],
    owen: [21_097],
    lucy: [16_000],
    zoe: [12_000],
    sam: [10_000],
    evie: [5000],
};

export default async ({ people, time }) => {
    const log = (person, daysAgo, result) =>
        person.post('erg-results', { ...result, date: time.day(time.at().subtract(daysAgo, 'days')) });

    await people.margaret.patch('', { gaugeStationId: '2200TH', lat: 51.54, lon: -0.9 });
    await people.priya.post('challenge', { routeId: 'north-sea' });
    await (
        await openApproval(people.jamie)
    )('Allow');

    for (const [daysAgo, result] of Object.entries(JAMIES_LOG)) await log(people.jamie, Number(daysAgo), result);
    for (const [name, rows] of Object.entries(LONG_ROWS_M)) {
        for (const [index, distanceM] of rows.entries()) {
            await log(people[name], 1 + index * 6, {
                kind: 'piece',
                distanceM,
                timeTenths: Math.round(distanceM * 2.57),
            });
        }
    }
};
