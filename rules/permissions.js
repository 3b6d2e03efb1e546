export const ROLES = ['member', 'coach', 'captain', 'treasurer', 'safeguarding', 'owner'];

const ALLOWED_BY_DEFAULT = {
    'boats.book': ['member'],
    'sessions.manage': ['coach', 'captain'],
    'crews.manage': ['coach', 'captain'],
    'channels.manage': ['coach', 'captain'],
    'fleet.manage': ['captain'],
    'news.post': ['captain'],
    'challenge.start': ['captain'],
    'payments.manage': ['treasurer'],
    'safeguarding.review': ['safeguarding'],
    'members.manage': [],
};

export const ACTIONS = Object.keys(ALLOWED_BY_DEFAULT);

/** Whole years between two YYYY-MM-DD days. A 29 February birthday counts from 1 March. */
export const ageOn = (birthDate, today) =>
    today.slice(0, 4) - birthDate.slice(0, 4) - (today.slice(5) < birthDate.slice(5) ? 1 : 0);

export const isJuniorOn = (birthDate, today) => birthDate !== null && ageOn(birthDate, today) < 18;

/** `overrides` are the club's own `{role, action, allowed}` choices. */
export const roleHolds = (role, action, overrides) =>
    role === 'owner' ||
    (overrides.find((override) => override.role === role && override.action === action)?.allowed ??
        ALLOWED_BY_DEFAULT[action].includes(role));

/** Whether a member is a junior today, and the actions that they hold. */
export const standingOf = ({ status, roles, birthDate }, overrides, today) => {
    const isJunior = isJuniorOn(birthDate, today);
    const holds = (action) =>
        !(isJunior && action === 'safeguarding.review') && roles.some((role) => roleHolds(role, action, overrides));
    return { isJunior, permissions: status === 'active' ? ACTIONS.filter(holds) : [] };
};

/** `need` is an action, or 'owner' for what only an owner does. */
export const may = (member, need) =>
    need === 'owner' ? member.roles.includes('owner') : member.permissions.includes(need);
