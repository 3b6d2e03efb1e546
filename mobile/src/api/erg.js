import client from './client';

const results = (clubId) => `/clubs/${clubId}/erg-results`;

export const readErgResults = (clubId, options) => client.get(results(clubId), options);

export const readErgResult = (clubId, id, options) => client.get(`${results(clubId)}/${id}`, options);

export const readErgBests = (clubId, options) => client.getAll(`/clubs/${clubId}/erg-bests`, options);

export const postErgResult = (clubId, result, options) => client.post(results(clubId), result, options);

export const changeErgResult = (clubId, { id, ...changes }) => client.patch(`${results(clubId)}/${id}`, changes);

export const removeErgResult = (clubId, id) => client.delete(`${results(clubId)}/${id}`);
