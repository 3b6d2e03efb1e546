import { may } from '../../rules/permissions.js';
import { withdrawFrom } from '../features/attendance/queries.js';
import { countOwners, lockMembers, saveMember, waitingSlotOf } from '../features/clubs/memberQueries.js';
import { retractNotices } from '../features/notices/queries.js';
import { lockSessionsToCome } from '../features/sessions/queries.js';
import { announceMembership, announceSessions, announceStale, rooms } from '../live/announce.js';
import { Refusal } from '../support/refusal.js';
import { cancelBookingsOf } from './cancelBookings.js';
import { releasePlaces } from './releasePlaces.js';

/** Needs the club's lock. */
export const requireAnotherOwner = async (db, member) => {
    if (member.status === 'active' && may(member, 'owner') && (await countOwners(db, member.clubId)) === 1) {
        throw new Refusal('last_owner', 'A club needs an owner. Make someone else an owner first.');
    }
};

/** Takes a member out of their club, which is locked, with their places and bookings. Gives them as they now are. */
export const removeMember = async (db, member) => {
    await requireAnotherOwner(db, member);
    const toCome = await lockSessionsToCome(db, member.clubId);
    await lockMembers(db, member.clubId, [member.id]);

    const sessions = await withdrawFrom(db, toCome, member.id);
    await releasePlaces(
        db,
        sessions.map((session) => ({ session, member })),
    );
    await cancelBookingsOf(db, member);
    const removed = await saveMember(db, { ...member, status: 'removed', roles: ['member'] });
    await retractNotices(db, waitingSlotOf(member));

    announceSessions(db, sessions);
    announceMembership(db, removed);
    announceStale(db, rooms.club(member.clubId), ['members', 'club']);
    return removed;
};
