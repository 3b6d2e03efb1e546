import { openEntryStore } from './entryStore';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

// Entries leave in the order tapped, since a refund may pay for the next sign-up. A slow one is given only this long.
const HEAD_START_MS = 2000;

const atMost = (milliseconds, promise) =>
    new Promise((resolve) => {
        const timer = setTimeout(resolve, milliseconds);
        promise.then(() => resolve(clearTimeout(timer)));
    });

export const isWaiting = (entry) => !entry.refusal;

/**
 * Sends what the member did, online or not, until each outcome is known. Each of `kinds` has:
 * - `send(entry, {key, signal})`, which gives the reply or throws. An error with `isRefusal` is an outcome;
 * - `settle(entry, {reply, refusal, isReplaced})`, which puts the outcome on disk before the entry goes;
 * - optionally `discard(entry)`, which tidies up after a refusal is dismissed.
 */
export const openOutbox = async ({ storage, accountId, kinds, newKey }) => {
    const { store, change } = await openEntryStore(storage, accountId);
    const inFlight = new Map();
    const closing = new AbortController();
    let retryTimer = null;
    let retryMs = FIRST_RETRY_MS;

    const waiting = () => (closing.signal.aborted ? [] : store.getState().entries.filter(isWaiting));
    const without = (key) => (entries) => entries.filter((entry) => entry.key !== key);

    const outcomeOf = async (entry) => {
        try {
            return { reply: await kinds[entry.kind].send(entry, { key: entry.key, signal: closing.signal }) };
        } catch (error) {
            if (error.isRefusal) return { refusal: error.body };
            throw error;
        }
    };

    const deliver = async (entry) => {
        const { reply, refusal } = await outcomeOf(entry);
        if (closing.signal.aborted) return;
        await kinds[entry.kind].settle(entry, { reply, refusal, isReplaced: !waiting().includes(entry) });
        await change(
            refusal
                ? (entries) => entries.map((each) => (each === entry ? { ...entry, refusal } : each))
                : without(entry.key),
        );
    };

    const retryLater = () => {
        if (retryTimer || waiting().length === 0) return;
        retryTimer = setTimeout(() => {
            retryTimer = null;
            sendWaiting();
        }, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    };

    const launch = (entry) => {
        const delivery = deliver(entry)
            .catch(retryLater)
            .finally(() => inFlight.delete(entry.key));
        inFlight.set(entry.key, atMost(HEAD_START_MS, delivery));
    };

    const sendWaiting = async () => {
        for (const entry of waiting()) {
            if (!inFlight.has(entry.key) && waiting().includes(entry)) launch(entry);
            await inFlight.get(entry.key);
        }
    };

    /** Sends now, and starts the back-off afresh. */
    const send = () => {
        clearTimeout(retryTimer);
        retryTimer = null;
        retryMs = FIRST_RETRY_MS;
        sendWaiting();
    };

    /**
     * Stores `{kind, clubId, label, body, subject?}`, and gives its key once it is on disk. `label` names it to the
     * member. It takes the place of any entry with the same subject, whose keys it lists in `replaces`.
     */
    const add = async (fields) => {
        const key = newKey();
        const subject = fields.subject ?? key;
        await change((entries) => {
            const old = entries.find((entry) => entry.subject === subject);
            const replaces = old && isWaiting(old) ? [...old.replaces, old.key] : [];
            return [...entries.filter((entry) => entry !== old), { ...fields, key, subject, replaces }];
        });
        send();
        return key;
    };

    const dismiss = async (entry) => {
        await change(without(entry.key));
        await kinds[entry.kind].discard?.(entry);
    };

    const close = () => {
        closing.abort();
        clearTimeout(retryTimer);
    };

    return { store, add, send, dismiss, close };
};
