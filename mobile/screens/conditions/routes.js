export const CONDITIONS_SCREENS = {};
