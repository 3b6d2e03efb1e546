import { findGauges, readConditions } from '../api/conditions';
import { useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

const REFRESH_MS = 5 * 60_000;

export const useConditions = () => useClubQuery(['conditions'], readConditions, { refetchInterval: REFRESH_MS });

export const useGaugeSearch = () => useSave(findGauges);
