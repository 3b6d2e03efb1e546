import { newCrew } from '../../../rules/crews.js';
import { seatCrew } from './seatCrew.js';

export default [
    {
        method: 'post',
        path: '/clubs/:clubId/crews',
        access: 'crews.manage',
        body: newCrew,
        status: 201,
        handle: seatCrew,
    },
];
