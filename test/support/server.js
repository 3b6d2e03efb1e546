import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { after } from 'node:test';
import pg from 'pg';
import { startServer } from '../../backend/server.js';
import { readSettings } from '../../backend/settings.js';

const { TEST_SCRATCH, TEST_POSTGRES_URL } = process.env;
if (!TEST_SCRATCH) throw new Error('Run this with "node test/run.js FILE", which prepares its database.');

export const onPostgres = Boolean(TEST_POSTGRES_URL);

/** The options of a test that takes too long for `npm test`. */
export const SLOW = { skip: !onPostgres && 'runs with the PostgreSQL tests' };

export const scratchPath = (name = randomUUID()) => join(TEST_SCRATCH, name);

/** The setting for an empty database of the kind that this run uses. */
export const emptyDatabase = async () => {
    if (!onPostgres) {
        const DATA_DIR = scratchPath();
        await cp(scratchPath('template'), DATA_DIR, { recursive: true });
        return { DATA_DIR };
    }
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const admin = new pg.Client(TEST_POSTGRES_URL);
    await admin.connect();
    await admin.query(`CREATE DATABASE ${name}`);
    await admin.end();
    return { DATABASE_URL: new URL(name, TEST_POSTGRES_URL).href };
};

/** The real server on a database of its own, for one test file. Call it at the top of the file. */
export const startTestServer = async (settings = {}) => {
    const environment = { ...(await emptyDatabase()), PORT: 0, LOG_LEVEL: 'error', ...settings };
    const server = await startServer(readSettings(environment));
    after(server.stop);
    return { ...server, environment };
};
