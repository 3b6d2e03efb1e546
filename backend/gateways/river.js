// The Environment Agency's flood-monitoring API, where nearly any field may be missing, alone or in a list.
import { z } from 'zod';
import { readFloodSiteNumber } from '../../rules/conditions.js';
import { instant, text } from '../../rules/fields.js';
import { fetchReading } from '../support/fetchReading.js';

const MOST_MATCHES = 20;
const STATION_ID = /^[\w-]+$/;

const listOf = (value) => [value ?? []].flat();
const firstOf = (schema) => z.preprocess((value) => listOf(value)[0], schema);
const ifGiven = (schema) => firstOf(schema).catch(null);
const thoseThatFit = (schema, values) => listOf(values).flatMap((value) => schema.safeParse(value).data ?? []);

const anyName = ifGiven(text(200));

// From below the lowest tide to above the highest gauge, since some measure from sea level.
const plausibleMetres = z.number().min(-15).max(700);

const levelMeasure = z
    .object({
        parameter: z.literal('level'),
        qualifier: z.enum(['Stage', 'Tidal Level']),
        unitName: z.enum(['m', 'mASD', 'mAOD']),
        latestReading: z.object({
            dateTime: instant,
            value: z.preprocess((value) => thoseThatFit(plausibleMetres, value), z.tuple([z.number()])),
        }),
    })
    .transform(({ latestReading }) => ({ levelM: latestReading.value[0], readAt: latestReading.dateTime }));

const station = z
    .object({
        notation: firstOf(z.string().regex(STATION_ID)),
        label: firstOf(text(200)),
        riverName: anyName,
        lat: ifGiven(z.number()),
        long: ifGiven(z.number()),
    })
    .transform(({ notation, label, riverName, lat, long }) => ({
        id: notation,
        name: label,
        riverName,
        lat,
        lon: long,
    }));

export default ({ riverApiUrl }) => {
    if (!riverApiUrl) return null;

    const itemsAt = async (path) => listOf((await fetchReading(`${riverApiUrl}/id/stations${path}`))?.items);
    const withId = (id) => (STATION_ID.test(id) ? itemsAt(`/${id}`) : []);
    const matching = (filter) => itemsAt(`?${new URLSearchParams(filter)}`);

    // A bare number can be one station's id and another's number on the flood website, so both are offered.
    const lookupsFor = (search) => {
        const linked = readFloodSiteNumber(search);
        if (linked) return [matching({ RLOIid: linked })];
        const ids = /\d/.test(search) ? [...new Set([search, search.toUpperCase()])] : [];
        return [...ids.map(withId), matching(/^\d+$/.test(search) ? { RLOIid: search } : { search })];
    };

    /** The stations that an id, part of a name or a link from the flood website may mean. */
    const findStations = async (search) => {
        const stations = thoseThatFit(station, (await Promise.all(lookupsFor(search))).flat());
        return [...new Map(stations.map((each) => [each.id, each])).values()].slice(0, MOST_MATCHES);
    };

    /** The newest sound level at a station's id or link. Stations change their measures, so none is remembered. */
    const read = async (gauge) => {
        const [linked] = readFloodSiteNumber(gauge) ? await findStations(gauge) : [];
        const [item] = await withId(linked?.id ?? gauge);
        const [level] = thoseThatFit(levelMeasure, item?.measures).sort((a, b) => b.readAt.localeCompare(a.readAt));
        if (!level) throw new Error(`The station ${gauge} gave no level.`);
        const stationName = anyName.parse(item.label) ?? gauge;
        return { ...level, stationId: gauge, stationName, riverName: anyName.parse(item.riverName) };
    };

    return { findStations, read };
};
