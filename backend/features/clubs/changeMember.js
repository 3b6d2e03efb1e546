import { may } from '../../../rules/permissions.js';
import { announceMembership, announceStale, rooms } from '../../live/announce.js';
import { removeMember, requireAnotherOwner } from '../../steps/removeMember.js';
import { found, notAllowed } from '../../support/refusal.js';
import { findMember, saveMember } from './memberQueries.js';
import { memberViewFor } from './memberView.js';
import { requireRoomForOneMore } from './planLimit.js';
import { lockClub } from './queries.js';

export const changeMember = async ({ db, club, member: manager, params, body }) => {
    await lockClub(db, club.id);
    const before = found(await findMember(db, club.id, params.id), 'member');
    const after = { ...before, ...body };
    const view = memberViewFor(manager, club);

    if ((body.roles || (body.status === 'removed' && may(before, 'owner'))) && !may(manager, 'owner')) {
        throw notAllowed('Only an owner can change roles or remove an owner.');
    }
    if (body.status === 'removed') return view(await removeMember(db, before));
    if (!may(after, 'owner')) await requireAnotherOwner(db, before);
    if (after.status === 'active' && before.status !== 'active') await requireRoomForOneMore(db, club.id);

    const saved = await saveMember(db, after);
    announceMembership(db, saved);
    announceStale(db, rooms.club(club.id), ['members', 'club']);
    return view(saved);
};
