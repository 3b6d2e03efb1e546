import { newBoat } from '../../../rules/boats.js';
import { wholeList } from '../../database/paging.js';
import { insertBoat, listBoats } from './queries.js';

const BOATS = '/clubs/:clubId/boats';

export default [
    {
        method: 'get',
        path: BOATS,
        access: 'member',
        handle: async ({ db, club }) => wholeList(await listBoats(db, club.id)),
    },
    {
        method: 'post',
        path: BOATS,
        access: 'fleet.manage',
        body: newBoat,
        status: 201,
        handle: ({ db, club, body }) => insertBoat(db, club.id, body),
    },
];
