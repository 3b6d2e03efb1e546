import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { escapeIdentifier } from 'pg';
import { openDatabase } from '../database/index.js';
import { knownMigrations } from '../database/migrate.js';
import { createQueues } from '../database/workers.js';
import { jobs as jobDefinitions } from '../features/index.js';
import { describeTables, FORMAT, listMigrations } from './format.js';

async function* readRecords(file) {
    try {
        const input = pipeline(createReadStream(file), createGunzip(), () => {});
        for await (const line of createInterface({ input })) yield JSON.parse(line);
    } catch (error) {
        throw new Error(`${file} cannot be read as a backup (${error.message}). Nothing was restored.`);
    }
}

const requireUntouched = async (db, { migrations }) => {
    const { rowCount } = await db.query('SELECT FROM users UNION ALL SELECT FROM clubs LIMIT 1');
    if (rowCount > 0 || (await listMigrations(db)).length !== migrations.length) {
        throw new Error(
            'This database is already in use. Restore into a new DATA_DIR or an empty PostgreSQL database.',
        );
    }
};

/** Runs `load` without foreign keys or triggers, so that tables can arrive in any order. The keys are checked after. */
const unguarded = async (db, load) => {
    const { rows } = await db.query(`
        SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS restore
        FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace
        UNION
        SELECT format('ALTER TABLE %s DISABLE TRIGGER USER', tgrelid::regclass),
            format('ALTER TABLE %s ENABLE TRIGGER USER', tgrelid::regclass)
        FROM pg_trigger WHERE NOT tgisinternal AND pg_table_is_visible(tgrelid)`);
    for (const { lift } of rows) await db.query(lift);
    await load();
    for (const { restore } of rows) await db.query(restore);
};

const insertRows = (db, { table, columns, rows }, types) => {
    const values = columns.map((column, index) => `(line ->> ${index})::${types[column]}`);
    return db.query(
        `INSERT INTO ${escapeIdentifier(table)} (${columns.map(escapeIdentifier)}) OVERRIDING SYSTEM VALUE
        SELECT ${values} FROM jsonb_array_elements($1) line`,
        [JSON.stringify(rows)],
    );
};

const loadRecords = async (db, records) => {
    const tables = await describeTables(db);
    let ending;
    for await (const record of records) {
        if (record.table) await insertRows(db, record, tables.get(record.table));
        else ending = record;
    }
    if (!ending) throw new Error('This backup is cut short. Nothing was restored.');
    for (const { name, value } of ending.sequences) await db.query('SELECT setval(quote_ident($1), $2)', [name, value]);
    for (const { name, data } of ending.jobs) await db.enqueue(name, [data]);
};

/** Loads a backup into an empty database, at the backup's own version. The next start migrates it from there. */
export const restoreBackup = async (settings, file, log) => {
    const records = readRecords(file);
    const { value: header } = await records.next();
    if (header?.format !== FORMAT || header.migrations.some((name, index) => name !== knownMigrations()[index])) {
        throw new Error(`${file} is not a backup from this release of Stakeboat or an earlier one.`);
    }

    const database = await openDatabase({ ...settings, lastMigration: header.migrations.at(-1) }, log);
    try {
        await createQueues(database.boss, jobDefinitions);
        await database.transaction(async (db) => {
            await requireUntouched(db, header);
            await unguarded(db, () => loadRecords(db, records));
        });
        await database.query('ANALYZE');
    } finally {
        await database.close();
    }
};
