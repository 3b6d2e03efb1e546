import { sql } from '../../backend/database/sql.js';

/** Skips the wait before a queue's failed jobs are tried again. */
export const retryNow = async ({ db }, queue) => {
    await db.rows(sql`UPDATE pgboss.job SET start_after = now() WHERE name = ${queue}`);
    db.signals.emit('jobsQueued', queue);
};
