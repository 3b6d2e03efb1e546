import client from './client';

export const postAnswer = (sessionId, answer, options) =>
    client.post(`/sessions/${sessionId}/attendance`, answer, options);

export const readUnanswered = (clubId, sessionId, options) =>
    client.getAll(`/clubs/${clubId}/sessions/${sessionId}/unanswered`, options);
