import { requestTopUp } from '../api/payments';
import { useSave } from './useSave';

export const useTopUp = () => useSave(requestTopUp, ['payments']);
