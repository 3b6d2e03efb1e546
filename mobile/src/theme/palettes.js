export const palettes = {
    light: {
        scheme: 'light',
        page: '#f8f8f8',
        card: '#ffffff',
        raised: '#ffffff',
        ink: '#1a1a1a',
        second: '#555555',
        faint: '#6b6b6b',
        violet: '#6200EE',
        blue: '#0062cc',
        onColour: '#ffffff',
        green: '#166534',
        amber: '#92400e',
        red: '#b91c1c',
        line: '#e0e0e0',
        outline: '#8a8a8a',
        shade: '#000000',
    },
    dark: {
        scheme: 'dark',
        page: '#0f0f0f',
        card: '#1c1c1e',
        raised: '#2c2c2e',
        ink: '#f2f2f7',
        second: '#aeaeb2',
        faint: '#98989d',
        violet: '#BB86FC',
        blue: '#4db6ff',
        onColour: '#000000',
        green: '#30d158',
        amber: '#fbbf24',
        red: '#ff6961',
        line: '#2c2c2e',
        outline: '#78787d',
        shade: '#000000',
    },
};

/** The logo's colours, the same in light and dark. */
export const brand = { violet: '#6200EE', lilac: '#BB86FC', white: '#ffffff' };

/** A palette colour thinned to sit behind itself, as on a pill. */
export const tint = (colour, strength = 0.13) =>
    colour +
    Math.round(strength * 255)
        .toString(16)
        .padStart(2, '0');
