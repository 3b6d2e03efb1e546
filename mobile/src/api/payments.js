import client from './client';

export const readCharges = (clubId, options) => client.get(`/clubs/${clubId}/charges`, options);

export const readAllCharges = (clubId, options) => client.getAll(`/clubs/${clubId}/charges`, options);

export const readLedger = (clubId, options) => client.get(`/clubs/${clubId}/ledger`, options);

export const readPaymentOptions = (clubId, options) => client.get(`/clubs/${clubId}/payment-options`, options);

export const readCheckout = (clubId, id, options) => client.get(`/clubs/${clubId}/checkouts/${id}`, options);

export const startCheckout = (clubId, charges, options) => client.post(`/clubs/${clubId}/checkouts`, charges, options);

export const payCharges = (clubId, payment, options) => client.post(`/clubs/${clubId}/payments`, payment, options);

export const requestTopUp = (clubId, topUp, options) => client.post(`/clubs/${clubId}/topups`, topUp, options);

export const cancelTopUp = (clubId, id, options) => client.post(`/clubs/${clubId}/topups/${id}/cancel`, {}, options);
