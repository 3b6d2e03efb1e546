import client from './client';

export const readClub = (clubId, options) => client.get(`/clubs/${clubId}`, options);
