import { thisAndLater } from '../../../rules/repeats.js';
import { found } from '../../support/refusal.js';
import { listAnswers, tallyAnswers } from '../attendance/queries.js';
import { sumSessionFees } from '../payments/queries.js';
import { listWithSeries, lockSession, lockWithSeries } from './queries.js';

const onwardsFrom = (id, series) => {
    const session = series.find((each) => each.id === id);
    return thisAndLater(found(session, 'session'), series);
};

/** Locks the sessions that a change reaches. The one that it names comes first. */
export const lockScope = async (db, clubId, id, scope) =>
    scope === 'later'
        ? onwardsFrom(id, await lockWithSeries(db, clubId, id))
        : [found(await lockSession(db, clubId, id), 'session')];

/** Who and what a change to "this and later" would reach, to be said before it is made. */
export const describeReach = async ({ db, club, params }) => {
    const ids = onwardsFrom(params.id, await listWithSeries(db, club.id, params.id)).map((session) => session.id);
    const [answers, tallies, fees] = await Promise.all([
        listAnswers(db, ids),
        tallyAnswers(db, ids),
        sumSessionFees(db, ids),
    ]);
    const coming = answers.filter((answer) => answer.state === 'signed_up');
    return {
        sessionCount: ids.length,
        answeredCount: tallies.length,
        mostSignedUp: Math.max(0, ...tallies.map((tally) => tally.signedUpCount)),
        names: [...new Map(coming.map(({ memberId, name }) => [memberId, name])).values()],
        fees,
    };
};
