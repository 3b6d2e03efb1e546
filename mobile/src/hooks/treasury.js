import {
    actOnCharge,
    adjustBalance,
    chargeMembers,
    readBalance,
    readBalances,
    readLateWithdrawals,
    readTreasury,
    readWaitingTopUps,
    remindDebtors,
} from '../api/treasury';
import { showToast } from '../services/toast';
import { actionInWords } from '../utils/chargeWords';
import { useMoneySave } from './payments';
import { searching, useClubPages, useClubQuery } from './useClubQuery';

export const useTreasury = () => useClubQuery(['payments', 'treasury'], readTreasury);

export const useBalances = (search) => useClubPages(['payments', 'balances'], readBalances, searching(search));

export const useBalance = (memberId) =>
    useClubQuery(['payments', 'balance', memberId], (clubId, options) => readBalance(clubId, memberId, options));

export const useWaitingTopUps = () => useClubPages(['payments', 'topUps'], readWaitingTopUps);

export const useLateWithdrawals = () => useClubPages(['payments', 'lateWithdrawals'], readLateWithdrawals);

export const useChargeMembers = () => useMoneySave(chargeMembers);

export const useAdjustBalance = () => useMoneySave(adjustBalance);

export const useRemindDebtors = () => useMoneySave(remindDebtors);

/** `act(action)` does a treasurer's action to a charge and says so. When it fails, `error` says why. */
export const useChargeActions = (charge, onDone) => {
    const { mutateAsync, error } = useMoneySave(actOnCharge);
    const act = async (action) => {
        const changed = await mutateAsync({ id: charge.id, action }).catch(() => null);
        if (!changed) return;
        showToast(actionInWords(action, charge).done);
        onDone?.();
    };
    return { act, error };
};
