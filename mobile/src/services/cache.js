import { QueryClient } from '@tanstack/react-query';
import { storage } from './storage';

// Raise this when a cached reply changes shape, so that a new release does not draw an old one.
const FORMAT = 1;
const MOST_QUERIES_KEPT = 400;
const SAVE_DELAY_MS = 200;

const defaultOptions = {
    queries: { gcTime: Infinity, staleTime: 60_000, retry: (failures, error) => !error.isRefusal && failures < 2 },
    mutations: { networkMode: 'always' },
};

const keysOf = async (accountId) => (await storage.getAllKeys()).filter((key) => key.startsWith(`cache/${accountId}/`));

// A long list opens offline at its first page.
const worthKeeping = (data) =>
    data?.pageParams ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** Drafts and unsent messages are on no server, so they are never dropped to make room or for a new format. */
export const isTyped = ({ queryKey }) => ['draft', 'unsent'].includes(queryKey[0]);

const restore = async (queryClient, accountId) => {
    const stored = Object.entries(await storage.getMany(await keysOf(accountId)))
        .map(([key, text]) => ({ key, ...JSON.parse(text) }))
        .sort((a, b) => isTyped(b) - isTyped(a) || b.updatedAt - a.updatedAt);
    for (const { format, queryKey, data, updatedAt } of stored.slice(0, MOST_QUERIES_KEPT)) {
        if (format === FORMAT || isTyped({ queryKey })) queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await storage.removeMany(stored.slice(MOST_QUERIES_KEPT).map(({ key }) => key));
};

export const eraseCache = async (accountId) => storage.removeMany(await keysOf(accountId));

/**
 * One account's react-query cache, kept on disk a query at a time, with no expiry.
 * A query with `meta: {keepOffline: false}` stays in memory.
 */
export const openCache = async (accountId) => {
    const queryClient = new QueryClient({ defaultOptions });
    await restore(queryClient, accountId).catch(() => eraseCache(accountId));

    const unsaved = new Set();
    let timer = null;
    const keyOf = (query) => `cache/${accountId}/${query.queryHash}`;

    const save = async () => {
        clearTimeout(timer);
        timer = null;
        const records = [...unsaved].map((query) => {
            const { data, dataUpdatedAt: updatedAt } = query.state;
            const record = { format: FORMAT, queryKey: query.queryKey, data: worthKeeping(data), updatedAt };
            return [keyOf(query), JSON.stringify(record)];
        });
        unsaved.clear();
        await storage.setMany(Object.fromEntries(records));
    };

    const stopWatching = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
        if (type === 'removed') {
            unsaved.delete(query);
            storage.removeItem(keyOf(query));
        } else if (action?.type === 'success' && query.meta?.keepOffline !== false) {
            unsaved.add(query);
            timer ??= setTimeout(save, SAVE_DELAY_MS);
        }
    });

    const close = () => {
        stopWatching();
        clearTimeout(timer);
        queryClient.cancelQueries();
    };
    return { queryClient, save, close };
};

/** Reads again. A read already in flight is dropped, since it may carry old figures. */
export const readAgain = async (queryClient, filters) => {
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
};

/** A topic is the first part of a query key. */
export const readTopicsAgain = (queryClient, topics) =>
    readAgain(queryClient, { predicate: ({ queryKey }) => topics.includes(queryKey[0]) });
