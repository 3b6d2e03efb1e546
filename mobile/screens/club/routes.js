export const CLUB_TAB = {};

export const CLUB_SCREENS = {};
