import { announceMembership, announceStale, rooms } from '../../live/announce.js';
import { Refusal } from '../../support/refusal.js';
import { randomCode } from '../../support/secrets.js';
import { retractNotices } from '../notices/queries.js';
import { tellManagersOfApplicant } from './memberNotices.js';
import { enrolMember, findMemberByAccount, waitingSlotOf } from './memberQueries.js';
import { memberViewFor } from './memberView.js';
import { requireRoomForOneMore } from './planLimit.js';
import { lockClubByCode, spendOwnerCode } from './queries.js';

// Short enough for any bank's reference field, and a treasurer can tell whose it is.
const paymentReferenceFor = (name) => {
    const surname = name.normalize('NFD').toUpperCase().split(/\s+/).at(-1);
    return `${surname.replace(/[^A-Z]/g, '').slice(0, 8) || 'ROW'}-${randomCode(4)}`;
};

export const joinClub = async ({ db, account, body: { code, birthDate } }) => {
    const club = await lockClubByCode(db, code);
    const asOwner = club?.joinCode !== code;
    if (!club || (asOwner && !(await spendOwnerCode(db, code)))) {
        throw new Refusal('not_found', 'That code does not match a club. Ask your club for its joining link.');
    }

    let member = await findMemberByAccount(db, club.id, account.id);
    const isActive = member?.status === 'active';
    if (asOwner && !isActive) await requireRoomForOneMore(db, club.id);
    if (asOwner || !member || member.status === 'removed') {
        const roles = isActive ? member.roles : ['member'];
        member = await enrolMember(db, {
            clubId: club.id,
            userId: account.id,
            name: account.name,
            birthDate,
            status: asOwner ? 'active' : 'pending',
            roles: asOwner ? [...new Set([...roles, 'owner'])] : roles,
            paymentReference: paymentReferenceFor(account.name),
        });
        await (asOwner ? retractNotices(db, waitingSlotOf(member)) : tellManagersOfApplicant(db, member));
        announceMembership(db, member);
        announceStale(db, rooms.club(club.id), ['members']);
    }
    return memberViewFor(member, club)(member);
};
