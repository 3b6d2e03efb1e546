import { announceSessions } from '../../live/announce.js';
import { Refusal } from '../../support/refusal.js';
import { tallyAnswers } from '../attendance/queries.js';
import { freeCrewBoats } from '../fleet/diaryQueries.js';
import { eraseSessions } from './queries.js';
import { lockScope } from './scope.js';
import { realignSeries } from './seriesQueries.js';

/** Deletes a session that nobody has answered. With "this and later", the later ones that have answers stay. */
export const scrapSession = async ({ db, club, params, query }) => {
    const reached = await lockScope(db, club.id, params.id, query.scope);
    const reachedIds = reached.map((session) => session.id);
    const answeredIds = (await tallyAnswers(db, reachedIds)).map((tally) => tally.sessionId);
    if (answeredIds.includes(params.id)) {
        throw new Refusal('session_answered', 'Someone has answered this session, so it can only be cancelled.');
    }

    const ids = reachedIds.filter((id) => !answeredIds.includes(id));
    await freeCrewBoats(db, ids);
    await eraseSessions(db, ids);
    if (query.scope === 'later') await realignSeries(db, reached[0]);
    announceSessions(db, reached);
};
