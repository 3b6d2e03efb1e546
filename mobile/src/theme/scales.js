export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 44;

export const radius = { field: 12, button: 14, card: 16, bubble: 20, sheet: 24, round: 999 };

export const typeScale = {
    display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.8 },
    title: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.6 },
    heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
    subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
    bold: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
    strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
    body: { fontSize: 15, lineHeight: 21 },
    label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
    small: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
    tiny: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
    caps: { fontSize: 11, lineHeight: 14, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
};
