import { isOfficer } from '../../../rules/chat.js';
import { found, notAllowed } from '../../support/refusal.js';
import { findMessage, listMessages } from './messageQueries.js';
import { pageParticipants, saveReadSeq } from './participantQueries.js';
import { ensureGeneral, findAccess, findReadableChannel, listReadableChannels } from './queries.js';
import { channelView, messageView } from './views.js';

/** To anyone who may not read it, a conversation does not exist. */
export const readableChannel = async (db, member, id) => found(await findAccess(db, member, id), 'conversation');

export const describeChannel = async (db, member, id) =>
    channelView(found(await findReadableChannel(db, member, id), 'conversation'), member);

export const listChannels = async ({ db, club, member, query }) => {
    await ensureGeneral(db, club.id);
    const { items, next } = await listReadableChannels(db, member, query);
    return { items: items.map((channel) => channelView(channel, member)), next };
};

export const listChannelMembers = async ({ db, club, member, params, query }) => {
    const channel = await readableChannel(db, member, params.id);
    const page = await pageParticipants(db, channel, club.timeZone, query);
    if (isOfficer(member)) return page;
    return { ...page, items: page.items.map(({ isJunior, ...person }) => person) };
};

const seqOf = async (db, channel, messageId) => {
    const message = await findMessage(db, messageId);
    return found(message?.channelId === channel.id && message, 'message').seq;
};

export const readThread = async ({ db, member, params, query }) => {
    const channel = await readableChannel(db, member, params.id);
    const asOfficer = channel.oversight || query.view === 'oversight';
    if (asOfficer && !isOfficer(member)) throw notAllowed();

    const afterSeq = query.after ? await seqOf(db, channel, query.after) : 0;
    const fromSeq = Math.max(afterSeq, asOfficer ? 0 : channel.fromSeq);
    const upToSeq = asOfficer ? channel.lastOverseenSeq : channel.upToSeq;
    const span = { channelId: channel.id, fromSeq, upToSeq, asOfficer, oldestFirst: Boolean(query.after) };
    const { items, next } = await listMessages(db, member, span, query);
    return { items: items.map((row) => messageView(row, row, asOfficer)), next, upToSeq };
};

export const markThreadRead = async ({ db, member, params, body }) => {
    const channel = await readableChannel(db, member, params.id);
    await saveReadSeq(db, channel.id, member.id, Math.min(body.upToSeq, channel.upToSeq));
    return describeChannel(db, member, channel.id);
};
