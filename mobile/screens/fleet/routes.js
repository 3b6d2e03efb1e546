export const FLEET_TAB = {};

export const FLEET_SCREENS = {};
