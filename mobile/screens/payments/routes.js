export const PAYMENTS_IN_CLUB_TAB = {};

export const PAYMENT_SCREENS = {};
