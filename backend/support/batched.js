import { setImmediate } from 'node:timers/promises';

const MAX_BATCH = 200;

/**
 * Turns `serve(items) → results` into a function of one item. Calls that arrive while a batch is being served go
 * together in the next, so a lone call waits for nothing and a rush shares its round trips.
 * Items with the same `turnOf` never share a batch, and keep their order. A result may be a promise.
 */
export const batched = (serve, turnOf = (item) => item) => {
    let waiting = [];
    let draining = false;

    const takeBatch = () => {
        const byTurn = new Map();
        const later = [];
        for (const call of waiting) {
            if (byTurn.size < MAX_BATCH && !byTurn.has(call.turn)) byTurn.set(call.turn, call);
            else later.push(call);
        }
        waiting = later;
        return [...byTurn.values()];
    };

    const drain = async () => {
        draining = true;
        while (waiting.length > 0) {
            await setImmediate();
            const batch = takeBatch();
            try {
                const results = await serve(batch.map((call) => call.item));
                batch.forEach((call, index) => call.resolve(results[index]));
            } catch (error) {
                batch.forEach((call) => call.reject(error));
            }
        }
        draining = false;
    };

    return (item) =>
        new Promise((resolve, reject) => {
            waiting.push({ item, turn: turnOf(item), resolve, reject });
            if (!draining) drain();
        });
};
