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

const LONG_ROWS_M = [21_097, 18_000, 42_195, 16_000, 21_097, 20_000, 25_000];

// How many of those each has rowed.
const LONG_ROWS_DONE = {
    amara: 7,
    ben: 6,
    priya: 5,
    isla: 4,
    owen: 4,
    lucy: 3,
    zoe: 3,
    sam: 3,
    cara: 3,
    freya: 2,
    tom: 1,
};

export default async ({ people, time }) => {
    const log = (person, daysAgo, result) =>
        person.post('erg-results', { ...result, date: time.day(time.at().subtract(daysAgo, 'days')) });

    await people.margaret.patch('', { gaugeStationId: '2200TH', lat: 51.54, lon: -0.9 });
    await people.priya.post('challenge', { routeId: 'atlantic' });
    await (
        await openApproval(people.jamie)
    )('Allow');

    for (const [daysAgo, result] of Object.entries(JAMIES_LOG)) await log(people.jamie, Number(daysAgo), result);
    for (const [name, count] of Object.entries(LONG_ROWS_DONE)) {
        for (const [index, usualM] of LONG_ROWS_M.slice(0, count).entries()) {
            // A little apart, so that the leaderboard has no ties.
            const distanceM = usualM + (index === 1 ? (name.charCodeAt(0) % 20) * 250 : 0);
            await log(people[name], 1 + index * 6, {
                kind: 'piece',
                distanceM,
                timeTenths: Math.round(distanceM * 2.57),
            });
        }
    }
};
