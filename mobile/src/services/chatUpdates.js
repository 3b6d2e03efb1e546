import { readTopicsAgain } from './cache';

// A cached read says how far into a conversation it reaches, and how to add the message that comes next.
const THREAD = {
    reach: ({ pages }) => pages[0].upToSeq,
    extended: ({ pages: [newest, ...older], pageParams }, message) => ({
        pages: [{ ...newest, upToSeq: message.seq, items: [message, ...newest.items] }, ...older],
        pageParams,
    }),
};

const ownChannelsOf = (memberId) => ({
    reach: (channels, message) => channels.find(({ id }) => id === message.channelId)?.upToSeq ?? Infinity,
    extended: (channels, message) => {
        const channel = channels.find(({ id }) => id === message.channelId);
        const changes = {
            upToSeq: message.seq,
            lastMessage: message,
            activeAt: message.createdAt,
            hasJunior: message.overseen,
            overseen: channel.overseen || message.overseen,
            unreadCount: channel.unreadCount + (message.authorId === memberId ? 0 : 1),
        };
        return [{ ...channel, ...changes }, ...channels.filter((other) => other !== channel)];
    },
});

const extend = async (queryClient, query, { reach, extended }, message) => {
    // A read in flight would overwrite the change, and may or may not hold the message.
    while (query.promise) await query.promise.catch(() => {});
    const { queryKey, state } = query;
    if (!state.data || message.seq <= reach(state.data, message)) return;

    // Across a gap, or onto what is already stale, only the server can say what belongs.
    const isNext = message.seq === reach(state.data, message) + 1 && !state.isInvalidated;
    if (isNext) queryClient.setQueryData(queryKey, extended(state.data, message));
    else await queryClient.invalidateQueries({ queryKey, exact: true });
};

/** Adds a message to its thread and to the list of conversations, once and in order, usually with no request. */
export const takeInMessage = (queryClient, message) => {
    const { clubId, channelId } = message;
    const member = queryClient.getQueryData(['me'])?.memberships.find((each) => each.clubId === clubId);
    const extendAll = (queryKey, kind) =>
        queryClient
            .getQueryCache()
            .findAll({ queryKey })
            .map((query) => extend(queryClient, query, kind, message));

    return Promise.all([
        ...extendAll(['thread', clubId, channelId], THREAD),
        ...extendAll(['channels', clubId, 'own'], ownChannelsOf(member?.id)),
        message.overseen && queryClient.invalidateQueries({ queryKey: ['channels', clubId, 'oversight'] }),
    ]);
};

/** Keeps conversations in step with the socket. What was missed is read again, like everything else, on connecting. */
export const followChat = (socket, queryClient) => {
    socket.on('message:new', (message) => takeInMessage(queryClient, message));
    socket.on('topics:changed', ({ topics }) => {
        // Who is in General, who is a junior and who is an officer all follow from the members.
        if (topics.includes('members')) readTopicsAgain(queryClient, ['channels']);
    });
};
