import { millis } from '../../../rules/clubTime';

const USUAL_FIRST_HOUR = 8;
const FEWEST_HOURS = 5;

// A boat that came back early was free from then on.
const endOf = ({ end, returnedAt }) => Math.min(millis(end), millis(returnedAt ?? end));

/**
 * Lays out a day's `entries`, which are in order of start, in hours from the top. A block is at least an hour tall,
 * so that it can be read and tapped, and moves down rather than cover the one before it.
 */
export const dayTimeline = (time, day, entries, now) => {
    const hourOf = (instant) => {
        const at = time.at(instant);
        if (time.day(at) !== day) return time.day(at) < day ? 0 : 24;
        return at.hour() + at.minute() / 60;
    };
    const spans = entries.map((entry) => ({ entry, from: hourOf(entry.start), to: hourOf(endOf(entry)) }));
    const isToday = time.day(now) === day;
    const marks = [...spans.flatMap(({ from, to }) => [from, to]), ...(isToday ? [hourOf(now)] : [])];
    const first = marks.length > 0 ? Math.floor(Math.min(24 - FEWEST_HOURS, ...marks)) : USUAL_FIRST_HOUR;
    const last = Math.ceil(Math.max(first + FEWEST_HOURS, ...marks));

    let bottom = 0;
    const blocks = spans.map(({ entry, from, to }) => {
        const top = Math.max(from - first, bottom);
        bottom = Math.max(to - first, top + 1);
        return { entry, top, height: bottom - top };
    });
    return {
        hours: Array.from({ length: last - first + 1 }, (_, index) => first + index),
        blocks,
        height: Math.max(last - first, bottom),
        nowTop: isToday ? hourOf(now) - first : null,
    };
};
