import moment from 'moment-timezone';

export const DEFAULT_TIME_ZONE = 'Europe/London';
export const DAY = 'YYYY-MM-DD';

/** The zone's proper spelling, or null when there is no such zone. */
export const readTimeZone = (typed) => moment.tz.zone(typed.trim().replace(/\s+/g, '_'))?.name ?? null;

export const millis = (instant) => new Date(instant).getTime();

/** Reckons and words times in a club's zone. Each function takes an instant or a YYYY-MM-DD day. */
export const clubTime = (timeZone) => {
    // Date reads an instant many times faster than moment does, which a long list feels.
    const at = (when = Date.now()) =>
        moment.tz(typeof when === 'string' && when.endsWith('Z') ? millis(when) : when, timeZone);
    const worded = (pattern) => (when) => at(when).format(pattern);
    const dated = (pattern) => (when) => {
        const local = at(when);
        return local.format(local.year() === at().year() ? pattern : `${pattern} YYYY`);
    };
    const day = worded(DAY);
    const clock = worded('HH:mm');
    const shortDay = dated('ddd D MMM');

    return {
        timeZone,
        at,
        day,
        clock,
        shortDay,
        longDay: dated('ddd D MMMM'),
        nearDay: (when) =>
            ({ [day()]: 'Today', [day(at().subtract(1, 'day'))]: 'Yesterday' })[day(when)] ?? shortDay(when),
        dayAndClock: (when) => `${shortDay(when)}, ${clock(when)}`,
        span: (start, end) =>
            day(start) === day(end)
                ? `${clock(start)}–${clock(end)}`
                : `${clock(start)} to ${shortDay(end)}, ${clock(end)}`,
        recently: (when) =>
            at(when).calendar(at(), {
                sameDay: '[Today], HH:mm',
                lastDay: '[Yesterday], HH:mm',
                nextDay: '[Tomorrow], HH:mm',
                nextWeek: `[${shortDay(when)}]`,
                lastWeek: `[${shortDay(when)}]`,
                sameElse: `[${shortDay(when)}]`,
            }),
    };
};
