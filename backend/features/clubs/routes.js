import { clubChanges, joining, memberChanges, permissionChange } from '../../../rules/clubs.js';
import { clubTime } from '../../../rules/clubTime.js';
import { oneOf, optionalText } from '../../../rules/fields.js';
import { ROLES } from '../../../rules/permissions.js';
import { BY_NAME, pagedQuery } from '../../database/paging.js';
import { limitJoinGuesses } from '../../steps/limitGuesses.js';
import { changeClub, changePermission, replaceJoinCode } from './changeClub.js';
import { changeMember } from './changeMember.js';
import { describeMember, describeMembers } from './describeMembers.js';
import { joinClub } from './joinClub.js';
import { leaveClub } from './leaveClub.js';
import { readOverview } from './overviewQueries.js';
import { listPermissions } from './permissionQueries.js';
import { findClub } from './queries.js';

const CLUB = '/clubs/:clubId';

export default [
    {
        method: 'post',
        path: '/clubs/join',
        access: 'account',
        body: joining,
        status: 201,
        prepare: limitJoinGuesses,
        handle: joinClub,
    },
    { method: 'post', path: `${CLUB}/leave`, access: 'member', status: 204, handle: leaveClub },
    { method: 'get', path: CLUB, access: 'member', handle: ({ db, club }) => findClub(db, club.id) },
    { method: 'patch', path: CLUB, access: 'owner', body: clubChanges, handle: changeClub },
    { method: 'post', path: `${CLUB}/join-code`, access: 'owner', handle: replaceJoinCode },
    {
        method: 'get',
        path: `${CLUB}/overview`,
        access: 'members.manage',
        handle: async ({ db, club, gateways }) => ({
            ...(await readOverview(db, club.id, clubTime(club.timeZone).day())),
            hasMail: Boolean(gateways.mail),
            hasRiver: Boolean(gateways.river),
            hasWeather: Boolean(gateways.weather),
        }),
    },
    {
        method: 'get',
        path: `${CLUB}/permissions`,
        access: 'owner',
        handle: ({ db, club }) => listPermissions(db, club.id),
    },
    { method: 'put', path: `${CLUB}/permissions`, access: 'owner', body: permissionChange, handle: changePermission },
    {
        method: 'get',
        path: `${CLUB}/members`,
        access: 'member',
        query: pagedQuery(
            {
                search: optionalText(80),
                status: oneOf(['active', 'pending']).optional(),
                role: oneOf([...ROLES, 'any']).optional(),
            },
            BY_NAME,
        ),
        handle: describeMembers,
    },
    { method: 'get', path: `${CLUB}/members/:id`, access: 'member', handle: describeMember },
    {
        method: 'patch',
        path: `${CLUB}/members/:id`,
        access: 'members.manage',
        body: memberChanges,
        handle: changeMember,
    },
];
