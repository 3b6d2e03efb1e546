import { globeRoute } from '../../../rules/globe.js';
import { countRowers, findLatestChallenge, findStanding, listStandings } from './queries.js';

const LEADERS = 50;

const NO_CHALLENGE = { id: null, status: null, leaderboard: [] };

export const describeChallenge = async ({ db, club, member }) => {
    const challenge = await findLatestChallenge(db, club.id);
    if (!challenge) return NO_CHALLENGE;
    const [leaders, myStanding = null, rowerCount] = await Promise.all([
        listStandings(db, challenge.id, { limit: LEADERS }),
        findStanding(db, challenge.id, member.id),
        countRowers(db, challenge.id),
    ]);
    return { ...challenge, route: globeRoute(challenge.routeId), leaderboard: leaders.items, myStanding, rowerCount };
};
