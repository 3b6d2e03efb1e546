import { clubTime } from '../../../rules/clubTime.js';
import { targetsOf } from '../../../rules/erg.js';

const FIXED = { distance: 'FixedDistance', time: 'FixedTime' };

const allAlike = (values) => new Set(values).size <= 1;

const intervalFields = (result) => {
    const rests = result.intervals.map((interval) => interval.restTenths);
    const isRegular = allAlike(targetsOf(result)) && allAlike(rests.slice(0, -1));
    return {
        workout_type: isRegular ? `${FIXED[result.fixed]}Interval` : 'VariableInterval',
        rest_time: rests.reduce((sum, rest) => sum + rest),
        rest_distance: 0,
        workout: {
            intervals: result.intervals.map(({ distanceM, timeTenths, restTenths }) => ({
                type: result.fixed,
                distance: distanceM,
                time: timeTenths,
                rest_time: restTenths,
            })),
        },
    };
};

/** A result in the logbook's terms. Even splits are worked out rather than measured, so they are not sent. */
export const logbookEntry = (result, { weightClass, timeZone }) => ({
    type: 'rower',
    weight_class: weightClass,
    // The hour of saving stands for the hour of rowing. It never changes, so the logbook knows a resend for one.
    date: `${result.date} ${clubTime(timeZone).at(result.createdAt).format('HH:mm:ss')}`,
    timezone: timeZone,
    distance: result.distanceM,
    time: result.timeTenths,
    stroke_rate: result.strokeRate ?? undefined,
    comments: result.notes ?? '',
    ...(result.intervals ? intervalFields(result) : { workout_type: `${FIXED[result.fixed]}Splits` }),
});
