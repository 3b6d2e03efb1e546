import moment from 'moment-timezone';
import { DAY, millis } from './clubTime.js';
import { endFault } from './sessions.js';

export const MAX_REPEATS = 52;

const WEEK_MS = 7 * 86_400_000;

const weeksAfter = (day, weeks) => moment.utc(day).add(weeks, 'weeks').format(DAY);

export const lastRepeatDay = (firstDay) => weeksAfter(firstDay, MAX_REPEATS - 1);

/** The `{days}` of a weekly repeat, its last day included, or a `{refusal}`. */
export const planRepeat = (firstDay, untilDay) => {
    const count = Math.floor((millis(untilDay) - millis(firstDay)) / WEEK_MS) + 1;
    if (count < 1) return { refusal: { code: 'invalid', message: 'A repeat cannot end before its first date.' } };
    if (count <= MAX_REPEATS) return { days: Array.from({ length: count }, (_, week) => weeksAfter(firstDay, week)) };

    const lastDate = lastRepeatDay(firstDay);
    const message = `A series has at most ${MAX_REPEATS} dates, so its last can be ${moment.utc(lastDate).format('ddd D MMM YYYY')}.`;
    return { refusal: { code: 'too_many_repeats', message, lastDate } };
};

// What the club's clocks read, as a number that takes no notice of their changing.
const onTheClock = (time, instant) => millis(instant) + time.at(instant).utcOffset() * 60_000;

const later = (time, instant, clockMs) =>
    clockMs === 0
        ? millis(instant)
        : moment
              .utc(onTheClock(time, instant) + clockMs)
              .tz(time.timeZone, true)
              .valueOf();

// Where the shifts leave no proper end, as in the hour that spring skips, the session is as long as `model`.
const shifted = (time, session, shifts, model) => {
    const start = later(time, session.start, shifts.start);
    const byTheClock = later(time, session.end, shifts.end);
    const end = endFault({ start, end: byTheClock }) ? start + millis(model.end) - millis(model.start) : byTheClock;
    return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
};

/** The `{start, end}` of a session some weeks on, at the same local times. */
export const weeksOn = (time, session, weeks) =>
    shifted(time, session, { start: weeks * WEEK_MS, end: weeks * WEEK_MS }, session);

/** The `{start, end}` of a session once it has made the same local move as another made from `before` to `after`. */
export const movedAlike = (time, session, before, after) => {
    const shiftOf = (edge) => onTheClock(time, after[edge]) - onTheClock(time, before[edge]);
    return shifted(time, session, { start: shiftOf('start'), end: shiftOf('end') }, after);
};

/** "This and later": a session, then those of its series that follow it and are neither cancelled nor over. */
export const thisAndLater = (session, series) => [
    session,
    ...series
        .filter((each) => each.status === 'scheduled' && millis(each.start) > millis(session.start))
        .sort((a, b) => millis(a.start) - millis(b.start)),
];
