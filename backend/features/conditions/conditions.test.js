import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inHours, openClub } from '../../../dev/openClub.js';
import startRiver from '../../../dev/standIns/river/start.js';
import startWeather from '../../../dev/standIns/weather/start.js';
import { assertRefused, eventually } from '../../../test/support/checks.js';
import { needsSamples, readSample } from '../../../test/support/samples.js';
import { startTestServer } from '../../../test/support/server.js';
import { sql } from '../../database/sql.js';
import openLogbook from '../../gateways/logbook.js';
import openRiver from '../../gateways/river.js';
import openWeather from '../../gateways/weather.js';
import { readSettings } from '../../settings.js';
import { refreshReading } from './refreshReading.js';

const [river, weather] = await Promise.all([startRiver(), startWeather()]);
after(() => Promise.all([river.stop(), weather.stop()]));
const server = await startTestServer({ ...river.settings, ...weather.settings });
const settings = readSettings(server.environment);
const gateways = { river: openRiver(settings), weather: openWeather(settings) };

const BY_THE_WEIR = { gaugeStationId: '2200TH', lat: 51.54, lon: -0.9 };

const replyWith = (standIn, body) => standIn.troubles.push((response) => response.json(body));

const sample = (name) => JSON.parse(readSample(`${name}.json`));

const gaugeSaying = (value, dateTime) => ({
    items: { measures: { parameter: 'level', qualifier: 'Stage', unitName: 'm', latestReading: { value, dateTime } } },
});

const readingOf = (member, service) =>
    eventually(async () => {
        const reading = (await member.get('conditions'))[service];
        assert.ok(reading);
        return reading;
    });

const makeDue = (club) => server.db.rows(sql`UPDATE readings SET due_at = now() WHERE club_id = ${club.id}`);

test('a service with no address is off', () => {
    assert.deepEqual(
        [openRiver, openWeather, openLogbook].map((open) => open(readSettings({}))),
        [null, null, null],
    );
});

test('a club with no gauge and no position has no conditions, and nobody is asked', async () => {
    assert.deepEqual(await (await openClub(server)).owner.get('conditions'), { weather: null, river: null });
    assert.deepEqual([river.requests, weather.requests], [[], []]);
});

test('many phones opening Home at once make one call to each service', async () => {
    const { owner } = await openClub(server, BY_THE_WEIR);
    await Promise.all(Array.from({ length: 30 }, () => owner.get('conditions')));
    const { windKph, gustKph, windFromDegrees, temperatureC } = await readingOf(owner, 'weather');
    assert.deepEqual([windKph, gustKph, windFromDegrees, temperatureC], [14.5, 27.4, 228, 6.2]);
    const { levelM, stationName, stale } = await readingOf(owner, 'river');
    assert.deepEqual([levelM, stationName, stale], [0.84, 'Ashcombe Weir', false]);
    assert.deepEqual([river.requests.length, weather.requests.length], [1, 1]);
});

test("a new gauge never shows the old one's level, and an old reading is stale", async () => {
    const { owner } = await openClub(server, { gaugeStationId: '2200TH' });
    await readingOf(owner, 'river');
    await owner.patch('', { gaugeStationId: '7001' });
    const { levelM, stale } = await readingOf(owner, 'river');
    assert.deepEqual([levelM, stale], [0.91, true]);
    await owner.patch('', { gaugeStationId: 'https://check-for-flooding.service.gov.uk/station/7002' });
    assert.equal((await readingOf(owner, 'river')).stationName, 'Ashcombe Lock');
    await owner.patch('', { gaugeStationId: null });
    assert.equal((await owner.get('conditions')).river, null);
});

test('the reply does not wait for a service, and the next one has what it said', async () => {
    const club = await openClub(server, { gaugeStationId: '2200TH' });
    await readingOf(club.owner, 'river');
    await makeDue(club);
    const held = new Promise((resolve) => river.troubles.push((response) => resolve(response)));
    assert.equal((await club.owner.get('conditions')).river.levelM, 0.84);
    (await held).json(gaugeSaying(1.5, inHours(0)));
    await eventually(async () => assert.equal((await club.owner.get('conditions')).river.levelM, 1.5));
});

test("a gauge's impossible level or date leaves the last good reading", async () => {
    const club = await openClub(server, { gaugeStationId: '2200TH' });
    const good = await readingOf(club.owner, 'river');
    for (const body of [
        {},
        gaugeSaying(32768.47, inHours(0)),
        gaugeSaying(undefined, inHours(0)),
        gaugeSaying(2, inHours(-700)),
        gaugeSaying(2, inHours(700)),
    ]) {
        replyWith(river, body);
    }

    const source = { clubId: club.id, service: 'river', place: '2200TH', whereabouts: ['2200TH'] };
    while (river.troubles.length > 0) {
        await makeDue(club);
        await refreshReading({ db: server.db, gateways, log: { warn: () => {} } }, source);
        assert.deepEqual((await club.owner.get('conditions')).river, good);
    }
});

test('weather needs its wind and temperature, and does without the rest', async () => {
    const current = { time: 1_800_000_000, temperature_2m: 0, wind_speed_10m: 0, wind_gusts_10m: null };
    replyWith(weather, { current });
    const { temperatureC, windKph, gustKph } = await gateways.weather.read(0, 0);
    assert.deepEqual([temperatureC, windKph, gustKph], [0, 0, null]);
    replyWith(weather, { current: { ...current, wind_speed_10m: null } });
    await assert.rejects(gateways.weather.read(0, 0));
});

test('an owner finds a gauge by name, id or link, and is offered both meanings of a bare number', async () => {
    const club = await openClub(server);
    const namesFor = async (search) =>
        (await club.owner.get(`gauges?${new URLSearchParams({ search })}`)).items.map((station) => station.name);
    assert.deepEqual(await namesFor(' ashcombe '), ['Ashcombe Weir', 'Ashcombe Lock']);
    assert.deepEqual(await namesFor('2210th'), ['Ashcombe Lock']);
    assert.deepEqual(await namesFor('https://check-for-flooding.service.gov.uk/station/7001'), ['Ashcombe Weir']);
    assert.deepEqual(await namesFor('7001'), ['Millbeck Bridge', 'Ashcombe Weir']);
    assert.deepEqual(await namesFor('Lock 9 & weir?'), []);
    assertRefused(await (await club.addMember()).try.get('gauges?search=ash'), 403, 'not_allowed');
    river.troubles.push((response) => response.sendStatus(500));
    assertRefused(await club.owner.try.get('gauges?search=ash'), 503, 'unavailable');
});

test('recorded stations give their level', needsSamples, async () => {
    const stations = {
        '3400TH': ['Kingston', 4.577],
        E21563: ['Barton Broad', 0.417],
        '1491TH': ['Kings Mill', 2.098],
    };
    for (const [id, expected] of Object.entries(stations)) {
        replyWith(river, sample(`ea-station-${id}`));
        const { stationName, levelM } = await gateways.river.read(id);
        assert.deepEqual([stationName, levelM], expected);
    }
});

test('recorded odd values give a sound level or none', needsSamples, async () => {
    const { items } = sample('ea-measures-odd-values');
    const levels = {};
    for (const id of new Set(items.map((measure) => measure.stationReference))) {
        replyWith(river, { items: { measures: items.filter((measure) => measure.stationReference === id) } });
        levels[id] = await gateways.river.read(id).then(
            ({ levelM }) => levelM,
            () => null,
        );
    }
    assert.deepEqual(levels, {
        E2043: -0.956,
        '3400TH': 5.132,
        L2011: 3.464,
        E22344: 0.224,
        '0240120': 0.349,
        E60501: 0.728,
        '4327TH': null,
        E4800: 124.994,
        '1674TH': 0.854,
    });
});

test('recorded lists give every station one id, one name and one position', needsSamples, async () => {
    const found = {};
    for (const list of ['ea-stations-list', 'ea-stations-full-view'].map(sample)) {
        replyWith(river, list);
        const stations = await gateways.river.findStations('any');
        assert.deepEqual(
            stations.map((station) => station.id),
            list.items.map((item) => item.notation),
        );
        for (const { id, name, lat } of stations) found[id] = [name, lat];
    }
    assert.deepEqual(
        [found.E85123, found['0009']],
        [
            ['Ilfracombe Lambda', 51.19557],
            ['Richmond', 51.462258],
        ],
    );
});

test('recorded forecasts give metric values and the true instant', needsSamples, async () => {
    const expected = {
        unixtime: [11.5, 1.9, null, 338, '2026-10-27T09:30:00.000Z'],
        'iso-clock-change': [0.3, 21.2, 53.6, null, '2026-03-06T02:00:00.000Z'],
    };
    for (const [name, values] of Object.entries(expected)) {
        replyWith(weather, sample(`open-meteo-${name}`));
        const { temperatureC, windKph, gustKph, windFromDegrees, readAt } = await gateways.weather.read(0, 0);
        assert.deepEqual([temperatureC, windKph, gustKph, windFromDegrees, readAt], values);
    }
});
