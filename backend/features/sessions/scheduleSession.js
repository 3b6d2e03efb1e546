import { clubTime } from '../../../rules/clubTime.js';
import { planRepeat, weeksOn } from '../../../rules/repeats.js';
import { wholeList } from '../../database/paging.js';
import { announceSessions } from '../../live/announce.js';
import { invalid, Refusal } from '../../support/refusal.js';
import { insertSessions } from './queries.js';
import { insertSeries } from './seriesQueries.js';
import { settledFields } from './settledFields.js';
import { viewSessions } from './viewQueries.js';

const startSeries = async (db, club, first) => {
    const time = clubTime(club.timeZone);
    const { days, refusal } = planRepeat(time.day(first.start), first.repeatUntil);
    if (refusal?.code === 'invalid') throw invalid({ repeatUntil: refusal.message });
    if (refusal) throw new Refusal(refusal.code, refusal.message, refusal);

    const { id } = await insertSeries(db, {
        weekday: time.at(first.start).isoWeekday(),
        time: time.clock(first.start),
        untilDate: first.repeatUntil,
    });
    return days.map((_, week) => ({ ...first, ...weeksOn(time, first, week), seriesId: id }));
};

export const scheduleSession = async ({ db, club, member, body }) => {
    const first = { coachId: member.id, feePence: 0, ...(await settledFields(db, club.id, body)) };
    const made = await insertSessions(db, club.id, first.repeatUntil ? await startSeries(db, club, first) : [first]);
    const ids = made.map((session) => session.id);
    announceSessions(db, made);
    return wholeList(await viewSessions(db, member, ids));
};
