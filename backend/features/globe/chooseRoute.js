import { globeRoute } from '../../../rules/globe.js';
import { announceStale, rooms } from '../../live/announce.js';
import { found, invalid, Refusal } from '../../support/refusal.js';
import { describeChallenge } from './describeChallenge.js';
import { insertChallenge, lockActiveChallenge, saveRoute } from './queries.js';

export const startChallenge = async ({ db, club, member, body }) => {
    if (!(await insertChallenge(db, club.id, globeRoute(body.routeId)))) {
        throw new Refusal('challenge_active', 'The club is already rowing a route. Finish that one first.');
    }
    announceStale(db, rooms.club(club.id), ['challenge']);
    return describeChallenge({ db, club, member });
};

/** The way out for a club that has set off across too wide a sea. Its metres come along. */
export const changeRoute = async ({ db, club, member, body }) => {
    const challenge = found(await lockActiveChallenge(db, club.id), 'challenge');
    const route = globeRoute(body.routeId);
    if (route.totalM <= challenge.doneM) throw invalid({ routeId: 'The club has already rowed further than that.' });
    await saveRoute(db, challenge.id, route);
    announceStale(db, rooms.club(club.id), ['challenge']);
    return describeChallenge({ db, club, member });
};
