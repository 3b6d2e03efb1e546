import { statementRunners } from './statements.js';

/**
 * Runs `work(db)` in one transaction on `client`. Besides `rows`, `row` and `query`, that `db` has:
 * - `signal(name, payload)`, heard by the database's listeners only after the commit;
 * - `enqueue(queue, items)`, which queues one job an item;
 * - `attempt(step)`, which undoes only that step when it throws.
 */
export const runTransaction = async ({ client, boss, signals, idleQueues }, work) => {
    const raised = [];
    let open = true;

    // When one of several parallel steps fails, the others must not carry on outside the transaction.
    const query = async (...statement) => {
        if (!open) throw new Error('This transaction has ended.');
        return client.query(...statement);
    };
    const signal = (name, payload) => void raised.push([name, payload]);
    const enqueue = async (queue, items) => {
        if (items.length === 0 || idleQueues.has(queue)) return;
        signal('jobsQueued', queue);
        const jobs = items.map((data) => ({ name: queue, data }));
        await boss.insert(jobs, { db: { executeSql: query } });
    };
    const attempt = async (step) => {
        const raisedBefore = raised.length;
        await query('SAVEPOINT attempt');
        try {
            return await step();
        } catch (error) {
            raised.length = raisedBefore;
            await query('ROLLBACK TO attempt');
            throw error;
        }
    };

    let result;
    try {
        [, result] = await Promise.all([
            query('BEGIN'),
            work({ ...statementRunners(query), query, signal, enqueue, attempt }),
        ]);
        open = false;
        const { command } = await client.query('COMMIT');
        if (command !== 'COMMIT') throw new Error('A failed statement rolled the transaction back.');
    } catch (error) {
        open = false;
        await client.query('ROLLBACK').catch(() => {});
        throw error;
    }
    for (const [name, payload] of raised) signals.emit(name, payload);
    return result;
};
