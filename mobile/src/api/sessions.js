import client from './client';

export const readSessions = (clubId, options) => client.getAll(`/clubs/${clubId}/sessions`, options);

export const readUpcoming = (clubId, options) => client.getAll(`/clubs/${clubId}/upcoming`, options);

export const readSession = (clubId, id, options) => client.get(`/clubs/${clubId}/sessions/${id}`, options);

export const readSquads = (clubId, options) => client.getAll(`/clubs/${clubId}/squads`, options);

export const callOffSession = (clubId, { id, ...details }, options) =>
    client.post(`/clubs/${clubId}/sessions/${id}/cancel`, details, options);

export const readReach = (clubId, id, options) => client.get(`/clubs/${clubId}/sessions/${id}/reach`, options);

export const scheduleSession = (clubId, session, options) => client.post(`/clubs/${clubId}/sessions`, session, options);

export const changeSession = (clubId, { id, ...changes }) => client.patch(`/clubs/${clubId}/sessions/${id}`, changes);

export const scrapSession = (clubId, { id, scope }) =>
    client.delete(`/clubs/${clubId}/sessions/${id}`, { params: { scope } });

export const saveLineUp = (clubId, { id, ...lineUp }, options) =>
    client.post(`/clubs/${clubId}/sessions/${id}/line-up`, lineUp, options);
