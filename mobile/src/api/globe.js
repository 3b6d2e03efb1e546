import client from './client';

const challenge = (clubId) => `/clubs/${clubId}/challenge`;

export const readChallenge = (clubId, options) => client.get(challenge(clubId), options);

export const readLeaderboard = (clubId, options) => client.get(`${challenge(clubId)}/leaderboard`, options);

export const startChallenge = (clubId, choice, options) => client.post(challenge(clubId), choice, options);

export const changeRoute = (clubId, choice) => client.patch(challenge(clubId), choice);
