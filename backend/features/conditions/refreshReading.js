import { millis } from '../../../rules/clubTime.js';
import { announceStale, rooms } from '../../live/announce.js';
import { claimRefresh, saveReading } from './queries.js';

const CLOCK_SLACK_MS = 2 * 3_600_000;

const underWay = new Map();

const refresh = async ({ db, gateways }, source) => {
    const claimed = await claimRefresh(db, source);
    if (!claimed) return;
    const fresh = await gateways[source.service].read(...source.whereabouts);
    if (millis(fresh.readAt) > Date.now() + CLOCK_SLACK_MS) throw new Error('The reading is dated in the future.');

    // When a gauge's live measure talks nonsense, the best that it offers may be weeks older than what is held.
    const newest = claimed.reading?.readAt > fresh.readAt ? claimed.reading : fresh;
    await db.transaction(async (transaction) => {
        await saveReading(transaction, source, newest);
        announceStale(transaction, rooms.club(source.clubId), ['conditions']);
    });
};

/** Asks an outside service for a new reading, once however many callers want it. It never throws. */
export const refreshReading = (services, source) => {
    const key = [source.clubId, source.service, source.place].join('/');
    if (!underWay.has(key)) {
        const refreshing = refresh(services, source)
            .catch((err) => services.log.warn({ err, service: source.service }, 'A reading could not be refreshed'))
            .finally(() => underWay.delete(key));
        underWay.set(key, refreshing);
    }
    return underWay.get(key);
};
