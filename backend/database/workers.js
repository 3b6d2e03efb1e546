const JOBS_AT_ONCE = 20;

// Doubling from 5 s, these tries span more than a week.
const PATIENT_RETRIES = { retryLimit: 18, retryDelay: 5, retryBackoff: true, expireInSeconds: 300 };

export const createQueues = async (boss, definitions) => {
    for (const { queue, options } of definitions) await boss.createQueue(queue, { ...PATIENT_RETRIES, ...options });
};

/**
 * Works each `{queue, needs?, options?, handle}`. `handle` gets the services, the job's `data` and `isLastTry`, and
 * throws to be tried again. With none of the gateways that it `needs`, a queue takes no jobs and keeps those it has.
 * Gives the function that stops the workers.
 */
export const startWorkers = async (definitions, services) => {
    const { boss, signals, idleQueues } = services.db;
    await createQueues(boss, definitions);

    for (const { queue, handle, needs } of definitions) {
        if (needs && !needs.some((gateway) => services.gateways[gateway])) {
            idleQueues.add(queue);
            continue;
        }
        const runJob = async ({ id, data, retryCount, retryLimit }) => {
            try {
                await handle({ ...services, data, isLastTry: retryCount >= retryLimit });
                await boss.deleteJob(queue, id);
            } catch (err) {
                services.log.warn({ err, queue }, 'A job failed');
                await boss.fail(queue, id, { message: err.message });
            }
        };
        const worker = await boss.work(queue, { batchSize: JOBS_AT_ONCE, includeMetadata: true }, async (jobs) => {
            await Promise.all(jobs.map(runJob));
            boss.notifyWorker(worker);
        });
        signals.on('jobsQueued', (name) => name === queue && boss.notifyWorker(worker));
    }

    return () => boss.stop({ timeout: 10_000 });
};
