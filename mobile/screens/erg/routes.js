export const ERG_TAB = {};

export const ERG_SCREENS = {};
