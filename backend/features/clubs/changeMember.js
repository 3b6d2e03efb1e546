import { may } from '../../../rules/permissions.js';
import { announceMembership, announceSessions, announceStale, rooms } from '../../live/announce.js';
import { releasePlaces } from '../../steps/releasePlaces.js';
import { found, notAllowed, Refusal } from '../../support/refusal.js';
import { withdrawFrom } from '../attendance/queries.js';
import { lockSessionsToCome } from '../sessions/queries.js';
import { countOwners, findMember, lockMembers, saveMember } from './memberQueries.js';
import { memberViewFor } from './memberView.js';
import { requireRoomForOneMore } from './planLimit.js';
import { lockClub } from './queries.js';

const isActiveOwner = (member) => member.status === 'active' && may(member, 'owner');

const releaseCommitments = async (db, member) => {
    const toCome = await lockSessionsToCome(db, member.clubId);
    await lockMembers(db, member.clubId, [member.id]);
    const sessions = await withdrawFrom(db, toCome, member.id);
    await releasePlaces(
        db,
        sessions.map((session) => ({ session, member })),
    );
    announceSessions(db, sessions);
};

export const changeMember = async ({ db, club, member: manager, params, body }) => {
    await lockClub(db, club.id);
    const before = found(await findMember(db, club.id, params.id), 'member');
    const after = { ...before, ...body };
    if (after.status === 'removed') after.roles = ['member'];

    const losesOwner = isActiveOwner(before) && !isActiveOwner(after);
    if ((body.roles || losesOwner) && !may(manager, 'owner')) {
        throw notAllowed('Only an owner can change roles or remove an owner.');
    }
    if (losesOwner && (await countOwners(db, club.id)) === 1) {
        throw new Refusal('last_owner', 'A club needs an owner. Make someone else an owner first.');
    }
    if (after.status === 'active' && before.status !== 'active') await requireRoomForOneMore(db, club.id);
    if (after.status === 'removed' && before.status === 'active') await releaseCommitments(db, before);

    const saved = await saveMember(db, after);
    announceMembership(db, saved);
    announceStale(db, rooms.club(club.id), ['members', 'club']);
    return memberViewFor(manager, club)(saved);
};
