import express from 'express';
import { listen } from '../listen.js';
import { watchRequests } from '../watchRequests.js';

const INTERVAL_SECONDS = 900;

const VALUES_AND_UNITS = {
    temperature_2m: [6.2, '°C'],
    wind_speed_10m: [14.5, 'km/h'],
    wind_gusts_10m: [27.4, 'km/h'],
    wind_direction_10m: [228, '°'],
    weather_code: [2, 'wmo code'],
    is_day: [1, ''],
};

/** Open-Meteo's forecast call, with one brisk morning for everywhere. */
export default async () => {
    const app = express();
    const watch = watchRequests(app);

    app.get('/v1/forecast', ({ query }, response) => {
        const wanted = query.current?.split(',') ?? [];
        const isOnEarth = Math.abs(query.latitude) <= 90 && Math.abs(query.longitude) <= 180;
        if (!isOnEarth || !wanted.every((name) => name in VALUES_AND_UNITS)) {
            return response.status(400).json({ error: true, reason: 'Invalid position or variable' });
        }
        const column = (index) => Object.fromEntries(wanted.map((name) => [name, VALUES_AND_UNITS[name][index]]));
        const time = Math.floor(Date.now() / 1000 / INTERVAL_SECONDS) * INTERVAL_SECONDS;
        return response.json({
            utc_offset_seconds: 0,
            timezone: 'GMT',
            current_units: { time: 'unixtime', interval: 'seconds', ...column(1) },
            current: { time, interval: INTERVAL_SECONDS, ...column(0) },
        });
    });

    const { url, stop } = await listen(app);
    return { settings: { WEATHER_API_URL: url }, stop, ...watch };
};
