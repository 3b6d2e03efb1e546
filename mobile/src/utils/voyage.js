import { geoDistance, geoInterpolate } from 'd3-geo';

// The share of the globe's width that a short route is magnified to fill, and how far the coastline bears it.
const ROUTE_SHARE = 0.5;
const CLOSEST_ZOOM = 120;
const LEAST_USEFUL_ZOOM = 2;

const lineOf = (coordinates) => ({ type: 'LineString', coordinates });

/** A route cut at the boat, `share` of the way along, with the `centre` and `zoom` that frame it. */
export const voyageOf = ({ line, legsM, totalM, from, to }, share) => {
    let [leg, intoLegM] = [0, share * totalM];
    while (leg < legsM.length - 1 && intoLegM > legsM[leg]) intoLegM -= legsM[leg++];
    const boat = geoInterpolate(line[leg], line[leg + 1])(intoLegM / legsM[leg]);

    const [start, finish] = [line[0], line[line.length - 1]];
    const zoom = Math.min(CLOSEST_ZOOM, ROUTE_SHARE / Math.sin(geoDistance(start, finish) / 2));
    return {
        boat,
        rowed: lineOf([...line.slice(0, leg + 1), boat]),
        toGo: lineOf([boat, ...line.slice(leg + 1)]),
        ports: [
            { name: from, point: start },
            { name: to, point: finish },
        ],
        centre: geoInterpolate(start, finish)(0.5),
        zoom: zoom < LEAST_USEFUL_ZOOM ? 1 : zoom,
    };
};
