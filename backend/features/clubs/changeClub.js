import { announceStale, rooms } from '../../live/announce.js';
import { listPermissions, savePermission } from './permissionQueries.js';
import { findClub, lockClub, renewJoinCode, saveClub } from './queries.js';

export const changeClub = async ({ db, club, body }) => {
    await saveClub(db, { ...(await lockClub(db, club.id)), ...body });
    announceStale(db, rooms.club(club.id), ['club', 'me', 'conditions']);
    return findClub(db, club.id);
};

export const replaceJoinCode = async ({ db, club }) => {
    await renewJoinCode(db, club.id);
    announceStale(db, rooms.club(club.id), ['club']);
    return findClub(db, club.id);
};

export const changePermission = async ({ db, club, body }) => {
    await savePermission(db, club.id, body);
    announceStale(db, rooms.club(club.id), ['permissions', 'me']);
    return listPermissions(db, club.id);
};
