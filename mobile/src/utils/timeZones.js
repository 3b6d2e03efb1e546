import moment from 'moment-timezone';

const MOST_FOUND = 20;

const spaced = (zone) => zone.replace(/_/g, ' ');

export const cityOf = (zone) => spaced(zone).split('/').pop();

/** The zones that match a search or, before one is typed, the club's own and the phone's. */
export const findZones = (search, current) =>
    search
        ? moment.tz
              .names()
              .filter((zone) => spaced(zone).toLowerCase().includes(spaced(search).toLowerCase()))
              .slice(0, MOST_FOUND)
        : [...new Set([current, moment.tz.guess()])].filter(Boolean);
