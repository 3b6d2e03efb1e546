import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openAccount } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { assertRefused } from '../support/checks.js';
import { stakeboat } from '../support/commandLine.js';
import { emptyDatabase } from '../support/server.js';

test('the operator’s commands work before the server starts and while it runs', async (context) => {
    const env = await emptyDatabase();
    const club = async (...words) => JSON.parse(await stakeboat(env, 'club', ...words, '--json'));

    const first = await club('create', '--name', 'Millbeck RC', '--time-zone', 'europe/dublin');
    const server = await spawnServer(env);
    context.after(() => server.stop());
    const { ownerCode } = await club('owner-code', first.id);
    await club('plan', first.id, 'paid');
    await assert.rejects(club('create', '--name', 'Lost RC', '--time-zone', 'Mars'), /Enter a time zone/);

    const join = async (code) =>
        (await openAccount(server.url)).try.post('/clubs/join', { code, birthDate: '1980-01-01' });
    assertRefused(await join(first.ownerCode), 404, 'not_found');
    assert.deepEqual((await join(ownerCode)).body.roles, ['member', 'owner']);
    assertRefused(await join(ownerCode), 404, 'not_found');

    assert.deepEqual(await club('list'), [
        { id: first.id, name: 'Millbeck RC', plan: 'paid', timeZone: 'Europe/Dublin', memberCount: 1 },
    ]);
    assert.equal(await server.stop(), 0);
    assert.equal(server.log().includes(ownerCode), false);
});
