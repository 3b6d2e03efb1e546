import { overlaps } from '../../../rules/spans';

const FIRST_HOUR = 8;
const LAST_HOUR = 21;
const USUAL_MINUTES = 90;

const likelyStart = (time, day) => {
    const now = time.at().startOf('minute');
    if (day > time.day(now)) return time.at(day).hour(FIRST_HOUR);
    if (now.hour() >= LAST_HOUR) return now.add(1, 'day').hour(FIRST_HOUR).minute(0);
    return now.add(30 - (now.minute() % 30), 'minutes');
};

/** The times that a form first offers on a day: its morning, or today the next half hour, or the first gap after that. */
export const likelySpan = (time, day = time.day(), taken = []) => {
    const from = (start) => ({ start, end: time.at(start).add(USUAL_MINUTES, 'minutes') });
    return taken.reduce((span, use) => (overlaps(span, use) ? from(use.end) : span), from(likelyStart(time, day)));
};
