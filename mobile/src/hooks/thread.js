import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { v4 as newId } from 'uuid';
import { useStore } from 'zustand';
import { markThreadRead, readMessages } from '../api/chat';
import { useAccount } from '../context/AccountContext';
import { useClubScope } from '../context/MembershipContext';
import { isTyped } from '../services/cache';
import { inFlight, unsentMessages } from '../services/unsentMessages';
import { NEVER_KEPT, useBlocked, useIsOfficer } from './chat';
import { useClubPages } from './useClubQuery';
import { useIsConnected } from './useIsConnected';
import { useIsInView } from './useIsInView';
import { useSave } from './useSave';

const MESSAGES_A_PAGE = 40;

const asThread = ({ pages }) => ({ messages: pages.flatMap((page) => page.items), upToSeq: pages[0].upToSeq });

const newestPageOf = (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };

const useStoredMessages = (channelId, view) => {
    const { queryClient } = useAccount();
    const { clubId } = useClubScope();
    const isOfficer = useIsOfficer();

    // Each page that is held is read again on opening, so scrolling far back must not slow the next visit.
    useEffect(
        () => () => void queryClient.setQueriesData({ queryKey: ['thread', clubId, channelId, view] }, newestPageOf),
        [queryClient, clubId, channelId, view],
    );
    return useClubPages(
        ['thread', channelId, view, view === 'oversight' && isOfficer],
        (_clubId, options) => readMessages(clubId, channelId, options),
        {
            params: { view, limit: MESSAGES_A_PAGE },
            select: asThread,
            staleTime: 0,
            ...(view === 'oversight' && NEVER_KEPT),
        },
    );
};

const useUnsentMessages = (channelId, thread) => {
    const account = useAccount();
    const { clubId, memberId } = useClubScope();
    const queryKey = useMemo(() => ['unsent', clubId, channelId], [clubId, channelId]);
    const { send, discard } = useMemo(() => unsentMessages(account, queryKey), [account, queryKey]);
    const { data: entries } = useQuery({ queryKey, queryFn: skipToken });

    // A message whose acknowledgement was lost may still turn up in the thread.
    const hasArrived = useCallback(
        (entry) => entry.seq <= thread?.upToSeq || thread?.messages.some(({ id }) => id === entry.id),
        [thread],
    );
    useEffect(() => void entries?.filter(hasArrived).forEach(discard), [entries, hasArrived, discard]);

    return {
        unsent: useMemo(() => entries?.filter((entry) => !hasArrived(entry)) ?? [], [entries, hasArrived]),
        send: (body) => send({ id: newId(), channelId, authorId: memberId, body }),
        resend: send,
        discard,
    };
};

/** A conversation's `messages`, newest first, as a member (`view` 'own') or an officer ('oversight') reads them. */
export const useThread = (channelId, view) => {
    const query = useStoredMessages(channelId, view);
    const { unsent, ...sending } = useUnsentMessages(channelId, query.data);
    const { data: blocked } = useBlocked();

    const messages = useMemo(() => {
        const stored = query.data?.messages ?? [];
        if (view === 'oversight') return stored;
        // The server leaves them out too, but this phone's copy may be older than the block.
        return [...unsent, ...stored.filter(({ authorId }) => !blocked?.some(({ id }) => id === authorId))];
    }, [query.data, view, unsent, blocked]);
    return { query, messages, ...sending };
};

export const useIsInFlight = (message) => useStore(inFlight, ({ ids }) => ids.includes(message.id));

/** Marks what has been shown as read, while the thread is on screen and the app is in front. */
export const useMarkingRead = ({ id, unreadCount }, upToSeq) => {
    const { mutate: markRead } = useSave(markThreadRead, ['channels']);
    const isDue = useIsInView() && unreadCount > 0;
    const isConnected = useIsConnected();

    useEffect(() => {
        if (isDue && isConnected && upToSeq) markRead({ id, upToSeq });
    }, [isDue, isConnected, id, upToSeq, markRead]);
};

/** What has been typed for a conversation. It is saved with the account's cache. */
export const useDraft = (channelId) => {
    const { queryClient } = useAccount();
    const queryKey = ['draft', useClubScope().clubId, channelId];
    const [draft, setDraft] = useState(() => queryClient.getQueryData(queryKey) ?? '');

    const keepDraft = (text) => {
        setDraft(text);
        queryClient.setQueryData(queryKey, text);
    };
    return [draft, keepDraft];
};

/** The words of every draft and unsent message, in any of the account's clubs. */
export const useUnsentWords = () =>
    useAccount()
        .queryClient.getQueriesData({ predicate: isTyped })
        .flatMap(([, typed = []]) =>
            Array.isArray(typed) ? typed.filter(({ seq }) => !seq).map(({ body }) => body) : typed,
        )
        .filter((words) => words.trim());
