// KILLS=20 runs the long form.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../backend/database/index.js';
import { readSettings } from '../../backend/settings.js';
import { createLog } from '../../backend/support/log.js';
import { apiClient } from '../../dev/apiClient.js';
import { openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { startTemporaryPostgres } from '../../dev/temporaryPostgres.js';
import { assertBooksBalance, assertRefused, eventually } from '../support/checks.js';
import { onPostgres, startTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const KILLS = Number(process.env.KILLS ?? 2);
const PATIENCE_MS = 90_000;
const needsPostgres = { skip: !onPostgres && 'needs PostgreSQL' };

/** Server processes under members who sign up and withdraw in turn, each resending as a phone's outbox would. */
const underLoad = async (context, processCount, settings) => {
    const setUp = await startTestServer(settings);
    const club = await openClub(setUp, { perOutingBilling: true });
    const members = await Promise.all(Array.from({ length: 8 }, () => club.addMember({ balancePence: 500 })));
    const session = await club.addSession({ feePence: 300 });
    await setUp.stop();

    const { environment } = setUp;
    const servers = await Promise.all(Array.from({ length: processCount }, () => spawnServer(environment)));
    const statuses = [];
    let isRowing = true;
    context.after(() => {
        isRowing = false;
        return Promise.all(servers.map((server) => server.stop('SIGKILL')));
    });

    const row = async (member) => {
        let version = 0;
        for (; isRowing; version++) {
            const [answer, key] = [
                { state: version % 2 ? 'withdrawn' : 'signed_up', seenVersion: version },
                randomUUID(),
            ];
            const reply = await eventually(async () => {
                const { url } = servers[statuses.push(null) % servers.length];
                const { status, body } = await apiClient(url, member).try.post(
                    `/sessions/${session.id}/attendance`,
                    answer,
                    { key },
                );
                statuses.push(status);
                assert.notEqual(status, 503);
                return body;
            }, PATIENCE_MS);
            // A confirmed answer that was lost, or one applied twice, would put the version out of step.
            assert.deepEqual(
                [reply.code, reply.myAnswer?.version, reply.balancePence],
                [undefined, version + 1, version % 2 ? 500 : 200],
            );
        }
        return version;
    };
    const rowing = Promise.all(members.map(row));

    const confirmedSoFar = () => statuses.filter((status) => status === 200).length;
    const awaitProgress = () => {
        const wanted = confirmedSoFar() + 3 * members.length;
        return Promise.race([rowing, eventually(() => assert.ok(confirmedSoFar() >= wanted), PATIENCE_MS)]);
    };
    const finish = async () => {
        await awaitProgress();
        isRowing = false;
        const answers = (await rowing).reduce((sum, count) => sum + count);
        assert.deepEqual(new Set(await Promise.all(servers.map((server) => server.stop()))), new Set([0]));

        const db = await openDatabase(readSettings(environment), createLog('error'));
        try {
            await assertBooksBalance(db);
            assert.equal((await db.query('SELECT FROM ledger WHERE charge_id IS NOT NULL')).rowCount, answers);
        } finally {
            await db.close();
        }
    };

    await awaitProgress();
    return { environment, servers, owner: club.owner, session, awaitProgress, finish };
};

test('kill -9 under load loses no confirmed answer and doubles none', async (context) => {
    const { environment, servers, awaitProgress, finish } = await underLoad(context, 1);
    for (let kill = 0; kill < KILLS; kill++) {
        await servers[0].stop('SIGKILL');
        // The first restart waits for the dead server's lock to go stale. The rest are spared the wait.
        if (kill > 0 && !onPostgres) await utimes(join(environment.DATA_DIR, 'lock'), 0, 0);
        servers[0] = await spawnServer(environment);
        await awaitProgress();
    }
    await finish();
});

test('SIGTERM in mid-request lets the request finish', async (context) => {
    const { environment, servers, owner, session, finish } = await underLoad(context, 1);
    const headers = {
        authorization: `Bearer ${owner.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
    };
    const slow = request(`${servers[0].url}/sessions/${session.id}/attendance`, { method: 'POST', headers });
    await once(slow, 'continue');

    const stopped = servers[0].stop();
    await eventually(() => assert.rejects(fetch(`${servers[0].url}/health`)));
    const [response] = await once(slow.end('{"state": "unavailable"}'), 'response');
    assert.deepEqual([response.resume().statusCode, await stopped], [200, 0]);

    servers[0] = await spawnServer(environment);
    await finish();
});

test('when one of two processes is killed, the other carries on', needsPostgres, async (context) => {
    const { servers, awaitProgress, finish } = await underLoad(context, 2);
    await servers[1].stop('SIGKILL');
    await awaitProgress();
    servers.pop();
    await finish();
});

test('while PostgreSQL is down the server says 503, and it recovers unaided', needsPostgres, async (context) => {
    const postgres = await startTemporaryPostgres();
    const { servers, owner, finish } = await underLoad(context, 1, { DATABASE_URL: postgres.url });
    context.after(postgres.stop);

    postgres.halt();
    const whileDown = await Promise.all(
        ['/health', '/me'].map((path) => apiClient(servers[0].url, owner).try.get(path)),
    ).finally(postgres.start);
    for (const reply of whileDown) assertRefused(reply, 503, 'unavailable');

    const phone = await eventually(() => connectSocket(context, servers[0].url, owner));
    await eventually(() => assert.notEqual(phone.heard('session:changed').length, 0));
    await finish();
});
