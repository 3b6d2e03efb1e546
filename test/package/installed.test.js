import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { inHours, openAccount } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { scratchPath } from '../support/server.js';

const run = async (cwd, program, ...words) => (await promisify(execFile)(program, words, { cwd })).stdout.trim();

const SOURCES = {
    'a tarball': async (folder) => `./${await run('.', 'npm', 'pack', '--silent', '--pack-destination', folder)}`,
    'a git URL': () => `git+${pathToFileURL('.')}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
    test(`installed from ${name}, stakeboat makes a club and takes a sign-up`, async (context) => {
        const folder = scratchPath();
        await mkdir(folder);
        await writeFile(join(folder, 'package.json'), '{}');
        await run(folder, 'npm', 'install', '--prefer-offline', await source(folder));

        const shipped = await readdir(join(folder, 'node_modules/stakeboat'), { recursive: true });
        assert.deepEqual(
            shipped.filter((path) => /^(dev|test|bench|mobile)\b|^(backend|rules).*\.test\.js$/.test(path)),
            [],
        );

        const stakeboat = join(folder, 'node_modules/.bin/stakeboat');
        const { id, ownerCode } = JSON.parse(
            await run(folder, stakeboat, 'club', 'create', '--name', 'Millbeck RC', '--json'),
        );
        const server = await spawnServer({ DATA_DIR: join(folder, 'data') }, [stakeboat, 'serve']);
        context.after(() => server.stop());

        const owner = await openAccount(server.url);
        await owner.post('/clubs/join', { code: ownerCode, birthDate: '1980-01-01' });
        const { items } = await owner.post(`/clubs/${id}/sessions`, {
            title: 'Row',
            type: 'water',
            start: inHours(1),
            end: inHours(2),
        });
        assert.equal(
            (await owner.post(`/sessions/${items[0].id}/attendance`, { state: 'signed_up' })).signedUpCount,
            1,
        );
    });
}
