// The arithmetic of an erg result. An effort is anything with `distanceM` and `timeTenths`.
export const SPLIT_M = 500;

/** Tenths of a second for 500 m, truncated as on the monitor. */
export const paceOf = ({ distanceM, timeTenths }) => Math.floor((timeTenths * SPLIT_M) / distanceM);

/** From the exact pace, not the truncated one. */
export const wattsOf = ({ distanceM, timeTenths }) => Math.round(2.8 / (timeTenths / 10 / distanceM) ** 3);

/** The work of a set of intervals. Rests do not count. */
export const totalOf = (intervals) => ({
    distanceM: intervals.reduce((sum, interval) => sum + interval.distanceM, 0),
    timeTenths: intervals.reduce((sum, interval) => sum + interval.timeTenths, 0),
});

/** Each interval with its own pace, or else even 500 m splits that add up to the whole. */
export const splitsOf = (result) => {
    const { intervals, distanceM, timeTenths } = result;
    if (intervals) return intervals.map((interval) => ({ ...interval, paceTenths: paceOf(interval) }));

    const timeAt = (mark) => Math.floor((timeTenths * mark) / distanceM);
    return Array.from({ length: Math.ceil(distanceM / SPLIT_M) }, (_, index) => {
        const [from, to] = [index * SPLIT_M, Math.min((index + 1) * SPLIT_M, distanceM)];
        return { distanceM: to - from, timeTenths: timeAt(to) - timeAt(from), paceTenths: paceOf(result) };
    });
};

/** The field that the monitor was set to. */
export const TARGET_FIELD = { distance: 'distanceM', time: 'timeTenths' };

export const targetsOf = (result) => (result.intervals ?? [result]).map((effort) => effort[TARGET_FIELD[result.fixed]]);

/** Results compete for a PB only when this is the same. */
export const workoutOf = (result) => [result.kind, result.fixed, ...targetsOf(result)].join('/');

/** Lower is better: the time over a set distance, or minus the metres in a set time. */
export const scoreOf = ({ fixed, distanceM, timeTenths }) => (fixed === 'distance' ? timeTenths : -distanceM);
