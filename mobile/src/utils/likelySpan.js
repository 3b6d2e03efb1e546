const FIRST_HOUR = 8;
const LAST_HOUR = 21;
const USUAL_MINUTES = 90;

const likelyStart = (time, day) => {
    if (day > time.day()) return time.at(day).hour(FIRST_HOUR);
    const now = time.at();
    return (now.hour() < LAST_HOUR ? now.add(1, 'hour') : now.add(1, 'day').hour(FIRST_HOUR)).startOf('hour');
};

/** The times that a form first offers on a day: its morning, or today the next whole hour unless it is late. */
export const likelySpan = (time, day = time.day()) => {
    const start = likelyStart(time, day);
    return { start, end: start.clone().add(USUAL_MINUTES, 'minutes') };
};
