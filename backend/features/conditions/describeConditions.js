import { setTimeout } from 'node:timers/promises';
import { isStale } from '../../../rules/conditions.js';
import { findClub } from '../clubs/queries.js';
import { listReadings } from './queries.js';
import { refreshReading } from './refreshReading.js';

const FIRST_READING_WAIT_MS = 500;

const sourcesOf = ({ id: clubId, lat, lon, gaugeStationId }, gateways) =>
    Object.entries({ weather: [lat, lon], river: [gaugeStationId] })
        .filter(([service, whereabouts]) => gateways[service] && !whereabouts.includes(null))
        .map(([service, whereabouts]) => ({ clubId, service, whereabouts, place: whereabouts.join() }));

/**
 * Replies from the cache, and refreshes it behind the reply. Phones hear when a new reading is in.
 * Only a service with no reading yet is given a moment to answer.
 */
export const describeConditions = async (call) => {
    const { db, gateways, club } = call;
    const sources = sourcesOf(await findClub(db, club.id), gateways);
    let rows = await listReadings(db, club.id);
    const heldFor = ({ service, place }) => rows.find((row) => row.service === service && row.place === place);

    const awaited = [];
    for (const source of sources) {
        const held = heldFor(source);
        if (!held?.reading) awaited.push(refreshReading(call, source));
        else if (held.isDue) refreshReading(call, source);
    }
    if (awaited.length > 0) {
        await Promise.race([Promise.all(awaited), setTimeout(FIRST_READING_WAIT_MS)]);
        rows = await listReadings(db, club.id);
    }

    const conditions = { weather: null, river: null };
    for (const source of sources) {
        const reading = heldFor(source)?.reading;
        if (reading) conditions[source.service] = { ...reading, stale: isStale(reading, Date.now()) };
    }
    return conditions;
};
