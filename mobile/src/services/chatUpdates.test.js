import { QueryClient } from '@tanstack/react-query';
import { takeInMessage } from './chatUpdates';

const THREAD = ['thread', 'club', 'general'];
const CHANNELS = ['channels', 'club', 'own'];

const message = (seq, authorId = 'isla') => ({ id: `m${seq}`, seq, authorId, clubId: 'club', channelId: 'general' });
const page = (...seqs) => ({ items: seqs.map((seq) => message(seq)), upToSeq: seqs[0] });

const openCache = () => {
    const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    cache.setQueryData(['me'], { memberships: [{ id: 'jamie', clubId: 'club' }] });
    cache.setQueryData(THREAD, { pages: [page(1)], pageParams: [null] });
    cache.setQueryData(CHANNELS, [{ id: 'seniors' }, { id: 'general', upToSeq: 1, unreadCount: 0 }]);
    return cache;
};
const seqsIn = (cache) => cache.getQueryData(THREAD).pages[0].items.map(({ seq }) => seq);

test("a message heard twice is added once, and only another member's counts as unread", async () => {
    const cache = openCache();
    await Promise.all([message(2), message(2), message(3, 'jamie')].map((each) => takeInMessage(cache, each)));
    expect(seqsIn(cache)).toEqual([3, 2, 1]);
    expect(cache.getQueryData(CHANNELS)[0]).toMatchObject({ id: 'general', unreadCount: 1, lastMessage: { id: 'm3' } });
});

test('messages heard out of order are left for the server to put right', async () => {
    const cache = openCache();
    for (const seq of [3, 2]) await takeInMessage(cache, message(seq));
    expect([seqsIn(cache), cache.getQueryState(THREAD).isInvalidated]).toEqual([[1], true]);
});

test('a slow read does not wipe a message that was heard meanwhile', async () => {
    const cache = openCache();
    let reply;
    cache.prefetchInfiniteQuery({ queryKey: THREAD, queryFn: () => new Promise((resolve) => (reply = resolve)) });
    const heard = [2, 3].map((seq) => takeInMessage(cache, message(seq)));
    reply(page(2, 1));
    await Promise.all(heard);
    expect(seqsIn(cache)).toEqual([3, 2, 1]);
});
