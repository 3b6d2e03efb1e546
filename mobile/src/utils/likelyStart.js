const FIRST_HOUR = 8;
const LAST_HOUR = 21;

/** The start that a form first offers on a day: the morning, or today the next whole hour, or late at night tomorrow. */
export const likelyStart = (time, day = time.day()) => {
    if (day > time.day()) return time.at(day).hour(FIRST_HOUR);
    const now = time.at();
    return (now.hour() < LAST_HOUR ? now.add(1, 'hour') : now.add(1, 'day').hour(FIRST_HOUR)).startOf('hour');
};
