import { removeMember } from '../../steps/removeMember.js';
import { findMember } from './memberQueries.js';
import { lockClub } from './queries.js';

export const leaveClub = async ({ db, club, member }) => {
    await lockClub(db, club.id);
    await removeMember(db, await findMember(db, club.id, member.id));
};
