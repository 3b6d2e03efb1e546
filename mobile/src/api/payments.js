import client from './client';

export const requestTopUp = (clubId, topUp, options) => client.post(`/clubs/${clubId}/topups`, topUp, options);
