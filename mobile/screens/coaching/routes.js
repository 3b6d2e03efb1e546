export const COACHING_SCREENS = {};
