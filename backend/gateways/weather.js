// Any server that speaks the Open-Meteo protocol.
import { z } from 'zod';
import { fetchReading } from '../support/fetchReading.js';

const CURRENT = 'temperature_2m,wind_speed_10m,wind_gusts_10m,wind_direction_10m,weather_code,is_day';

const KPH_IN = { 'km/h': 1, 'mp/h': 1.609344, 'm/s': 3.6, kn: 1.852 };

const between = (min, max) => z.number().min(min).max(max);

// Without the wind and the temperature it is no reading. Anything else may be missing.
const forecast = z.object({
    utc_offset_seconds: z.number().default(0),
    current_units: z
        .object({
            temperature_2m: z.enum(['°C', '°F']).default('°C'),
            wind_speed_10m: z.enum(Object.keys(KPH_IN)).default('km/h'),
        })
        .prefault({}),
    current: z.object({
        time: z.union([z.number(), z.string()]),
        temperature_2m: between(-90, 140),
        wind_speed_10m: between(0, 400),
        wind_gusts_10m: between(0, 500).catch(null),
        wind_direction_10m: between(0, 360).catch(null),
        weather_code: between(0, 99).catch(null),
        is_day: between(0, 1).catch(1),
    }),
});

const toATenth = (value) => Math.round(value * 10) / 10;

const readingOf = ({ current, current_units: units, utc_offset_seconds: offset }) => {
    const kph = (speed) => (speed === null ? null : toATenth(speed * KPH_IN[units.wind_speed_10m]));
    const degrees = current.temperature_2m;
    const seconds = typeof current.time === 'number' ? current.time : Date.parse(`${current.time}Z`) / 1000 - offset;
    return {
        temperatureC: toATenth(units.temperature_2m === '°F' ? (degrees - 32) / 1.8 : degrees),
        windKph: kph(current.wind_speed_10m),
        gustKph: kph(current.wind_gusts_10m),
        windFromDegrees: current.wind_direction_10m,
        weatherCode: current.weather_code,
        isDay: current.is_day === 1,
        readAt: new Date(seconds * 1000).toISOString(),
    };
};

export default ({ weatherApiUrl, weatherApiKey }) => {
    if (!weatherApiUrl) return null;
    return {
        read: async (latitude, longitude) => {
            const query = new URLSearchParams({ latitude, longitude, current: CURRENT, timeformat: 'unixtime' });
            if (weatherApiKey) query.set('apikey', weatherApiKey);
            return readingOf(forecast.parse(await fetchReading(`${weatherApiUrl}/v1/forecast?${query}`)));
        },
    };
};
