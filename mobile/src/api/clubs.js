import client from './client';

export const readClub = (clubId, options) => client.get(`/clubs/${clubId}`, options);

export const changeClub = (clubId, changes) => client.patch(`/clubs/${clubId}`, changes);

export const replaceJoinCode = (clubId, _input, options) => client.post(`/clubs/${clubId}/join-code`, {}, options);

export const readOverview = (clubId, options) => client.get(`/clubs/${clubId}/overview`, options);

export const readMembers = (clubId, options) => client.get(`/clubs/${clubId}/members`, options);

export const readMember = (clubId, id, options) => client.get(`/clubs/${clubId}/members/${id}`, options);

export const changeMember = (clubId, { id, ...changes }) => client.patch(`/clubs/${clubId}/members/${id}`, changes);

export const readPermissions = (clubId, options) => client.getAll(`/clubs/${clubId}/permissions`, options);

export const changePermission = (clubId, permission) => client.put(`/clubs/${clubId}/permissions`, permission);
