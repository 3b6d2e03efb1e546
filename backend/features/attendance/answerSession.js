import { isOutage } from '../../database/faults.js';
import { Reply } from '../../http/reply.js';
import { batched } from '../../support/batched.js';
import { readFacts } from './readFacts.js';
import { settleAnswer } from './settleAnswer.js';
import { writeAnswers } from './writeAnswers.js';

const answerTogether = (database, asks) =>
    database.transaction(async (db) => {
        const facts = await readFacts(db, asks);
        const now = Date.now();
        const settled = facts.map((each) => settleAnswer(each, now));
        await writeAnswers(
            db,
            settled.filter((each) => each.decision),
            now,
        );
        return settled.map((each) => each.outcome);
    });

// One member's fault must not fail the others who happened to share their transaction.
const answerBatch = (database, asks) =>
    answerTogether(database, asks).catch((error) => {
        if (asks.length === 1 || isOutage(error)) throw error;
        return asks.map(async (ask) => (await answerTogether(database, [ask]))[0]);
    });

const queues = new WeakMap();

// An account has one answer in a batch, so only a session's counts change between one decision and the next.
const queueFor = (database) => {
    if (!queues.has(database)) {
        queues.set(
            database,
            batched(
                (asks) => answerBatch(database, asks),
                (ask) => ask.userId,
            ),
        );
    }
    return queues.get(database);
};

export const answerSession = async ({ db, account, params, body, claim }) =>
    new Reply(await queueFor(db)({ userId: account.id, sessionId: params.id, request: body, claim }));
