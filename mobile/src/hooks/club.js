import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import * as api from '../api/clubs';
import { useMembership } from '../context/MembershipContext';
import { readAgain } from '../services/cache';
import { searching, useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

export const useClub = () => useClubQuery(['club'], api.readClub);

export const useChangeClub = () => useSave(api.changeClub, ['club', 'me', 'conditions']);

export const useReplaceJoinCode = () => useSave(api.replaceJoinCode, ['club']);

export const useOverview = () => useClubQuery(['members', 'overview'], api.readOverview);

export const useMembers = ({ search, role, status = 'active' } = {}) =>
    useClubPages(['members'], api.readMembers, searching(search, { status, role }));

export const useMember = (id) =>
    useClubQuery(['members', id], (clubId, options) => api.readMember(clubId, id, options));

export const useChangeMember = () => useSave(api.changeMember, ['members', 'club', 'me']);

export const usePermissions = () => useClubQuery(['permissions'], api.readPermissions);

export const useChangePermission = () => useSave(api.changePermission, ['permissions']);

/** What the server shows depends on who asks, so everything is read again when the member's permissions change. */
export const useCacheFollowsPermissions = () => {
    const queryClient = useQueryClient();
    const held = useMembership().permissions.join();
    const cachedFor = useRef(held);
    useEffect(() => {
        if (cachedFor.current !== held) readAgain(queryClient);
        cachedFor.current = held;
    }, [held, queryClient]);
};
