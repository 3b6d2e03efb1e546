// Settings come from the environment when the bundle is built.
export const SERVER_URL = (process.env.STAKEBOAT_SERVER_URL || 'http://localhost:3000').replace(/\/+$/, '');
export const MAPBOX_TOKEN = process.env.STAKEBOAT_MAPBOX_TOKEN || null;
