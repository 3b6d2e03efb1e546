import { announce, rooms } from '../../live/announce.js';
import { sendPush } from '../../steps/deliver.js';
import { notAllowed, Refusal } from '../../support/refusal.js';
import { callerIn } from './callerIn.js';
import { findMessage, insertMessage } from './messageQueries.js';
import { listParticipants } from './participantQueries.js';
import { lockChannel } from './queries.js';
import { readableChannel } from './readChannels.js';
import { checkConversation, idsOf } from './safeguards.js';
import { messageView } from './views.js';

const PUSHED_CHARACTERS = 200;

const idReused = () => new Refusal('key_reused', "This message's id was already used for another.");

const pushOf = (channel, { authorName, body }) => {
    const opening = [...body.trim()].slice(0, PUSHED_CHARACTERS).join('');
    return {
        topic: 'messages',
        title: channel.name ?? authorName,
        body: channel.kind === 'dm' ? opening : `${authorName}: ${opening}`,
        subject: { channelId: channel.id },
    };
};

export const postMessage = async (call) => {
    const { db, body: sent } = call;
    const [channel, earlier] = await Promise.all([lockChannel(db, sent.channelId), findMessage(db, sent.id)]);
    const author = await callerIn(call, channel, 'conversation');
    const recordOf = (message) => ({ ...messageView(message, author), clubId: channel.clubId });

    if (earlier) {
        const isResend =
            earlier.authorId === author.id && earlier.channelId === channel.id && earlier.body === sent.body;
        if (!isResend) throw idReused();
        return recordOf(earlier);
    }

    const people = await listParticipants(db, channel.id, author.timeZone);
    if (!idsOf(people).includes(author.id)) {
        await readableChannel(db, author, channel.id);
        throw notAllowed('Officers can read this conversation, but only its members can post.');
    }
    const { overseen, officers, blockerIds } = await checkConversation(db, channel, author, people);
    const stored = await insertMessage(db, { ...sent, authorId: author.id, overseen });
    if (!stored) throw idReused();

    const message = recordOf(stored);
    const readerIds = idsOf(people).filter((id) => id !== author.id && !blockerIds.includes(id));
    announce(db, [author.id, ...readerIds, ...idsOf(officers)].map(rooms.member), 'message:new', message);
    await sendPush(db, { memberIds: readerIds, ...pushOf(channel, message) });
    return message;
};
