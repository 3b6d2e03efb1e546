import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** One person's socket. What is emitted before it has connected waits. */
export const socketOf = (url, { token }) =>
    io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });

/** Gives the acknowledgement, whether or not the message was taken. */
export const trySaying = (socket, channel, body, id = randomUUID()) =>
    socket.emitWithAck('message:send', { id, channelId: channel.id, body });

/** Gives the stored message, or throws. */
export const say = async (...given) => {
    const { ok, ...reply } = await trySaying(...given);
    if (!ok) throw new Error(`message:send gave ${JSON.stringify(reply)}`);
    return reply;
};

export const generalOf = async (member) => (await member.get('channels')).items.find((channel) => channel.isGeneral);

export const openDm = (member, other) => member.post('channels', { kind: 'dm', memberIds: [other.id] });

export const makeChannel = (member, name, others) =>
    member.post('channels', { kind: 'channel', name, memberIds: others.map((other) => other.id) });
