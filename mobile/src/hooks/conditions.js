import { findGauges, readConditions, saveGauge } from '../api/conditions';
import { useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

const REFRESH_MS = 5 * 60_000;

/** Under the club's topic, since a new gauge or position changes them too. */
export const useConditions = () =>
    useClubQuery(['club', 'conditions'], readConditions, { refetchInterval: REFRESH_MS });

export const useGaugeSearch = () => useSave(findGauges);

export const useSaveGauge = () => useSave(saveGauge, ['club']);
