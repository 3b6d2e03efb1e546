import { createStore } from 'zustand';

// Later releases must keep reading this: {format, entries: [{key, kind, subject, replaces, refusal?, …}]}.
const FORMAT = 1;

/** One account's outbox entries. A change is on disk before any screen can see it. */
export const openEntryStore = async (storage, accountId) => {
    const storageKey = `outbox/${accountId}`;
    const stored = JSON.parse(await storage.getItem(storageKey));
    const store = createStore(() => ({ entries: stored?.entries ?? [] }));
    let lastWrite = Promise.resolve();

    const change = (revise) => {
        const write = lastWrite.then(async () => {
            const entries = revise(store.getState().entries);
            await storage.setItem(storageKey, JSON.stringify({ format: FORMAT, entries }));
            store.setState({ entries });
        });
        lastWrite = write.catch(() => {});
        return write;
    };

    return { store, change };
};
