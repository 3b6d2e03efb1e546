import { z } from 'zod';
import { paceOf, totalOf } from './erg.js';
import { metres, readMetres, readTenths } from './ergTyping.js';
import { day, flag, oneOf, optionalText, typed, whole } from './fields.js';

export const MOST_INTERVALS = 50;
const FARTHEST_M = 500_000;
const LONGEST_HOURS = 48;
const LONGEST_TENTHS = LONGEST_HOURS * 36_000;
const FASTEST_PACE_TENTHS = 600;

const NO_DISTANCE = 'Enter a distance such as 2000 or 2k.';
const NO_TIME = 'Enter a time such as 7:05.3 or 7053.';
const NO_INTERVALS = 'Add at least one interval.';
const TOO_FAR = `A result can be at most ${metres(FARTHEST_M)}.`;
const TOO_LONG = `A result can be at most ${LONGEST_HOURS} hours.`;

const distanceM = z
    .int('Enter the distance in whole metres.')
    .min(1, 'The distance must be more than zero.')
    .max(FARTHEST_M, TOO_FAR);

const tenths = z.int('Enter the time in whole tenths of a second.').max(LONGEST_TENTHS, TOO_LONG);

const timeTenths = tenths.min(1, 'The time must be more than zero.');

const paceFault = (effort) =>
    paceOf(effort) < FASTEST_PACE_TENTHS && 'That is faster than 1:00.0 for 500 m. Check the time and the distance.';

const reporting = (faultsOf) => (value, context) => {
    for (const [field, message] of Object.entries(faultsOf(value))) {
        if (message) context.addIssue({ code: 'custom', path: field.split('.'), message });
    }
};

const interval = z
    .object(
        { distanceM, timeTenths, restTenths: tenths.min(0, 'A rest cannot be less than zero.').default(0) },
        'An interval needs a distance and a time.',
    )
    .superRefine(reporting((effort) => ({ timeTenths: paceFault(effort) })));

const fields = z.object({
    kind: oneOf(['piece', 'intervals', 'test']),
    fixed: oneOf(['distance', 'time']),
    date: day,
    distanceM: distanceM.optional(),
    timeTenths: timeTenths.optional(),
    intervals: z
        .array(interval, NO_INTERVALS)
        .max(MOST_INTERVALS, `A result holds up to ${MOST_INTERVALS} intervals.`)
        .nullish(),
    strokeRate: whole(10, 80).nullish(),
    notes: optionalText(1000),
    sendToLogbook: flag.optional(),
});

export const newErgResult = fields.extend({ fixed: fields.shape.fixed.default('distance') });

export const ergResultChanges = fields.partial();

const intervalFaults = (intervals) => {
    if (!intervals?.length) return { intervals: NO_INTERVALS };
    const total = totalOf(intervals);
    const last = `intervals.${intervals.length - 1}`;
    return {
        [`${last}.distanceM`]: total.distanceM > FARTHEST_M && TOO_FAR,
        [`${last}.timeTenths`]: total.timeTenths > LONGEST_TENTHS && TOO_LONG,
    };
};

const effortFaults = (result) =>
    result.kind === 'intervals'
        ? intervalFaults(result.intervals)
        : {
              intervals: result.intervals?.length > 0 && 'Only an interval session has intervals.',
              distanceM: result.distanceM === undefined && NO_DISTANCE,
              timeTenths: result.timeTenths === undefined ? NO_TIME : paceFault(result),
          };

/** A whole result, checked across its fields and against the club's date, and given its totals. */
export const ergResultIn = (time) =>
    newErgResult
        .superRefine(
            reporting((result) => ({
                ...effortFaults(result),
                date: result.date > time.day(time.at().add(1, 'day')) && 'The date cannot be after tomorrow.',
            })),
        )
        .transform((result) => ({
            ...result,
            ...(result.kind === 'intervals' ? totalOf(result.intervals) : { intervals: null }),
        }));

const typedEffort = { distanceM: typed(readMetres, NO_DISTANCE), timeTenths: typed(readTenths, NO_TIME) };

const typedRest = typed((rest) => (rest.trim() ? readTenths(rest) : 0), 'Enter a rest such as 1:30.');

const typedDetails = z.object({
    fixed: z.string(),
    date: z.string(),
    strokeRate: z.string().transform((rate) => (rate.trim() ? Number(rate) : null)),
    notes: z.string(),
    sendToLogbook: z.boolean().optional(),
});

const typedResult = z.discriminatedUnion('kind', [
    typedDetails.extend({ kind: z.enum(['piece', 'test']), ...typedEffort }),
    typedDetails.extend({
        kind: z.literal('intervals'),
        intervals: z.array(z.object({ ...typedEffort, restTenths: typedRest })),
    }),
]);

/** The same, from the text of the form. */
export const typedErgResultIn = (time) => typedResult.pipe(ergResultIn(time));

export const logbookChoices = z.object({ weightClass: oneOf(['H', 'L']) });
