import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export const migrate = (dbClient, log) =>
    runner({
        dbClient,
        dir: fileURLToPath(new URL('migrations', import.meta.url)),
        direction: 'up',
        migrationsTable: 'migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: (message) => log.debug(message),
    });
