import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasStarted, isOver } from '../../../rules/sessions';
import { readUnanswered } from '../api/attendance';
import {
    callOffSession,
    changeSession,
    readSession,
    readSessions,
    readSquads,
    readUpcoming,
    saveLineUp,
    scheduleSession,
    scrapSession,
} from '../api/sessions';
import { useClubScope } from '../context/MembershipContext';
import { listedSession } from '../services/scheduleCache';
import { clubQuery, useClubQuery } from './useClubQuery';
import { usePreference } from './usePreference';
import { useSave } from './useSave';

const sessionQuery = (clubId, id) =>
    clubQuery(clubId, ['session', id], (_, options) => readSession(clubId, id, options));

const monthQuery = ({ clubId, time }, day) => {
    const start = time.at(day).startOf('month');
    const params = { from: start.toISOString(), to: start.clone().add(1, 'month').toISOString() };
    return clubQuery(clubId, ['sessions', 'month'], readSessions, { params });
};

export const useUpcomingSessions = () => useClubQuery(['sessions', 'upcoming'], readUpcoming);

const asOneQuery = (months) => {
    const missing = months.find((month) => month.data === undefined);
    if (missing) return { ...missing };
    const byId = new Map(months.flatMap((month) => month.data).map((session) => [session.id, session]));
    return { data: [...byId.values()], dataUpdatedAt: Math.min(...months.map((month) => month.dataUpdatedAt)) };
};

/** The sessions of the month, or the two months, that a span of days touches. */
export const useSessionsAround = (firstDay, lastDay) => {
    const scope = useClubScope();
    const days = firstDay.slice(0, 7) === lastDay.slice(0, 7) ? [firstDay] : [firstDay, lastDay];
    return useQueries({ queries: days.map((day) => monthQuery(scope, day)), combine: asOneQuery });
};

/** Until its details arrive, a session is drawn from its row in a list, without `attendance` or `crews`. */
export const useSession = (id) => {
    const { clubId } = useClubScope();
    const queryClient = useQueryClient();
    const query = useQuery(sessionQuery(clubId, id));
    return query.data ? query : { ...query, data: listedSession(queryClient, clubId, id) };
};

export const useUnanswered = (id) =>
    useClubQuery(['session', id, 'unanswered'], (clubId, options) => readUnanswered(clubId, id, options));

/** The club's squads, and the one that this phone remembers while the club still has it. */
export const useSquads = () => {
    const { data: squads = [] } = useClubQuery(['squads'], readSquads);
    const [remembered, chooseSquad] = usePreference(`squad/${useClubScope().memberId}`);
    return { squads, squad: squads.includes(remembered) ? remembered : null, chooseSquad };
};

export const useScheduleSession = () => useSave(scheduleSession, ['sessions', 'squads']);

export const useChangeSession = () => useSave(changeSession, ['session', 'sessions', 'squads', 'diary']);

export const useScrapSession = () => useSave(scrapSession, ['sessions', 'squads', 'diary']);

export const useSaveLineUp = () => useSave(saveLineUp, ['session', 'sessions', 'diary']);

export const useCancelSession = () => useSave(callOffSession, ['session', 'sessions', 'me']);

const DAYS_KEPT_IN_FULL = 14;

// Each is asked for only once the one before is in, since a month says which sessions come next.
function* queriesWorthKeeping(queryClient, scope, upcoming) {
    const { clubId, time } = scope;
    const horizon = time.at().add(DAYS_KEPT_IN_FULL, 'days').valueOf();
    for (const { id } of upcoming) yield sessionQuery(clubId, id);
    for (const ahead of [0, 1]) {
        const month = monthQuery(scope, time.at().add(ahead, 'months'));
        yield month;
        for (const session of queryClient.getQueryData(month.queryKey) ?? []) {
            if (!isOver(session, Date.now()) && hasStarted(session, horizon)) yield sessionQuery(clubId, session.id);
        }
    }
}

/** Fetches the coming sessions' details and two months of the calendar, so that they open with no signal. */
export const useScheduleKeptOffline = () => {
    const scope = useClubScope();
    const queryClient = useQueryClient();
    const { data: upcoming, dataUpdatedAt } = useUpcomingSessions();

    useEffect(() => {
        if (!upcoming) return undefined;
        const wanted = queriesWorthKeeping(queryClient, scope, upcoming);
        // One at a time, which leaves a thin connection free for the member's own taps.
        const fetchInTurn = async () => {
            for (const query of wanted) await queryClient.prefetchQuery({ ...query, staleTime: Infinity });
        };
        fetchInTurn();
        return () => void wanted.return();
    }, [scope, queryClient, upcoming, dataUpdatedAt]);
};
