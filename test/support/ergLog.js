import { clubTime, DEFAULT_TIME_ZONE } from '../../rules/clubTime.js';

const time = clubTime(DEFAULT_TIME_ZONE);

export const daysAgo = (days) => time.day(time.at().subtract(days, 'days'));

export const twoK = (timeTenths, fields) => ({
    kind: 'test',
    fixed: 'distance',
    distanceM: 2000,
    timeTenths,
    date: daysAgo(1),
    ...fields,
});

/** A piece at 2:05.0 for 500 m. */
export const steadyRow = (distanceM, fields) =>
    twoK(Math.round(distanceM * 2.5), { kind: 'piece', distanceM, ...fields });
