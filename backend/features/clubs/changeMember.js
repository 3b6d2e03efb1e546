import { may } from '../../../rules/permissions.js';
import { announceMembership, announceStale, rooms } from '../../live/announce.js';
import { removeMember, requireAnotherOwner } from '../../steps/removeMember.js';
import { notAllowed, notFound } from '../../support/refusal.js';
import { retractNotices } from '../notices/queries.js';
import { tellOfBirthDateChange, tellOfNameChange, welcome } from './memberNotices.js';
import { findMember, saveMember, waitingSlotOf } from './memberQueries.js';
import { memberViewFor } from './memberView.js';
import { requireRoomForOneMore } from './planLimit.js';
import { lockClub } from './queries.js';

export const changeMember = async ({ db, club, member: manager, params, body }) => {
    await lockClub(db, club.id);
    const before = await findMember(db, club.id, params.id);
    // What is kept of a deleted account is a record, not someone to let back in.
    if (!before?.userId) throw notFound('member');
    const after = { ...before, ...body };
    const view = memberViewFor(manager, club);

    if ((body.roles || (body.status === 'removed' && may(before, 'owner'))) && !may(manager, 'owner')) {
        throw notAllowed('Only an owner can change roles or remove an owner.');
    }
    if (body.status === 'removed') return view(await removeMember(db, before));
    if (!may(after, 'owner')) await requireAnotherOwner(db, before);
    const isApproval = after.status === 'active' && before.status !== 'active';
    if (isApproval) await requireRoomForOneMore(db, club.id);

    const saved = await saveMember(db, after);
    if (isApproval) await Promise.all([retractNotices(db, waitingSlotOf(saved)), welcome(db, club, saved)]);
    if (saved.name !== before.name) await tellOfNameChange(db, manager, saved);
    if (saved.birthDate !== before.birthDate) await tellOfBirthDateChange(db, club, manager, before, saved);
    announceMembership(db, saved);
    announceStale(db, rooms.club(club.id), ['members', 'club']);
    return view(saved);
};
