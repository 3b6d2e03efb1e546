import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { geoInterpolate, geoLength } from 'd3-geo';
import { feature } from 'topojson-client';
import { GLOBE_ROUTES, globeRoute, shareRowed } from './globe.js';

const STEP_M = 1000;

const world = createRequire(import.meta.url)('world-atlas/land-10m.json');

// Each stretch of the 1:10 million coastline, under every whole degree of longitude that it touches.
const coastByLongitude = new Map();
for (const ring of feature(world, world.objects.land).features.flatMap((land) => land.geometry.coordinates.flat())) {
    ring.slice(1).forEach((point, index) => {
        const [west, east] = [point, ring[index]].sort((a, b) => a[0] - b[0]);
        const crossesDateLine = east[0] - west[0] > 180;
        for (let degree = Math.floor(west[0]); degree <= east[0] && !crossesDateLine; degree++) {
            if (!coastByLongitude.has(degree)) coastByLongitude.set(degree, []);
            coastByLongitude.get(degree).push([west, east]);
        }
    });
}

// The North Pole is at sea, so from land the way there crosses the coast an odd number of times.
const isOnLand = ([lon, lat]) => {
    const isDueNorth = ([[x1, y1], [x2, y2]]) =>
        x1 <= lon && lon < x2 && y1 + ((lon - x1) / (x2 - x1)) * (y2 - y1) > lat;
    return (coastByLongitude.get(Math.floor(lon)) ?? []).filter(isDueNorth).length % 2 === 1;
};

test('there are at least six routes, from the Channel to an ocean, shortest first', () => {
    const lengths = GLOBE_ROUTES.map((route) => route.totalM);
    assert.ok(lengths.length >= 6 && lengths[0] === globeRoute('channel').totalM && lengths.at(-1) > 4_000_000);
    assert.deepEqual(
        lengths,
        lengths.toSorted((a, b) => a - b),
    );
});

test('a route is as long as its line', () => {
    for (const { id, line, totalM } of GLOBE_ROUTES) {
        assert.ok(Math.abs(geoLength({ type: 'LineString', coordinates: line }) * 6_371_008.8 - totalM) < 2, id);
    }
});

test('every kilometre of every route is on water', () => {
    const [henley, laGomera] = [
        [-0.9, 51.54],
        [-17.23, 28.11],
    ];
    assert.ok(isOnLand(henley) && isOnLand(laGomera));
    for (const { id, line, legsM } of GLOBE_ROUTES) {
        const points = legsM.flatMap((legM, leg) => {
            const [along, steps] = [geoInterpolate(line[leg], line[leg + 1]), Math.ceil(legM / STEP_M)];
            return Array.from({ length: steps + 1 }, (_, step) => along(step / steps));
        });
        assert.deepEqual({ id, aground: points.filter(isOnLand) }, { id, aground: [] });
    }
});

test('a boat that has landed stays landed, whatever is later deleted', () => {
    const figures = { doneM: 250, totalM: 1000 };
    assert.deepEqual(
        ['active', 'complete'].map((status) => shareRowed({ ...figures, status })),
        [0.25, 1],
    );
});
