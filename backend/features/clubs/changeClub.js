import { announceStale, rooms } from '../../live/announce.js';
import { findClub, lockClub, saveClub } from './queries.js';

export const changeClub = async ({ db, club, body }) => {
    await saveClub(db, { ...(await lockClub(db, club.id)), ...body });
    announceStale(db, rooms.club(club.id), ['club', 'me']);
    return findClub(db, club.id);
};
