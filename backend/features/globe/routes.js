import { z } from 'zod';
import { id } from '../../../rules/fields.js';
import { GLOBE_ROUTES, routeChoice } from '../../../rules/globe.js';
import { pagedQuery, wholeList } from '../../database/paging.js';
import { changeRoute, startChallenge } from './chooseRoute.js';
import { describeChallenge } from './describeChallenge.js';
import { findLatestChallenge, listStandings } from './queries.js';

const CHALLENGE = '/clubs/:clubId/challenge';

export default [
    { method: 'get', path: '/clubs/:clubId/routes', access: 'member', handle: () => wholeList(GLOBE_ROUTES) },
    { method: 'get', path: CHALLENGE, access: 'member', handle: describeChallenge },
    {
        method: 'post',
        path: CHALLENGE,
        access: 'challenge.start',
        body: routeChoice,
        status: 201,
        handle: startChallenge,
    },
    { method: 'patch', path: CHALLENGE, access: 'challenge.start', body: routeChoice, handle: changeRoute },
    {
        method: 'get',
        path: `${CHALLENGE}/leaderboard`,
        access: 'member',
        query: pagedQuery({}, z.tuple([z.int(), id])),
        handle: async ({ db, club, query }) => {
            const challenge = await findLatestChallenge(db, club.id);
            return challenge ? listStandings(db, challenge.id, query) : wholeList([]);
        },
    },
];
