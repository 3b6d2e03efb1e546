import client from './client';

export const readTreasury = (clubId, options) => client.get(`/clubs/${clubId}/treasury`, options);

export const readBalances = (clubId, options) => client.get(`/clubs/${clubId}/balances`, options);

export const readBalance = (clubId, memberId, options) => client.get(`/clubs/${clubId}/balances/${memberId}`, options);

export const readWaitingTopUps = (clubId, options) => client.get(`/clubs/${clubId}/topups`, options);

export const readLateWithdrawals = (clubId, options) => client.get(`/clubs/${clubId}/late-withdrawals`, options);

export const chargeMembers = (clubId, charge, options) => client.post(`/clubs/${clubId}/charges`, charge, options);

/** `action` is 'pay' (by bank), 'undo', 'void', 'refund' or 'keep'. */
export const actOnCharge = (clubId, { id, action }, options) =>
    client.post(`/clubs/${clubId}/charges/${id}/${action}`, action === 'pay' ? { method: 'bank' } : {}, options);

export const adjustBalance = (clubId, entry, options) => client.post(`/clubs/${clubId}/ledger`, entry, options);

export const remindDebtors = (clubId, _nothing, options) => client.post(`/clubs/${clubId}/reminders`, {}, options);
