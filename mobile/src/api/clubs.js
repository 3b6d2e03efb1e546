import client from './client';

export const readClub = (clubId, options) => client.get(`/clubs/${clubId}`, options);

export const readMembers = (clubId, options) => client.get(`/clubs/${clubId}/members`, options);
