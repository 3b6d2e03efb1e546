import { isOneAdultAndOneJunior } from '../../../rules/chat.js';
import { Refusal } from '../../support/refusal.js';
import { listHolders } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';
import { listBlocksInvolving } from './blockQueries.js';
import { saveChannel } from './queries.js';

export const idsOf = (people) => people.map((person) => person.id);

export const pairOf = (memberIds) => memberIds.toSorted().join();

export const listOfficersBut = async (db, clubId, memberIds) =>
    (await listHolders(db, clubId, 'safeguarding.review')).filter((officer) => !memberIds.includes(officer.id));

const requireOpenDm = (people, blocks) => {
    if (people.length < 2) throw new Refusal('member_left', 'This member is no longer in the club.');
    if (blocks.some(({ memberId, blockedId }) => pairOf([memberId, blockedId]) === pairOf(idsOf(people)))) {
        throw new Refusal('blocked', 'Direct messages between you and this member are blocked.');
    }
};

const flagToOfficers = async (db, channel, people, officers) => {
    if (officers.length === 0) {
        throw new Refusal(
            'no_officer',
            "An adult and a junior can talk alone only while someone else is a safeguarding officer. Ask the club's owner to appoint one.",
        );
    }
    const flaggedPair = pairOf(idsOf(people));
    if (flaggedPair === channel.flaggedPair) return;

    const [adult, junior] = people.toSorted((a, b) => a.isJunior - b.isJunior);
    const where = channel.kind === 'dm' ? 'have opened direct messages' : `are alone in “${channel.name}”`;
    await saveChannel(db, { ...channel, flaggedPair });
    await notify(
        db,
        officers.map((officer) => ({
            memberId: officer.id,
            kind: 'junior_conversation',
            title: 'A one-to-one conversation with a junior',
            body: `${adult.name} and ${junior.name}, a junior, ${where}.`,
            subject: { channelId: channel.id },
        })),
    );
};

/**
 * Checks that `member` may talk with the `people` in a locked channel. Birthdays, roles and members all change
 * without chat being told, so it runs for every message as well as when a conversation is made or changed.
 * Gives the officers who oversee it from outside, and the ids of those who have blocked the member.
 */
export const checkConversation = async (db, channel, member, people) => {
    const blocks = await listBlocksInvolving(db, member.id);
    if (channel.kind === 'dm') requireOpenDm(people, blocks);

    const overseen = people.some((person) => person.isJunior);
    const officers = overseen ? await listOfficersBut(db, channel.clubId, idsOf(people)) : [];
    if (isOneAdultAndOneJunior(people)) await flagToOfficers(db, channel, people, officers);

    const blockerIds = blocks.filter((block) => block.blockedId === member.id).map((block) => block.memberId);
    return { overseen, officers, blockerIds };
};
