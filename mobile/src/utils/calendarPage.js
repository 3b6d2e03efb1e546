import { DAY, millis } from '../../../rules/clubTime';

const daysAfter = (day, count) => new Date(Date.parse(day) + count * 86_400_000).toISOString().slice(0, 10);

/** The month or the Monday-to-Sunday week that holds `day`: its title, its days, and those days in rows of seven. */
export const calendarPage = (time, view, day) => {
    const first = time.at(day).startOf(view === 'month' ? 'month' : 'isoWeek');
    const length = view === 'month' ? first.daysInMonth() : 7;
    const days = Array.from({ length }, (_, index) => daysAfter(first.format(DAY), index));
    const blanks = first.isoWeekday() - 1;
    const weeks = Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
        Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - blanks] ?? null),
    );
    const title =
        view === 'month'
            ? first.format('MMMM YYYY')
            : `${first.format('D MMM')} – ${time.at(days[6]).format('D MMM YYYY')}`;
    return { title, days, weeks };
};

/** Sessions by the days that they touch, so that a training camp shows on each of its own. */
export const sessionsByDay = (time, sessions) => {
    const byDay = {};
    for (const session of sessions) {
        const lastDay = time.day(millis(session.end) - 1);
        for (let day = time.day(session.start); day <= lastDay; day = daysAfter(day, 1)) {
            (byDay[day] ??= []).push(session);
        }
    }
    return byDay;
};
