import { metres } from '../../../rules/ergTyping.js';
import { globeRoute } from '../../../rules/globe.js';
import { announceStale, rooms } from '../../live/announce.js';
import { listActiveIds } from '../clubs/memberQueries.js';
import { addMetres, markComplete } from '../globe/queries.js';
import { notify } from '../notices/queries.js';

const finishChallenge = async (db, { id, clubId, routeId, totalM }) => {
    const { name, from, to } = globeRoute(routeId);
    const [memberIds] = await Promise.all([listActiveIds(db, clubId), markComplete(db, id)]);
    const notice = {
        kind: 'challenge_complete',
        title: `${name} complete`,
        body: `Between you, the club has rowed all ${metres(totalM)} from ${from} to ${to}.`,
        subject: { challengeId: id },
    };
    await notify(
        db,
        memberIds.map((memberId) => ({ ...notice, memberId })),
    );
};

/** Adds metres to the challenge that holds a result, or takes them off. */
export const moveBoat = async (db, { challengeId, memberId }, distanceM) => {
    if (!challengeId || distanceM === 0) return;
    const challenge = await addMetres(db, challengeId, memberId, distanceM);
    if (challenge.status === 'active' && challenge.doneM >= challenge.totalM) await finishChallenge(db, challenge);
    announceStale(db, rooms.club(challenge.clubId), ['challenge']);
};
