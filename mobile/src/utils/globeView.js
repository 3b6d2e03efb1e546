import { geoDistance, geoGraticule, geoOrthographic, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import coarseWorld from 'world-atlas/land-110m.json';
import fineWorld from 'world-atlas/land-50m.json';

export const GLOBE_SIZE = 236;
export const GLOBE_RADIUS = 114;

const DEGREES = 180 / Math.PI;
const FINE_FROM_ZOOM = 4;

const clamp = (value, [low, high]) => Math.min(high, Math.max(low, value));

const rangeOf = (ring, axis) =>
    ring.reduce(([low, high], point) => [Math.min(low, point[axis]), Math.max(high, point[axis])], [180, -180]);

const unpacked = new Map();

const landmassesOf = (world) => {
    if (!unpacked.has(world)) {
        const { coordinates } = feature(world, world.objects.land).features[0].geometry;
        unpacked.set(
            world,
            coordinates.map((rings) => ({ rings, lons: rangeOf(rings[0], 0), lats: rangeOf(rings[0], 1) })),
        );
    }
    return unpacked.get(world);
};

// A close view needs the fine coastline, which is too much to project whole at every frame of a drag.
const landAround = (centre, zoom) => {
    const isNear = ({ lons, lats }) => geoDistance(centre, [clamp(centre[0], lons), clamp(centre[1], lats)]) < 2 / zoom;
    const masses = zoom < FINE_FROM_ZOOM ? landmassesOf(coarseWorld) : landmassesOf(fineWorld).filter(isNear);
    return { type: 'MultiPolygon', coordinates: masses.map((mass) => mass.rings) };
};

const grid = geoGraticule().step([20, 20]).precision(5)();

/** The Earth from above `centre`, through a round window: SVG paths, and `place`, which is null for what is unseen. */
export const globeView = (centre, zoom) => {
    const horizon = Math.asin(1 / zoom);
    const projection = geoOrthographic()
        .rotate([-centre[0], -centre[1]])
        .scale(GLOBE_RADIUS * zoom)
        .translate([GLOBE_SIZE / 2, GLOBE_SIZE / 2])
        .clipAngle(horizon * DEGREES);
    const pathOf = (shape) => geoPath(projection).digits(1)(shape) ?? '';
    return {
        pathOf,
        land: pathOf(landAround(centre, zoom)),
        grid: pathOf(grid),
        place: (point) => (geoDistance(centre, point) < horizon ? projection(point) : null),
    };
};

/** Where the centre goes when a finger drags the surface by `dx` and `dy` points. */
export const turnedBy = ([lon, lat], zoom, { dx, dy }) => {
    const degreesPerPoint = DEGREES / (GLOBE_RADIUS * zoom);
    const narrowing = Math.max(0.4, Math.cos(lat / DEGREES));
    const turnedLon = lon - (dx * degreesPerPoint) / narrowing;
    return [turnedLon - 360 * Math.round(turnedLon / 360), clamp(lat + dy * degreesPerPoint, [-80, 80])];
};
