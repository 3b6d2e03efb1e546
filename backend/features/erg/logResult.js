import { clubTime } from '../../../rules/clubTime.js';
import { ergResultIn } from '../../../rules/ergResults.js';
import { announceStale, rooms } from '../../live/announce.js';
import { found, invalid, parsed } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { lockActiveChallenge } from '../globe/queries.js';
import { queueRemoval, queueSending } from '../logbook/queries.js';
import { moveBoat } from './moveBoat.js';
import { eraseResult, findResult, insertResult, markPBs, saveResult } from './queries.js';
import { resultView } from './resultView.js';

// A member's lock guards their results too, since each badge depends on all the others.
const lockLog = async (db, member) => {
    const [locked] = await lockMembers(db, member.clubId, [member.id]);
    found(locked.status === 'active', 'club');
};

const lockResult = async ({ db, member, params }) => {
    await lockLog(db, member);
    return found(await findResult(db, member.id, params.id), 'result');
};

const checked = (club, fields) => {
    const result = parsed(ergResultIn(clubTime(club.timeZone)), fields);
    return { ...result, syncState: result.sendToLogbook ? 'pending' : 'none' };
};

/** What follows any change to a result. A new one has no `before`, and a deleted one no `after`. */
const followChange = async ({ db, club, member }, { before, after }) => {
    const workouts = new Set([before, after].filter(Boolean).map((result) => result.workout));
    await Promise.all([...workouts].map((workout) => markPBs(db, member.id, workout)));
    await moveBoat(db, after ?? before, (after?.distanceM ?? 0) - (before?.distanceM ?? 0));
    if (after?.syncState === 'pending') await queueSending(db, after, club.timeZone);
    if (!after && before.logbookId) await queueRemoval(db, before);
    announceStale(db, rooms.member(member.id), ['erg']);
};

export const describeResult = async ({ db, member }, id) =>
    resultView(found(await findResult(db, member.id, id), 'result'));

export const logResult = async (call) => {
    const { db, club, member, body, claim } = call;
    const result = checked(club, body);
    const [, challenge] = await Promise.all([lockLog(db, member), lockActiveChallenge(db, club.id)]);
    const after = await insertResult(db, member, { ...result, challengeId: challenge?.id, requestKey: claim?.key });
    await followChange(call, { after });
    return describeResult(call, after.id);
};

export const editResult = async (call) => {
    const { db, club, body } = call;
    const before = await lockResult(call);
    const hasIntervals = (body.kind ?? before.kind) === 'intervals';
    if (hasIntervals && !body.intervals && (body.distanceM || body.timeTenths)) {
        throw invalid({ intervals: 'The totals come from the intervals, so change those.' });
    }
    const result = checked(club, {
        ...before,
        intervals: hasIntervals ? before.intervals : null,
        sendToLogbook: before.syncState !== 'none',
        ...body,
    });
    await followChange(call, { before, after: await saveResult(db, { ...result, id: before.id }) });
    return describeResult(call, before.id);
};

export const removeResult = async (call) => {
    const { id } = await lockResult(call);
    await followChange(call, { before: await eraseResult(call.db, id) });
};
