// Where shared links lead, under the server's address and under the app's own scheme alike.
export const APP_SCHEME = 'stakeboat://';

export const joiningPath = (code) => `join/${code}`;

export const sessionPath = (clubId, sessionId) => `open/${clubId}/${sessionId}`;
