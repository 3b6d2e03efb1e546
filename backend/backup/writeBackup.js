import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { escapeIdentifier } from 'pg';
import { randomCode } from '../support/secrets.js';
import { describeTables, FORMAT, listMigrations } from './format.js';

const ROWS_A_RECORD = 1000;
const PHOTOS_A_RECORD = 5;

const line = (record) => `${JSON.stringify(record)}\n`;

async function* tableLines(db, table, types) {
    const columns = Object.keys(types);
    const fetch = {
        text: `FETCH ${Object.values(types).includes('bytea') ? PHOTOS_A_RECORD : ROWS_A_RECORD} FROM everything`,
        rowMode: 'array',
    };
    // The database writes each row's JSON, which is far quicker than passing its values one by one.
    const asText = columns.map((column) => `${escapeIdentifier(column)}::text`);
    await db.query(
        `DECLARE everything CURSOR FOR SELECT to_json(ARRAY[${asText}])::text FROM ${escapeIdentifier(table)}`,
    );
    for (let { rows } = await db.query(fetch); rows.length > 0; { rows } = await db.query(fetch)) {
        yield `{"table":${JSON.stringify(table)},"columns":${JSON.stringify(columns)},"rows":[${rows}]}\n`;
    }
    await db.query('CLOSE everything');
}

async function* backupLines(db) {
    await db.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');
    await db.query("SET LOCAL TimeZone = 'UTC'; SET LOCAL DateStyle = 'ISO'");
    yield line({ format: FORMAT, migrations: await listMigrations(db) });
    for (const [table, types] of await describeTables(db)) yield* tableLines(db, table, types);

    const sequences = await db.query(`
        SELECT sequencename AS name, last_value AS value FROM pg_sequences
        WHERE schemaname = current_schema() AND last_value IS NOT NULL ORDER BY name`);
    const jobs = await db.query("SELECT name, data FROM pgboss.job WHERE state < 'completed' ORDER BY created_on");
    yield line({ sequences: sequences.rows, jobs: jobs.rows });
}

export const holdsAClub = async (db) => (await db.query('SELECT FROM clubs LIMIT 1')).rowCount > 0;

/** Writes one moment of the whole database. `file` is replaced only by a finished backup, and never by an empty one. */
export const writeBackup = async (database, file) => {
    if (!(await holdsAClub(database))) {
        throw new Error('This database has no club to back up. Check DATA_DIR or DATABASE_URL.');
    }
    const unfinished = `${file}.${randomCode(6)}.unfinished`;
    try {
        await database.transaction((db) =>
            pipeline(
                backupLines(db),
                createGzip({ level: 1, chunkSize: 2 ** 20 }),
                createWriteStream(unfinished, { mode: 0o600, flush: true }),
            ),
        );
        await rename(unfinished, file);
    } finally {
        await rm(unfinished, { force: true });
    }
};
