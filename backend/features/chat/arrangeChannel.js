import { hasChosenMembers } from '../../../rules/chat.js';
import { may } from '../../../rules/permissions.js';
import { Reply } from '../../http/reply.js';
import { announceStale, rooms } from '../../live/announce.js';
import { invalid, notAllowed, notFound } from '../../support/refusal.js';
import { addParticipants, countActive, dropParticipants, listParticipants } from './participantQueries.js';
import { insertChannel, lockChannel, lockChannelOfPair, saveChannel } from './queries.js';
import { describeChannel, readableChannel } from './readChannels.js';
import { checkConversation, idsOf, pairOf } from './safeguards.js';

const activeOthers = async (db, member, chosenIds) => {
    const ids = [...new Set(chosenIds)].filter((id) => id !== member.id);
    if ((await countActive(db, member.clubId, ids)).count < ids.length) throw notFound('member');
    return ids;
};

const announceChannel = (db, memberIds) => announceStale(db, memberIds.map(rooms.member), ['channels', 'thread']);

const checkAndAnnounce = async (db, channel, member) => {
    const people = await listParticipants(db, channel.id, member.timeZone);
    const { officers } = await checkConversation(db, channel, member, people);
    announceChannel(db, idsOf([...people, ...officers]));
};

export const openChannel = async ({ db, club, member, body: { kind, name, memberIds } }) => {
    if (kind === 'channel' && !may(member, 'channels.manage')) throw notAllowed();
    const ids = [member.id, ...(await activeOthers(db, member, memberIds))];
    if (kind === 'dm' && ids.length !== 2) throw invalid({ memberIds: 'Choose one other member.' });

    const pair = kind === 'dm' ? pairOf(ids) : null;
    const made = await insertChannel(db, { clubId: club.id, kind, name, pair });
    if (made) await addParticipants(db, made, ids);
    const channel = made ?? (await lockChannelOfPair(db, pair));
    await checkAndAnnounce(db, channel, member);
    return new Reply({ status: made ? 201 : 200, body: await describeChannel(db, member, channel.id) });
};

// Only from inside, or a role would be a way into other people's conversations.
const lockOwnChannel = async (db, member, id) => {
    const [channel, { oversight }] = await Promise.all([lockChannel(db, id), readableChannel(db, member, id)]);
    if (oversight) throw notAllowed('You are not in this conversation.');
    if (!hasChosenMembers(channel)) throw notAllowed('General and direct messages cannot be changed or left.');
    return channel;
};

export const changeChannel = async ({ db, member, params, body }) => {
    const before = await lockOwnChannel(db, member, params.id);
    const channel = { ...before, name: body.name ?? before.name };
    if (body.removeMemberIds.includes(member.id)) throw invalid({ removeMemberIds: 'Leave the channel instead.' });

    await addParticipants(db, channel, await activeOthers(db, member, body.addMemberIds));
    const dropped = await dropParticipants(db, channel.id, body.removeMemberIds);
    await saveChannel(db, channel);
    await checkAndAnnounce(db, channel, member);
    announceChannel(db, idsOf(dropped));
    return describeChannel(db, member, channel.id);
};

/** Anyone may leave. If an adult and a junior are left alone, their next message is checked. */
export const leaveChannel = async ({ db, member, params }) => {
    const channel = await lockOwnChannel(db, member, params.id);
    announceChannel(db, idsOf(await listParticipants(db, channel.id, member.timeZone)));
    await dropParticipants(db, channel.id, [member.id]);
};
