import client from './client';

const LOGBOOK = '/me/logbook';

export const readLogbook = (options) => client.get(LOGBOOK, options);

export const requestLogbookLink = (choices) => client.post(LOGBOOK, choices);

export const changeLogbook = (choices) => client.patch(LOGBOOK, choices);

export const disconnectLogbook = () => client.delete(LOGBOOK);
