import { useQueryClient } from '@tanstack/react-query';
import { changeErgResult, readErgBests, readErgResult, readErgResults, removeErgResult } from '../api/erg';
import { useClubScope } from '../context/MembershipContext';
import { hideErgResult, listedErgResult, showErgResult } from '../services/ergCache';
import { resultLabel } from '../utils/ergWords';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useOutbox, useOutboxEntries } from './useOutbox';
import { useSave } from './useSave';

const TOUCHED_BY_A_RESULT = ['erg', 'challenge'];

export const useErgResults = () => useClubPages(['erg', 'list'], readErgResults, { params: { limit: 50 } });

export const useErgBests = () => useClubQuery(['erg', 'bests'], readErgBests);

/** A result opens at once, signal or not, from its row in the log or among the bests. */
export const useErgResult = (id, { enabled }) => {
    const { clubId } = useClubScope();
    const queryClient = useQueryClient();
    const query = useClubQuery(['erg', 'result', id], (_, options) => readErgResult(clubId, id, options), {
        enabled,
        meta: { keepOffline: false },
    });
    return query.data ? query : { ...query, data: listedErgResult(queryClient, clubId, id) };
};

/** The open club's results that are waiting in the outbox, or were refused. */
export const useErgEntries = () => {
    const { clubId } = useClubScope();
    return useOutboxEntries((entry) => entry.kind === 'erg' && entry.clubId === clubId);
};

/** Puts a new result in the outbox, in place of the `refused` entry that it corrects, if any. */
export const useLogErgResult = () => {
    const { clubId, time } = useClubScope();
    const outbox = useOutbox();
    return (body, refused) =>
        outbox
            .add({ kind: 'erg', clubId, label: resultLabel(body, time), body, subject: refused?.subject })
            .catch(() => {
                throw new Error('Not saved. Free some space on this phone, then try again.');
            });
};

export const useChangeErgResult = () => {
    const queryClient = useQueryClient();
    return useSave(async (clubId, changes) => {
        const result = await changeErgResult(clubId, changes);
        await showErgResult(queryClient, clubId, result);
        return result;
    }, TOUCHED_BY_A_RESULT);
};

export const useRemoveErgResult = () => {
    const queryClient = useQueryClient();
    return useSave(async (clubId, id) => {
        await removeErgResult(clubId, id);
        await hideErgResult(queryClient, clubId, id);
    }, TOUCHED_BY_A_RESULT);
};
