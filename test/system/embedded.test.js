import assert from 'node:assert/strict';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { describe, mock, test } from 'node:test';
import { apiClient } from '../../dev/apiClient.js';
import { openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { onPostgres, startTestServer } from '../support/server.js';

const [running, doomed] = onPostgres ? [] : [await startTestServer(), await startTestServer()];

describe('the embedded database', { skip: onPostgres && 'not on PostgreSQL', concurrency: true }, () => {
    test('refuses a second process', () =>
        assert.rejects(spawnServer(running.environment), /Another Stakeboat process/));

    test('syncs each commit to disk, and loses no confirmed answer to a kill -9 in mid-rush', async (context) => {
        const club = await openClub(doomed, { perOutingBilling: true });
        const members = await Promise.all(Array.from({ length: 12 }, () => club.addMember({ balancePence: 3000 })));

        const fsync = mock.method(fs, 'fsyncSync');
        syncBuiltinESMExports();
        const sessions = [];
        while (sessions.length < 10) sessions.push(await club.addSession({ feePence: 300 }));
        assert.ok(fsync.mock.callCount() >= sessions.length);
        await doomed.stop();

        const victim = await spawnServer(doomed.environment);
        const confirmed = [];
        const rush = async (member) => {
            for (const session of sessions) {
                await apiClient(victim.url, member).post(`/sessions/${session.id}/attendance`, { state: 'signed_up' });
                if (confirmed.push(member.id + session.id) === 40) await victim.stop('SIGKILL');
            }
        };
        await Promise.allSettled(members.map(rush));
        assert.ok(confirmed.length >= 40 && confirmed.length < 120);

        const revived = await spawnServer(doomed.environment);
        context.after(() => revived.stop());
        const kept = [];
        for (const member of members) {
            const client = apiClient(revived.url, member);
            const places = (await client.get('sessions')).items.filter((session) => session.myAnswer.state);
            assert.equal((await client.get('/me')).memberships[0].balancePence, 3000 - places.length * 300);
            kept.push(...places.map((session) => member.id + session.id));
        }
        assert.deepEqual(
            confirmed.filter((answer) => !kept.includes(answer)),
            [],
        );
    });
});
