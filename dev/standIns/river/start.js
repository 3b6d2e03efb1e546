import express from 'express';
import { listen } from '../listen.js';
import { watchRequests } from '../watchRequests.js';

const PERIOD_MS = 900_000;

// Invented. The last one's id is also the first one's number on the flood website, as happens in the real list.
const STATIONS = [
    { notation: '2200TH', RLOIid: '7001', label: 'Ashcombe Weir', riverName: 'River Ash', value: 0.84, periodsOld: 1 },
    { notation: '2210TH', RLOIid: '7002', label: 'Ashcombe Lock', riverName: 'River Ash', value: 1.37, periodsOld: 1 },
    { notation: '7001', RLOIid: '7003', label: 'Millbeck Bridge', riverName: 'Mill Beck', value: 0.91, periodsOld: 30 },
];

const listed = ({ value, periodsOld, ...station }) => ({ ...station, lat: 51.54, long: -0.9 });

const withReading = (station) => {
    const dateTime = new Date((Math.floor(Date.now() / PERIOD_MS) - station.periodsOld) * PERIOD_MS);
    const latestReading = { dateTime, value: station.value };
    return {
        ...listed(station),
        measures: { parameter: 'level', qualifier: 'Stage', unitName: 'mASD', latestReading },
    };
};

/** The Environment Agency's station calls. */
export default async () => {
    const app = express();
    const watch = watchRequests(app);

    app.get('/id/stations', ({ query: { RLOIid, search = '' } }, response) => {
        const matches = (station) =>
            RLOIid ? station.RLOIid === RLOIid : station.label.toLowerCase().includes(search.toLowerCase());
        response.json({ items: STATIONS.filter(matches).map(listed) });
    });

    app.get('/id/stations/:id', ({ params }, response) => {
        const station = STATIONS.find(({ notation }) => notation === params.id);
        if (station) response.json({ items: withReading(station) });
        else response.status(404).send('<html><h1>Not found</h1></html>');
    });

    const { url, stop } = await listen(app);
    return { settings: { RIVER_API_URL: url }, stop, ...watch };
};
