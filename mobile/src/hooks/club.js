import { readClub, readMembers } from '../api/clubs';
import { searching, useClubPages, useClubQuery } from './useClubQuery';

export const useClub = () => useClubQuery(['club'], readClub);

export const useMembers = ({ search, status = 'active' } = {}) =>
    useClubPages(['members'], readMembers, searching(search, { status }));
