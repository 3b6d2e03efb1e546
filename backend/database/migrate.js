import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const dir = fileURLToPath(new URL('migrations', import.meta.url));

export const knownMigrations = () =>
    readdirSync(dir)
        .sort()
        .map((file) => basename(file, '.sql'));

/** Runs every migration not yet run, or only those up to the one named `last`. */
export const migrate = (dbClient, log, last) =>
    runner({
        dbClient,
        dir,
        direction: 'up',
        // With `timestamp`, the count is read as the number that leads a migration's name.
        ...(last && { timestamp: true, count: parseInt(last, 10) }),
        migrationsTable: 'migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: (message) => log.debug(message),
    });
