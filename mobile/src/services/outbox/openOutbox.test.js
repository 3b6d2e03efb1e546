import { memoryStorage } from '../../../../test/app/memoryStorage';
import { openOutbox } from './openOutbox';

const open = async (send, { storage = memoryStorage(), settle = async () => {} } = {}) => {
    let keys = 0;
    const outbox = await openOutbox({
        storage,
        accountId: 'jamie',
        kinds: { note: { send, settle } },
        newKey: () => `key${++keys}`,
    });
    return {
        ...outbox,
        storage,
        entries: () => outbox.store.getState().entries,
        note: (subject) => outbox.add({ kind: 'note', subject }),
    };
};
const noReply = () => Promise.reject(new Error('No reply'));
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers());

test('an entry that cannot be written to disk is neither shown nor sent', async () => {
    const send = jest.fn();
    const outbox = await open(send, {
        storage: { ...memoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) },
    });
    await expect(outbox.note('a')).rejects.toThrow('Disk full');
    expect([outbox.entries(), send.mock.calls]).toEqual([[], []]);
});

test('an entry is resent with the same key, less and less often', async () => {
    const send = jest.fn(noReply);
    await (await open(send)).note('a');
    await pass(30);
    expect(send.mock.calls.map(([, { key }]) => key)).toEqual(Array(5).fill('key1'));
});

test('an entry stays until its outcome is on disk', async () => {
    const settle = jest.fn().mockRejectedValueOnce(new Error('Disk full'));
    const outbox = await open(async () => 'done', { settle });
    await outbox.note('a');
    await pass(1);
    expect(outbox.entries()).toHaveLength(1);
    await pass(2);
    expect(outbox.entries()).toEqual([]);
});

test("a newer entry takes an older one's place and lists every key that it replaces", async () => {
    const outbox = await open(noReply);
    await Promise.all(['a', 'a', 'b', 'a'].map(outbox.note));
    expect(outbox.entries().map(({ key, replaces }) => [key, replaces])).toEqual([
        ['key3', []],
        ['key4', ['key1', 'key2']],
    ]);
});

test('a stuck entry holds up nothing else', async () => {
    const outbox = await open(({ subject }) => (subject === 'stuck' ? new Promise(() => {}) : Promise.resolve('done')));
    await outbox.note('stuck');
    await outbox.note('free');
    await pass(2);
    expect(outbox.entries().map((entry) => entry.subject)).toEqual(['stuck']);
});

test('a closed outbox sends nothing more, and opens again whole', async () => {
    const send = jest.fn(noReply);
    const outbox = await open(send);
    await outbox.note('a');
    outbox.close();
    await pass(600);
    expect(send).toHaveBeenCalledTimes(1);
    expect((await open(send, outbox)).entries()).toEqual(outbox.entries());
});
