// Times and distances, as rowers type them and as the app prints them.
import { withThousands } from './money.js';

const SECOND = 10;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');

/** 7:05.3, or 1:23:45.6 from an hour up. */
export const ergClock = (tenths) => {
    const minutes = Math.floor((tenths % HOUR) / MINUTE);
    const front = tenths >= HOUR ? `${Math.floor(tenths / HOUR)}:${twoDigits(minutes)}` : minutes;
    return `${front}:${twoDigits((tenths % MINUTE) / SECOND)}.${tenths % SECOND}`;
};

export const roundClock = (tenths) => ergClock(tenths).replace(/\.0$/, '');

export const metres = (distanceM) => `${withThousands(distanceM)} m`;

/** What the monitor is set to, as a rower says it: 2000 m, 10,000 m, 30 min or 1:30. */
export const targetInWords = (fixed, target) => {
    if (fixed === 'distance') return target < 10_000 ? `${target} m` : metres(target);
    return target % MINUTE === 0 ? `${target / MINUTE} min` : roundClock(target);
};

// Each captures hours, minutes, seconds and tenths. The first that fits wins.
const TIME_SPELLINGS = [
    /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d)(?:[.,](\d?)\d?)?$/,
    // A decimal pad has one mark for every gap: 7.05.3, or 7.05.
    /^(?:(\d+)[:.,](?=[0-5]\d\D))?(\d+)[:.,]([0-5]\d)(?:[:.,](\d?))?$/,
    /^()()(\d+)[.,](\d)(?:s|secs?|seconds?)?$/,
    /^(?=\d)(?:(\d+)(?:h|hrs?|hours?))?(?:(\d+)(?:m|mins?|minutes?))?(?:(\d+)(?:[.,](\d))?(?:s|secs?|seconds?))?$/,
];

// Bare digits fill from the right, as they do on the monitor: 7053 is 7:05.3.
const NUMBER_PAD = /^(\d\d)(\d\d)([0-5]\d)(\d)$/;

/** Reads a time (7:05.3, 7:05,3, 7.05.3, 7:05, 1:23:45.6, 7053, 30 min) into tenths of a second, or gives null. */
export const readTenths = (typed) => {
    const time = typed
        .trim()
        .toLowerCase()
        .replace(/(\d)\s+(?=\d)/g, '$1:')
        .replace(/\s/g, '');
    const match = /^\d+$/.test(time)
        ? NUMBER_PAD.exec(time.padStart(7, '0'))
        : TIME_SPELLINGS.map((spelling) => spelling.exec(time)).find(Boolean);
    if (!match) return null;
    const tenths = [HOUR, MINUTE, SECOND, 1].reduce((sum, unit, at) => sum + unit * Number(match[at + 1] ?? 0), 0);
    return Number.isSafeInteger(tenths) ? tenths : null;
};

const IN_METRES = /^(\d{1,9}|[1-9]\d{0,2}(?:[,.\s]\d{3}){1,2})\s*(?:m|metres?|meters?)?$/i;
const IN_KILOMETRES = /^(\d{1,6})(?:[.,](\d{1,3}))?\s*km?$/i;

/** Reads a distance (2000, 2,000, 2000m, 2k, 2.5 km) into metres, or gives null. */
export const readMetres = (typed) => {
    const [, kilometres, fraction = ''] = IN_KILOMETRES.exec(typed.trim()) ?? [];
    if (kilometres) return Number(kilometres + fraction.padEnd(3, '0'));
    const match = IN_METRES.exec(typed.trim());
    return match && Number(match[1].replace(/\D/g, ''));
};
