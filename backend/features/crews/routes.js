import { crewChanges, lineUp, newCrew } from '../../../rules/crews.js';
import { changeCrew, disbandCrew, seatCrew, setLineUp } from './seatCrew.js';

const CREWS = '/clubs/:clubId/crews';
const access = 'crews.manage';

export default [
    { method: 'post', path: CREWS, access, body: newCrew, status: 201, handle: seatCrew },
    { method: 'patch', path: `${CREWS}/:id`, access, body: crewChanges, handle: changeCrew },
    { method: 'delete', path: `${CREWS}/:id`, access, status: 204, handle: disbandCrew },
    { method: 'post', path: '/clubs/:clubId/sessions/:id/line-up', access, body: lineUp, handle: setLineUp },
];
