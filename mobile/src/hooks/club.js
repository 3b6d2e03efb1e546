import { readClub } from '../api/clubs';
import { useClubQuery } from './useClubQuery';

export const useClub = () => useClubQuery(['club'], readClub);
