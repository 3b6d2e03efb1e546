import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

// Each line is [longitude, latitude] points joined by great circles, from just off one shore to just off the other.
const CROSSINGS = [
    {
        id: 'channel',
        name: 'Channel crossing',
        from: 'Dover',
        to: 'Cap Gris-Nez',
        line: [
            [1.31, 51.1],
            [1.575, 50.88],
        ],
    },
    {
        id: 'irish-sea',
        name: 'Irish Sea crossing',
        from: 'Arklow',
        to: 'Aberystwyth',
        line: [
            [-6.12, 52.79],
            [-4.11, 52.41],
        ],
    },
    {
        id: 'balearic',
        name: 'Balearic Sea crossing',
        from: 'Barcelona',
        to: 'Ibiza',
        line: [
            [2.2, 41.35],
            [1.51, 39.13],
        ],
    },
    {
        id: 'north-sea',
        name: 'North Sea crossing',
        from: 'Aberdeen',
        to: 'Stavanger',
        line: [
            [-2.03, 57.14],
            [5.52, 58.95],
        ],
    },
    {
        id: 'biscay',
        name: 'Bay of Biscay crossing',
        from: 'Falmouth',
        to: 'A Coruña',
        line: [
            [-5.03, 50.13],
            [-4.98, 49.95],
            [-8.42, 43.6],
            [-8.38, 43.41],
        ],
    },
    {
        id: 'tasman',
        name: 'Tasman Sea crossing',
        from: 'Sydney',
        to: 'New Plymouth',
        line: [
            [151.32, -33.84],
            [174.03, -39.02],
        ],
    },
    {
        id: 'pacific',
        name: 'Mid-Pacific crossing',
        from: 'Monterey',
        to: 'Kauai',
        line: [
            [-121.88, 36.63],
            [-121.95, 36.7],
            [-159.5, 22.26],
        ],
    },
    {
        id: 'atlantic',
        name: 'Atlantic crossing',
        from: 'La Gomera',
        to: 'Antigua',
        line: [
            [-17.08, 28.07],
            [-17.2, 27.9],
            [-18, 27.45],
            [-61.75, 16.97],
        ],
    },
];

const greatCircleM = ([fromLon, fromLat], [toLon, toLat]) => {
    const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;
    const narrowing = Math.cos(fromLat * RADIANS) * Math.cos(toLat * RADIANS);
    const chord = Math.sqrt(haversine(toLat - fromLat) + narrowing * haversine(toLon - fromLon));
    return Math.round(2 * EARTH_RADIUS_M * Math.asin(chord));
};

/** The routes that a club can row, shortest first, each with the length of its legs and their total. */
export const GLOBE_ROUTES = CROSSINGS.map((crossing) => {
    const legsM = crossing.line.slice(1).map((point, index) => greatCircleM(crossing.line[index], point));
    return { ...crossing, legsM, totalM: legsM.reduce((sum, legM) => sum + legM) };
});

export const globeRoute = (routeId) => GLOBE_ROUTES.find((route) => route.id === routeId);

export const routeChoice = z.object({
    routeId: z.enum(
        GLOBE_ROUTES.map((route) => route.id),
        'Choose a route from the list.',
    ),
});

/** How far along the boat is, from 0 to 1. Once it has landed, no correction puts it back to sea. */
export const shareRowed = ({ status, doneM, totalM }) => (status === 'complete' ? 1 : doneM / totalM);
