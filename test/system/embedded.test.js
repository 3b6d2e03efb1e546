import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { describe, mock, test } from 'node:test';
import { startHousekeeping } from '../../backend/housekeeping.js';
import { openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { onPostgres, startTestServer } from '../support/server.js';

const server = !onPostgres && (await startTestServer());

describe('the embedded database', { skip: onPostgres && 'not on PostgreSQL' }, () => {
    test('refuses a second process', () =>
        assert.rejects(spawnServer(server.environment), /Another Stakeboat process/));

    test('syncs each commit to disk', async () => {
        const club = await openClub(server);
        const fsync = mock.method(fs, 'fsyncSync');
        syncBuiltinESMExports();
        for (let commits = 1; commits <= 5; commits++) {
            await club.addSession();
            assert.ok(fsync.mock.callCount() >= commits);
        }
    });

    test('vacuums itself and keeps a week of daily backups', async (context) => {
        await openClub(server);
        const dataDir = server.environment.DATA_DIR;
        const earlier = [1, 2, 3, 4, 5, 6, 7].map((day) => `2020-01-0${day}.backup`);
        fs.rmSync(join(dataDir, 'backups'), { recursive: true, force: true });
        fs.mkdirSync(join(dataDir, 'backups'));
        for (const name of [...earlier, 'mine.backup']) fs.writeFileSync(join(dataDir, 'backups', name), '');

        context.mock.timers.enable({ apis: ['setInterval'] });
        const stop = startHousekeeping({
            db: server.db,
            log: { error: ({ err }) => assert.fail(err) },
            settings: { dataDir },
        });
        context.mock.timers.tick(3_600_000);
        const stopped = stop();
        context.mock.timers.reset();
        await stopped;

        const kept = fs.readdirSync(join(dataDir, 'backups')).sort();
        assert.deepEqual([kept.slice(0, 6), kept.length, kept[7]], [earlier.slice(1), 8, 'mine.backup']);
        assert.ok(
            (await server.db.query("SELECT reltuples FROM pg_class WHERE relname = 'clubs'")).rows[0].reltuples > 0,
        );
    });
});
