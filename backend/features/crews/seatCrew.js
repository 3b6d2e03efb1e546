import { wholeList } from '../../database/paging.js';
import { found, invalid, Refusal } from '../../support/refusal.js';
import { lockSession } from '../sessions/queries.js';
import { arrangeCrews } from './arrangeCrews.js';
import { findCrewSession, listCrews } from './queries.js';

/** A locked `session` and the `crews` that it has now. */
const openLineUp = async ({ db, club }, sessionId) => {
    const session = found(await lockSession(db, club.id, sessionId), 'session');
    if (session.status === 'cancelled') throw new Refusal('session_cancelled', 'This session has been cancelled.');
    return { session, crews: await listCrews(db, sessionId) };
};

const crewIn = ({ crews }, id) =>
    found(
        crews.find((crew) => crew.id === id),
        'crew',
    );

const openLineUpOfCrew = async (call) => {
    const { sessionId } = found(await findCrewSession(call.db, call.club.id, call.params.id), 'crew');
    return openLineUp(call, sessionId);
};

const arrangeOne = async (call, lineUp, crew) =>
    (await arrangeCrews(call, lineUp, { crews: [crew] })).find(({ boatId }) => boatId === crew.boatId);

export const seatCrew = async (call) => arrangeOne(call, await openLineUp(call, call.body.sessionId), call.body);

export const changeCrew = async (call) => {
    const lineUp = await openLineUpOfCrew(call);
    const crew = { ...crewIn(lineUp, call.params.id), ...call.body };
    if (crew.sessionId !== lineUp.session.id) throw invalid({ sessionId: 'A crew cannot move to another session.' });
    return arrangeOne(call, lineUp, crew);
};

export const disbandCrew = async (call) => {
    await arrangeCrews(call, await openLineUpOfCrew(call), { removedIds: [call.params.id] });
};

export const setLineUp = async (call) => {
    const lineUp = await openLineUp(call, call.params.id);
    const crews = call.body.crews.map((crew) => ({ ...(crew.id && crewIn(lineUp, crew.id)), ...crew }));
    return wholeList(await arrangeCrews(call, lineUp, { ...call.body, crews }));
};
