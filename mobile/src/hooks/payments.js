import {
    cancelTopUp,
    payCharges,
    readAllCharges,
    readCharges,
    readCheckout,
    readLedger,
    readPaymentOptions,
    requestTopUp,
    startCheckout,
} from '../api/payments';
import { useClubPages, useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

// A top-up has no due date, and goes last.
const dueDateOf = ({ dueDate }) => dueDate ?? 'never';
const longestDueFirst = (charges) =>
    [...charges].sort((a, b) => dueDateOf(a).localeCompare(dueDateOf(b)) || a.seq - b.seq);

// These three read the caller's own money unless they are given a member.
export const useUnpaidCharges = (memberId) =>
    useClubQuery(['payments', 'charges'], readAllCharges, {
        params: { memberId, only: 'unpaid' },
        select: longestDueFirst,
    });

export const useSettledCharges = (memberId) =>
    useClubPages(['payments', 'charges'], readCharges, { params: { memberId, only: 'settled' } });

export const useStatement = (memberId) =>
    useClubPages(['payments', 'ledger'], readLedger, { params: { memberId, limit: 30 } });

export const useTakesCards = () =>
    useClubQuery(['club', 'paymentOptions'], readPaymentOptions).data?.takesCards ?? false;

export const useCheckout = (id) =>
    useClubQuery(['payments', 'checkout', id], (clubId, options) => readCheckout(clubId, id, options), {
        staleTime: 0,
        meta: { keepOffline: false },
    });

export const useMoneySave = (write) => useSave(write, ['payments', 'me']);

export const useStartCheckout = () => useSave(startCheckout);

export const usePayCharges = () => useMoneySave(payCharges);

export const useTopUp = () => useMoneySave(requestTopUp);

export const useCancelTopUp = () => useMoneySave(cancelTopUp);
