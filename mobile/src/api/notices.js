import client from './client';

export const readNotices = (clubId, options) => client.get(`/clubs/${clubId}/notices`, options);

export const readUnreadNotices = (clubId, options) => client.get(`/clubs/${clubId}/notices/unread`, options);

export const markNoticesRead = (clubId, upTo) => client.post(`/clubs/${clubId}/notices/read`, upTo);

export const readNoticeSettings = (options) => client.get('/me/notice-settings', options);

export const muteTopic = (choice) => client.put('/me/notice-settings', choice);
