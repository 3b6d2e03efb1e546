const NUMBER = '(\\d+(?:[.,]\\d+)?)';
const angle = (sides) => `([-−–]?)${NUMBER}\\s*°?\\s*(?:${NUMBER}['′']\\s*)?(?:${NUMBER}["″”]\\s*)?([${sides}]?)`;
const PAIR = new RegExp(`^\\(?${angle('NS')}[\\s,;]+${angle('EW')}\\)?$`, 'i');
const IN_MAP_LINK = /[@=](-?\d+\.\d+,-?\d+\.\d+)/;

const readAngle = ([minus, degrees, minutes, seconds, side], limit) => {
    // Whole degrees place no boathouse, and would let the one number "51,46" pass for two.
    if (!minutes && /^\d+$/.test(degrees)) return null;
    const size = [degrees, minutes, seconds].reduce(
        (sum, part = '0', index) => sum + part.replace(',', '.') / 60 ** index,
        0,
    );
    const sign = minus || /[SW]/i.test(side) ? -1 : 1;
    return size <= limit ? sign * size.toFixed(5) : null;
};

/** Reads `{lat, lon}` as map apps copy them: decimals, degrees and minutes, or a link. Null for anything else. */
export const readPosition = (pasted) => {
    const parts = PAIR.exec(IN_MAP_LINK.exec(pasted)?.[1] ?? pasted.trim().replace(/\s+/g, ' '));
    if (!parts) return null;
    const [lat, lon] = [readAngle(parts.slice(1, 6), 90), readAngle(parts.slice(6), 180)];
    return lat === null || lon === null ? null : { lat, lon };
};

export const hasPosition = ({ lat, lon }) => lat !== null && lon !== null;

export const positionInWords = ({ lat, lon }) =>
    `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
