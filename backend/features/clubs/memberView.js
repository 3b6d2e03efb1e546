import { clubTime } from '../../../rules/clubTime.js';
import { isJuniorOn, may } from '../../../rules/permissions.js';

/** Gives the function that shows `viewer` as much of a member as they may see. */
export const memberViewFor = (viewer, club) => {
    const today = clubTime(club.timeZone).day();
    return ({ id, clubId, userId, name, roles, status, email, birthDate, joinedAt, balancePence, blockedIds }) => {
        const sees = (action) => id === viewer.id || may(viewer, action);
        return {
            id,
            clubId,
            name,
            roles,
            status,
            ...(sees('members.manage') && {
                userId,
                email,
                birthDate,
                joinedAt,
                isJunior: isJuniorOn(birthDate, today),
            }),
            ...(sees('payments.manage') && { balancePence }),
            ...(id === viewer.id && { blockedIds }),
        };
    };
};
