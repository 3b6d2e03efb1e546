import { changeRoute, readChallenge, readLeaderboard, startChallenge } from '../api/globe';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

export const useChallenge = () => useClubQuery(['challenge'], readChallenge);

export const useLeaderboard = () => useClubPages(['challenge', 'leaderboard'], readLeaderboard);

export const useChooseRoute = ({ status }) =>
    useSave(status === 'active' ? changeRoute : startChallenge, ['challenge']);
