const KPH_IN_MPH = 1.609344;
const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

// WMO weather codes, each band up to and including its `last`.
const SKIES = [
    { last: 1, words: 'Clear', icon: 'sunny-outline', night: 'moon-outline' },
    { last: 2, words: 'Some cloud', icon: 'partly-sunny-outline', night: 'cloudy-night-outline' },
    { last: 3, words: 'Overcast', icon: 'cloudy-outline' },
    { last: 48, words: 'Fog', icon: 'eye-off-outline', isHazard: true },
    { last: 55, words: 'Drizzle', icon: 'rainy-outline' },
    { last: 57, words: 'Freezing drizzle', icon: 'snow-outline', isHazard: true },
    { last: 65, words: 'Rain', icon: 'rainy-outline' },
    { last: 67, words: 'Freezing rain', icon: 'snow-outline', isHazard: true },
    { last: 77, words: 'Snow', icon: 'snow-outline' },
    { last: 82, words: 'Showers', icon: 'rainy-outline' },
    { last: 86, words: 'Snow showers', icon: 'snow-outline' },
    { last: 99, words: 'Thunder', icon: 'thunderstorm-outline', isHazard: true },
];

const mph = (kph) => Math.round(kph / KPH_IN_MPH);

/** A weather reading as a tile. What the service left out is left out here. */
export const weatherInWords = ({ windKph, gustKph, windFromDegrees, temperatureC, weatherCode, isDay }) => {
    const sky = weatherCode === null ? {} : SKIES.find(({ last }) => weatherCode <= last);
    const temperature = `${Math.round(temperatureC)}°C`.replace('-', '−');
    const from = COMPASS[Math.round(windFromDegrees / 45) % COMPASS.length];
    return {
        title: windFromDegrees === null ? 'Wind' : `${from} wind`,
        value: `${mph(windKph)} mph`,
        details: [
            gustKph !== null && `Gusts ${mph(gustKph)} mph`,
            [temperature, sky.words].filter(Boolean).join(' · '),
        ],
        icon: (!isDay && sky.night) || sky.icon,
        tone: sky.isHazard ? 'amber' : 'blue',
    };
};

export const levelInWords = ({ levelM }) => `${levelM.toFixed(2)} m`.replace('-', '−');
