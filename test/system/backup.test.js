import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { apiClient } from '../../dev/apiClient.js';
import { openAccount } from '../../dev/openClub.js';
import { assertBooksBalance } from '../support/checks.js';
import { stakeboat } from '../support/commandLine.js';
import { emptyDatabase, onPostgres, scratchPath, startTestServer } from '../support/server.js';

// Each release adds a backup of a club that has used every route. None is ever rewritten.
const STORED = readdirSync('test/stored')
    .filter((name) => name.endsWith('.backup'))
    .map((name) => join('test/stored', name));

const neverUsed = async () => (onPostgres ? emptyDatabase() : { DATA_DIR: scratchPath() });

const contentsOf = (file) => {
    const records = gunzipSync(readFileSync(file))
        .toString()
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    const tables = {};
    for (const { table, rows } of records.slice(1, -1)) tables[table] = [...(tables[table] ?? []), ...rows].sort();
    return {
        tables,
        sequences: records.at(-1).sequences,
        jobs: records
            .at(-1)
            .jobs.map((job) => JSON.stringify(job))
            .sort(),
    };
};

const backUp = async (settings) => {
    const file = scratchPath();
    await stakeboat(settings, 'backup', file);
    return file;
};

for (const stored of STORED) {
    test(`${stored} opens whole, and its club carries on`, async () => {
        const settings = await neverUsed();
        await stakeboat(settings, 'restore', stored);
        const server = await startTestServer(settings);
        for (const [table, rows] of Object.entries(contentsOf(stored).tables)) {
            assert.equal((await server.db.query(`SELECT FROM ${table}`)).rowCount, rows.length, table);
        }

        const [{ id, club_id: clubId }] = (
            await server.db.query('SELECT * FROM damage_reports WHERE photo_key IS NOT NULL')
        ).rows;
        const { ownerCode } = JSON.parse(await stakeboat(settings, 'club', 'owner-code', clubId, '--json'));
        const owner = apiClient(server.url, { ...(await openAccount(server.url)), clubId });
        const { id: memberId } = await owner.post('/clubs/join', { code: ownerCode, birthDate: '1980-01-01' });
        for (const list of ['sessions', 'members', 'boats', 'bookings', 'balances', 'news', 'channels', 'reports']) {
            assert.notDeepEqual((await owner.get(list)).items, [], list);
        }
        assert.equal((await owner.get(`/damage/${id}/photo`)).toString('hex', 0, 2), 'ffd8');
        await owner.post('ledger', { memberId, amountPence: 500, note: 'Cash' });
        await assertBooksBalance(server.db);
        await assert.rejects(server.db.query('DELETE FROM ledger'), /never edited/);
        await assert.rejects(server.db.query('DELETE FROM clubs'), /foreign key/);
        assert.ok(contentsOf(await backUp(settings)).tables.members.some((row) => row.includes(memberId)));
    });
}

test('a backup of the embedded database restores with every value the same, and only into an empty database', async () => {
    const [embedded, target] = [{ DATA_DIR: scratchPath() }, await emptyDatabase()];
    await stakeboat(embedded, 'restore', STORED.at(-1));
    const file = await backUp(embedded);
    await assert.rejects(stakeboat(target, 'backup', file), /no club to back up/);

    const whole = readFileSync(file);
    for (const broken of [whole.subarray(0, -200), gzipSync(gunzipSync(whole).toString().replace(/.*\n$/, ''))]) {
        const cutShort = scratchPath();
        writeFileSync(cutShort, broken);
        await assert.rejects(stakeboat(target, 'restore', cutShort), /Nothing was restored/);
    }

    await stakeboat(target, 'restore', file);
    assert.deepEqual(contentsOf(await backUp(target)), contentsOf(file));
    await assert.rejects(stakeboat(target, 'restore', file), /already in use/);
});

test(
    'the embedded database is still the PostgreSQL major that made released data folders',
    { skip: onPostgres },
    async () => {
        assert.equal(readFileSync(join((await emptyDatabase()).DATA_DIR, 'postgres/PG_VERSION'), 'utf8').trim(), '19');
    },
);
