// A span is anything with a `start` and an `end`: a session, a booking, a use of a boat.
import { millis } from './clubTime.js';

/** What is wrong with the end of a span that lasts at most `maxDays`, or null. */
export const spanFault = ({ start, end }, noun, maxDays) => {
    const days = (millis(end) - millis(start)) / 86_400_000;
    if (days <= 0) return 'The end must be after the start.';
    return days > maxDays ? `A ${noun} lasts at most ${maxDays} days.` : null;
};

/** The arguments of the zod refinement that puts such a fault beside the end. */
export const checkingEnd = (faultOf) => [
    (span) => !faultOf(span),
    { path: ['end'], error: (issue) => faultOf(issue.input) },
];

/** One span may end at the moment the next begins. */
export const overlaps = (a, b) => millis(a.start) < millis(b.end) && millis(b.start) < millis(a.end);

/** A span as a form holds it: days and clock readings in the club's time. */
export const spanAsPicked = (time, { start, end }) => ({
    day: time.day(start),
    start: time.clock(start),
    endDay: time.day(end),
    end: time.clock(end),
});

export const pickedSpan = (time, { day, start, endDay, end }) => ({
    start: time.at(`${day} ${start}`).toISOString(),
    end: time.at(`${endDay} ${end}`).toISOString(),
});
