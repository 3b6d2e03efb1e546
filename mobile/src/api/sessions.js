import client from './client';

export const readSessions = (clubId, options) => client.getAll(`/clubs/${clubId}/sessions`, options);

export const readUpcoming = (clubId, options) => client.getAll(`/clubs/${clubId}/upcoming`, options);

export const readSession = (clubId, id, options) => client.get(`/clubs/${clubId}/sessions/${id}`, options);

export const readSquads = (clubId, options) => client.getAll(`/clubs/${clubId}/squads`, options);

export const callOffSession = (clubId, { id, ...details }, options) =>
    client.post(`/clubs/${clubId}/sessions/${id}/cancel`, details, options);
