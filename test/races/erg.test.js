import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { logResult } from '../../backend/features/erg/logResult.js';
import { apiClient } from '../../dev/apiClient.js';
import { openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { openApproval } from '../../dev/standIns/logbook/approve.js';
import startLogbook from '../../dev/standIns/logbook/start.js';
import startRiver from '../../dev/standIns/river/start.js';
import { eventually, noticesOf } from '../support/checks.js';
import { steadyRow, twoK } from '../support/ergLog.js';
import { startTestServer } from '../support/server.js';

const [logbook, river] = await Promise.all([startLogbook(), startRiver()]);
after(() => Promise.all([logbook.stop(), river.stop()]));
const server = await startTestServer({ ...logbook.settings, ...river.settings });

describe('erg races between two server processes', () => {
    let other;
    before(async () => void (other = await spawnServer(server.environment)));
    after(() => other.stop());

    /** Has `member` act `count` times at once, through each process in turn. */
    const race = (count, member, act) =>
        Promise.all(
            Array.from({ length: count }, (_, index) => act(apiClient([server, other][index % 2].url, member), index)),
        );

    const countPBs = async (rower) => (await rower.get('erg-results')).items.filter((result) => result.isPB).length;

    test('captains race to start a challenge, and one does', async () => {
        const { owner } = await openClub(server);
        const replies = await race(6, owner, (client) => client.try.post('challenge', { routeId: 'channel' }));
        assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409, 409, 409, 409, 409]);
    });

    test('a crew races over the finish: the challenge completes once and takes no metres after', async () => {
        const club = await openClub(server);
        const crew = await Promise.all(Array.from({ length: 8 }, () => club.addMember()));
        const { totalM } = await club.owner.post('challenge', { routeId: 'channel' });
        await Promise.all(crew.map((rower) => race(4, rower, (client) => client.post('erg-results', steadyRow(2000)))));
        const { status, doneM, leaderboard } = await club.owner.get('challenge');
        const boardM = leaderboard.reduce((sum, standing) => sum + standing.distanceM, 0);
        assert.deepEqual([status, doneM, boardM], ['complete', Math.ceil(totalM / 2000) * 2000, doneM]);
        assert.equal((await noticesOf(club.owner, 'challenge_complete')).length, 1);
    });

    test('equal results saved at once earn one PB', async () => {
        const { owner } = await openClub(server);
        await owner.post('erg-results', twoK(4300));
        await race(10, owner, (client) => client.post('erg-results', twoK(4250)));
        assert.equal(await countPBs(owner), 1);
    });

    test("control: without the member's lock, each of them earns it", async () => {
        const { owner } = await openClub(server);
        await owner.post('erg-results', twoK(4300));
        const call = {
            club: await owner.get(''),
            member: { ...owner, userId: (await owner.get('/me')).id },
            body: twoK(4250),
        };
        let haveSaved = 0;
        await race(2, owner, () =>
            server.db.transaction(async (db) => {
                const rows = ({ text, values }) => db.rows({ text: text.replace('FOR NO KEY UPDATE', ''), values });
                await logResult({ ...call, db: { ...db, rows } });
                haveSaved += 1;
                await eventually(() => assert.equal(haveSaved, 2));
            }),
        );
        assert.equal(await countPBs(owner), 2);
    });

    test('both processes meet an expired logbook token, and it is refreshed once', async () => {
        const { owner } = await openClub(server);
        await (
            await openApproval(owner)
        )('Allow');
        const account = Object.assign(logbook.accounts.at(-1), { accessToken: 'expired' });
        logbook.requests.length = 0;
        await race(8, owner, (client, index) =>
            client.post('erg-results', twoK(4200 + index, { sendToLogbook: true })),
        );
        await eventually(() => assert.equal(account.results.length, 8));
        assert.equal(logbook.requests.filter((request) => request.includes('/oauth/')).length, 1);
    });

    test('both processes are asked for the river level, and one fetches it', async () => {
        const { owner } = await openClub(server, { gaugeStationId: '2200TH' });
        await race(40, owner, (client) => eventually(async () => assert.ok((await client.get('conditions')).river)));
        assert.equal(river.requests.length, 1);
    });
});
