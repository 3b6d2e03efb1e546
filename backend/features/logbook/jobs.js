import { announceStale, rooms } from '../../live/announce.js';
import { Refusal } from '../../support/refusal.js';
import { findResult, saveLogbookId, saveSyncOutcome } from '../erg/queries.js';
import { logbookEntry } from './logbookEntry.js';
import { queueRemoval, REMOVAL_QUEUE, SENDING_QUEUE } from './queries.js';
import { withLink } from './withLink.js';

const LONGEST_REASON = 300;

const isToSend = (result) => ['pending', 'failed'].includes(result?.syncState);

const isFinal = ({ status }) => status >= 400 && status < 500 && ![408, 429].includes(status);

// Deleted at the logbook, or in an account that is no longer the connected one.
const isGone = ({ status }) => [403, 404].includes(status);

const reasonFor = (error, isLastTry) => {
    if (error instanceof Refusal) return error.message;
    if (!isFinal(error)) return `The logbook could not be reached.${isLastTry ? '' : ' We will keep trying.'}`;
    const faults = Object.values(error.reply?.errors ?? {}).flat();
    return ['The logbook turned it down.', ...faults].join(' ').slice(0, LONGEST_REASON);
};

/** Adds an entry or brings it up to date, and gives its id. */
const writeEntry = async (logbook, sealedTokens, logbookId, entry) => {
    try {
        return await (logbookId ? logbook.change(sealedTokens, logbookId, entry) : logbook.add(sealedTokens, entry));
    } catch (error) {
        if (error.status === 409) return logbook.findTwin(sealedTokens, entry);
        if (logbookId && isGone(error)) return writeEntry(logbook, sealedTokens, null, entry);
        throw error;
    }
};

const sendResult = async ({ db, gateways, data: { id, memberId, userId, timeZone }, isLastTry }) => {
    let result = await findResult(db, memberId, id);
    if (!isToSend(result)) return;

    const record = ({ logbookId, reason }) =>
        db.transaction(async (transaction) => {
            const wasDeleted = logbookId && !(await saveLogbookId(transaction, id, logbookId));
            if (wasDeleted) await queueRemoval(transaction, { userId, logbookId });
            await saveSyncOutcome(transaction, result, reason);
            announceStale(transaction, rooms.member(memberId), ['erg']);
        });

    try {
        await withLink({ db, gateways }, userId, async ({ sealedTokens, weightClass }) => {
            // Another job may have sent it while this one waited its turn.
            result = await findResult(db, memberId, id);
            if (!isToSend(result)) return;
            const entry = logbookEntry(result, { weightClass, timeZone });
            await record({ logbookId: await writeEntry(gateways.logbook, sealedTokens, result.logbookId, entry) });
        });
    } catch (error) {
        await record({ reason: reasonFor(error, isLastTry) });
        if (!isFinal(error)) throw error;
    }
};

const removeEntry = ({ db, gateways, data: { userId, logbookId } }) =>
    withLink({ db, gateways }, userId, (link) => gateways.logbook.remove(link.sealedTokens, logbookId)).catch(
        (error) => {
            if (!isFinal(error)) throw error;
        },
    );

export default [
    { queue: SENDING_QUEUE, handle: sendResult },
    { queue: REMOVAL_QUEUE, handle: removeEntry },
];
