export const ROLE_NAMES = {
    member: 'Member',
    coach: 'Coach',
    captain: 'Captain',
    treasurer: 'Treasurer',
    safeguarding: 'Safeguarding',
    owner: 'Owner',
};

export const rolesInWords = (roles) =>
    roles
        .filter((role) => role !== 'member')
        .map((role) => ROLE_NAMES[role])
        .join(' · ') || ROLE_NAMES.member;
