import client from './client';

export const logIn = (details) => client.post('/auth/login', details);

export const logOut = (options) => client.post('/auth/logout', {}, options);

export const readMe = (options) => client.get('/me', options);
