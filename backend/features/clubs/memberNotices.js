import { clubTime } from '../../../rules/clubTime.js';
import { isJuniorOn } from '../../../rules/permissions.js';
import { sendPush } from '../../steps/deliver.js';
import { notify } from '../notices/queries.js';
import { listHolders, waitingSlotOf } from './memberQueries.js';

export const tellManagersOfApplicant = async (db, applicant) => {
    const managers = await listHolders(db, applicant.clubId, 'members.manage');
    await notify(
        db,
        managers.map((manager) => ({
            memberId: manager.id,
            kind: 'member_waiting',
            title: `${applicant.name} has asked to join`,
            body: 'They see nothing of the club until they are approved.',
            subject: { aboutMemberId: applicant.id },
            slot: waitingSlotOf(applicant),
        })),
    );
};

export const welcome = (db, club, member) =>
    sendPush(db, {
        memberIds: [member.id],
        topic: 'membership',
        title: `Welcome to ${club.name}`,
        body: 'You have been approved, and can now sign up for sessions.',
    });

export const tellOfNameChange = (db, manager, member) =>
    notify(db, [
        {
            memberId: member.id,
            kind: 'name_changed',
            title: 'Your name was changed',
            body: `${manager.name} changed it. Check it on your profile.`,
            subject: { aboutMemberId: member.id },
        },
    ]);

/** A birth date decides whose conversations officers can read, so it never changes unseen. */
export const tellOfBirthDateChange = async (db, club, manager, before, after) => {
    const today = clubTime(club.timeZone).day();
    const isJunior = isJuniorOn(after.birthDate, today);
    const officers =
        isJunior === isJuniorOn(before.birthDate, today) ? [] : await listHolders(db, club.id, 'safeguarding.review');
    const subject = { aboutMemberId: after.id };

    // The date itself is left out, since a notice outlives the account.
    await notify(db, [
        {
            memberId: after.id,
            kind: 'birth_date_changed',
            title: 'Your date of birth was changed',
            body: `${manager.name} changed it. Check it on your profile.`,
            subject,
        },
        ...officers.map((officer) => ({
            memberId: officer.id,
            kind: 'junior_changed',
            title: `${after.name} ${isJunior ? 'now counts' : 'no longer counts'} as a junior`,
            body: `${manager.name} changed their date of birth.`,
            subject,
        })),
    ]);
};
