// Who may use what, written apart from the routes' own declarations. A route that is not here must turn away every
// outsider, and a plain member too. "…" stands for /clubs/:clubId.

export const FOR_ANYONE = [
    'GET /health',
    'GET /auth/options',
    'POST /auth/register',
    'POST /auth/login',
    'POST /auth/apple',
    'POST /auth/apple/return',
    'POST /auth/forgot',
    'POST /auth/reset',
    'GET /join/:code',
    'GET /invitations/:code',
    'GET /open/:club/:session',
    'POST /card/confirmations',
    'GET /card/return',
    'GET /logbook/start',
    'GET /logbook/callback',
];

export const FOR_ANY_ACCOUNT = [
    'POST /auth/logout',
    'POST /clubs/join',
    'GET /me',
    'PATCH /me',
    'DELETE /me',
    'PUT /me/password',
    'GET /me/notice-settings',
    'PUT /me/notice-settings',
    'PUT /me/push-token',
    'GET /me/logbook',
    'POST /me/logbook',
    'PATCH /me/logbook',
    'DELETE /me/logbook',
];

/** Even where the record named is another member's. */
export const FOR_ANY_MEMBER = [
    'GET …',
    'POST …/leave',
    'GET …/members',
    'GET …/members/:id',
    'GET …/news',
    'GET …/news/:id',
    'GET …/notices',
    'GET …/notices/unread',
    'POST …/notices/read',
    'GET …/conditions',

    'GET …/sessions',
    'GET …/sessions/:id',
    'GET …/upcoming',
    'GET …/squads',
    'POST /sessions/:id/attendance',

    'GET …/boats',
    'GET …/boats/:id',
    'GET …/diary',
    'GET …/bookings',
    'POST …/bookings',
    'GET …/damage',
    'POST …/damage',
    'GET …/damage/:id',
    'GET /damage/:id/photo',

    'GET …/payment-options',
    'POST …/topups',

    'GET …/erg-results',
    'POST …/erg-results',
    'GET …/erg-bests',
    'GET …/routes',
    'GET …/challenge',
    'GET …/challenge/leaderboard',

    'GET …/channels',
    'GET …/blocks',
    'user:block',
];
