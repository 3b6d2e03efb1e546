import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { joinClub, leaveClub, readInvitation, readMe, renameMe } from '../api/accounts';
import { useAccount } from '../context/AccountContext';
import { openedLink } from '../services/openedLink';
import { prefer } from '../services/preferences';
import { useMe } from './account';
import { usePreference } from './usePreference';
import { useSave } from './useSave';

const useChoiceName = () => `openClub/${useAccount().accountId}`;

export const useActiveMemberships = () => useMe().data?.memberships.filter(({ status }) => status === 'active') ?? [];

/** Gives the function that opens another of the account's clubs, by its id. */
export const useSwitchClub = () => {
    const name = useChoiceName();
    return useCallback((clubId) => prefer(name, clubId), [name]);
};

/** The membership whose club is open: the one last chosen on this phone, or the only one. */
export const useOpenMembership = () => {
    const queryClient = useQueryClient();
    const switchClub = useSwitchClub();
    const active = useActiveMemberships();
    const [chosenId] = usePreference(useChoiceName());
    const open = active.length === 1 ? active[0] : active.find(({ clubId }) => clubId === chosenId);
    const openId = open?.clubId ?? null;
    const hasMoved = useMe().data !== undefined && openId !== chosenId;

    // The choice is noted so that a second club's approval interrupts nothing. A club that was left is forgotten.
    useEffect(() => {
        if (!hasMoved) return;
        if (chosenId) queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[1] === chosenId });
        switchClub(openId);
    }, [hasMoved, chosenId, openId, queryClient, switchClub]);

    return open;
};

export const useOpenedLink = () => useStore(openedLink).link;

export const useInvitation = (code) =>
    useQuery({
        queryKey: ['invitation', code],
        queryFn: ({ signal }) => readInvitation(code, { signal }),
        retry: false,
        meta: { keepOffline: false },
    });

/** Gives the function that asks to join a club. A club that needs no approval opens at once. */
export const useJoinClub = () => {
    const queryClient = useQueryClient();
    const switchClub = useSwitchClub();
    return async ({ name, ...details }) => {
        if (name) await renameMe(name);
        const member = await joinClub(details);
        queryClient.setQueryData(['me'], await readMe());
        if (member.status === 'active') switchClub(member.clubId);
        return member;
    };
};

export const useLeaveClub = () => useSave(leaveClub, ['me']);
