import { DAY } from '../../../rules/clubTime';

/** The month or the Monday-to-Sunday week that holds `day`: its title, its days, and those days in rows of seven. */
export const calendarPage = (time, view, day) => {
    const first = time.at(day).startOf(view === 'month' ? 'month' : 'isoWeek');
    const length = view === 'month' ? first.daysInMonth() : 7;
    const days = Array.from({ length }, (_, index) => first.clone().add(index, 'days').format(DAY));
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
        for (const day = time.at(session.start).startOf('day'); day.isBefore(session.end); day.add(1, 'day')) {
            (byDay[day.format(DAY)] ??= []).push(session);
        }
    }
    return byDay;
};
