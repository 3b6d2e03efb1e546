import client from './client';

export const readConditions = (clubId, options) => client.get(`/clubs/${clubId}/conditions`, options);

export const findGauges = (clubId, params) => client.getAll(`/clubs/${clubId}/gauges`, { params });
