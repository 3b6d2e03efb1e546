import { join } from 'node:path';
import { keepDailyBackups } from './backup/dailyBackups.js';

const MINUTE_MS = 60_000;

/** The embedded database has no autovacuum, no timed checkpoint and no administrator. Gives the function that stops. */
export const startHousekeeping = ({ db, log, settings }) => {
    let working = Promise.resolve();
    const every = (minutes, chore) =>
        setInterval(() => {
            working = working.then(chore).catch((err) => log.error({ err }, 'Housekeeping failed'));
        }, minutes * MINUTE_MS);

    const timers = [
        every(1, () => keepDailyBackups(db, join(settings.dataDir, 'backups'))),
        every(5, () => db.query('CHECKPOINT')),
        every(60, () => db.query('VACUUM (ANALYZE)')),
    ];
    return () => {
        timers.forEach(clearInterval);
        return working;
    };
};
