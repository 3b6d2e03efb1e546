import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { issueResetCode } from '../../backend/features/accounts/resetQueries.js';
import { apiClient } from '../../dev/apiClient.js';
import { openAccount, openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { assertBooksBalance } from '../support/checks.js';
import { countStatuses } from '../support/guessing.js';
import { planOuting } from '../support/outing.js';
import { startTestServer } from '../support/server.js';

const ROUNDS = 8;
const server = await startTestServer();

describe('accounts across two server processes', () => {
    let second;
    before(async () => (second = await spawnServer(server.environment)));
    after(() => second.stop());

    const via = (index, person) => apiClient([server, second][index % 2].url, person).try;

    test('both count the same wrong guesses', async () => {
        const { email } = await openAccount(server.url);
        const guess = (index) => via(index).post('/auth/login', { email, password: randomUUID() });
        assert.deepEqual(await countStatuses(40, guess), { 401: 10, 429: 30 });
    });

    test('one reset code sent four times at once works once', async () => {
        const { email } = await openAccount(server.url);
        const code = await issueResetCode(server.db, email);
        const reset = (index) => via(index).post('/auth/reset', { email, code, password: randomUUID() });
        assert.deepEqual(await countStatuses(4, reset), { 200: 1, 401: 3 });
    });

    test('no sign-in with the old password outlives a reset', async () => {
        const { email, password } = await openAccount(server.url);
        const code = await issueResetCode(server.db, email);
        const [, ...signIns] = await Promise.all([
            via(0).post('/auth/reset', { email, code, password: randomUUID() }),
            ...Array.from({ length: 40 }, () => via(1).post('/auth/login', { email, password })),
        ]);
        assert.deepEqual(await countStatuses(40, (index) => via(index, signIns[index].body).get('/me')), { 401: 40 });
    });

    test('two owners delete their accounts together, and one stays', async () => {
        for (let round = 0; round < ROUNDS; round++) {
            const club = await openClub(server);
            const owners = [club.owner, await club.addMember({ roles: ['owner'] })];
            assert.deepEqual(await countStatuses(2, (index) => via(index, owners[index]).delete('/me')), {
                204: 1,
                409: 1,
            });
        }
    });

    test('an account deleted as it signs up and asks to join leaves no place or request behind', async () => {
        const [{ club, owner, session }, other] = [await planOuting(server), await openClub(server)];
        for (let round = 0; round < ROUNDS; round++) {
            const rower = await club.addMember({ balancePence: 500 });
            const [deletion, ...others] = await Promise.all([
                via(round, rower).delete('/me'),
                via(1, rower).post(`/sessions/${session.id}/attendance`, { state: 'signed_up' }, { key: randomUUID() }),
                via(1, rower).post('/clubs/join', { code: other.joinCode, birthDate: '1990-05-17' }),
            ]);
            assert.equal(deletion.status, 204);
            assert.ok(others.every(({ status }) => status < 500));
        }
        assert.equal((await owner.get(`sessions/${session.id}`)).signedUpCount, 0);
        assert.deepEqual((await other.owner.get('members?status=pending')).items, []);
        await assertBooksBalance(server.db);
    });
});
