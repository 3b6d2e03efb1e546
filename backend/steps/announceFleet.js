import { announceStale, rooms } from '../live/announce.js';

export const announceFleet = (db, clubId) => announceStale(db, rooms.club(clubId), ['fleet', 'diary']);
