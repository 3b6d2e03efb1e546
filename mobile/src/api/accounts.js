import client from './client';

export const readSignInOptions = (options) => client.get('/auth/options', options);

export const register = (details) => client.post('/auth/register', details);

export const logIn = (details) => client.post('/auth/login', details);

export const logInWithApple = (identity) => client.post('/auth/apple', identity);

export const askForResetCode = (details) => client.post('/auth/forgot', details);

export const logInWithCode = (details) => client.post('/auth/reset', details);

export const logOut = (options) => client.post('/auth/logout', {}, options);

export const readMe = (options) => client.get('/me', options);

export const renameMe = (name) => client.patch('/me', { name });

export const deleteMe = () => client.delete('/me');

export const changePassword = (passwords) => client.put('/me/password', passwords);

export const readInvitation = (code, options) => client.get(`/invitations/${code}`, options);

export const joinClub = (details) => client.post('/clubs/join', details);

export const leaveClub = (clubId, _input, options) => client.post(`/clubs/${clubId}/leave`, {}, options);
