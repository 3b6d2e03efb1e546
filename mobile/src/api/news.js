import client from './client';

export const readNews = (clubId, options) => client.get(`/clubs/${clubId}/news`, options);

export const readPost = (clubId, id, options) => client.get(`/clubs/${clubId}/news/${id}`, options);

export const savePost = (clubId, { id, ...post }, options) =>
    id ? client.patch(`/clubs/${clubId}/news/${id}`, post) : client.post(`/clubs/${clubId}/news`, post, options);

export const deletePost = (clubId, id) => client.delete(`/clubs/${clubId}/news/${id}`);
