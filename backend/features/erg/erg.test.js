import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { openClub } from '../../../dev/openClub.js';
import { openApproval } from '../../../dev/standIns/logbook/approve.js';
import startLogbook from '../../../dev/standIns/logbook/start.js';
import { assertRefused, eventually, noticesOf } from '../../../test/support/checks.js';
import { daysAgo, steadyRow, twoK } from '../../../test/support/ergLog.js';
import { retryNow } from '../../../test/support/jobs.js';
import { startTestServer } from '../../../test/support/server.js';
import { sql } from '../../database/sql.js';

const logbook = await startLogbook();
after(logbook.stop);
const server = await startTestServer(logbook.settings);

const newRower = async () => (await openClub(server)).owner;

const logAll = async (rower, results) => {
    const saved = [];
    for (const result of results) saved.push(await rower.post('erg-results', result));
    return saved;
};

const badgesOf = async (rower) => (await rower.get('erg-results')).items.map((result) => result.isPB).reverse();

describe('the log', () => {
    test('a result comes back with its pace, watts and splits, and is saved once however often it is sent', async () => {
        const [rower, key, result] = [await newRower(), randomUUID(), twoK(4200)];
        const [first, copy] = await Promise.all([1, 2].map(() => rower.try.post('erg-results', result, { key })));
        const { paceTenths, watts, splits, syncState } = first.body;
        assert.deepEqual([first.status, paceTenths, watts, syncState], [201, 1050, 302, 'none']);
        assert.deepEqual(splits, Array(4).fill({ distanceM: 500, timeTenths: 1050, paceTenths: 1050 }));
        assert.deepEqual([copy, (await rower.get('erg-results')).items], [first, [first.body]]);
    });

    test('a first result and a tie are not PBs, and the best is the first to set the mark', async () => {
        const rower = await newRower();
        const saved = await logAll(rower, [twoK(4300), twoK(4250), twoK(4250), twoK(4100, { kind: 'piece' })]);
        assert.deepEqual(
            saved.map((result) => result.isPB),
            [false, true, false, false],
        );
        const { items: bests } = await rower.get('erg-bests');
        assert.deepEqual(
            bests.map((best) => best.id),
            [saved[1].id, saved[3].id],
        );
        assert.deepEqual(
            bests[0].trend.map((point) => point.score),
            [4300, 4250, 4250],
        );
    });

    test('for a set time, more metres wins', async () => {
        const rower = await newRower();
        await logAll(
            rower,
            [7500, 7400, 7600].map((distanceM) => twoK(18_000, { fixed: 'time', distanceM })),
        );
        assert.deepEqual(await badgesOf(rower), [false, false, true]);
    });

    test('back-dating, editing and deleting work the badges out again', async () => {
        const rower = await newRower();
        const [first] = await logAll(rower, [twoK(4300), twoK(4250)]);
        const old = await rower.post('erg-results', twoK(4200, { date: daysAgo(30) }));
        assert.deepEqual(await badgesOf(rower), [false, false, false]);
        await rower.patch(`erg-results/${old.id}`, { timeTenths: 4400 });
        assert.deepEqual(await badgesOf(rower), [false, true, true]);
        await rower.patch(`erg-results/${old.id}`, { kind: 'piece' });
        assert.deepEqual(await badgesOf(rower), [false, false, true]);
        assert.equal((await rower.try.delete(`erg-results/${first.id}`)).status, 204);
        assert.deepEqual(await badgesOf(rower), [false, false]);
    });

    test('an edit keeps the other fields, and is checked as a whole', async () => {
        const rower = await newRower();
        const intervals = [1000, 1020].map((timeTenths) => ({ distanceM: 500, timeTenths, restTenths: 900 }));
        const { id } = await rower.post('erg-results', {
            kind: 'intervals',
            date: daysAgo(0),
            intervals,
            strokeRate: 32,
        });
        const path = `erg-results/${id}`;
        const noted = await rower.patch(path, { notes: 'Windy' });
        assert.deepEqual(
            [noted.intervals, noted.distanceM, noted.timeTenths, noted.strokeRate],
            [intervals, 1000, 2020, 32],
        );
        assertRefused(await rower.try.patch(path, { distanceM: 900 }), 400, 'invalid');
        assert.equal((await rower.patch(path, { kind: 'piece' })).intervals, null);
        const { body } = await rower.try.patch(path, { distanceM: 5000, date: daysAgo(-3) });
        assert.deepEqual(Object.keys(body.fields).sort(), ['date', 'timeTenths']);
    });

    test('the log is paged by date rowed, then by order saved', async () => {
        const rower = await newRower();
        await logAll(rower, [twoK(4201), twoK(4202, { date: daysAgo(9) }), twoK(4203)]);
        const first = await rower.get('erg-results?limit=2');
        const second = await rower.get(`erg-results?limit=2&cursor=${first.next}`);
        assert.deepEqual(
            [...first.items, ...second.items].map((result) => result.timeTenths),
            [4203, 4201, 4202],
        );
    });

    test("a member's results are theirs alone, even from the owner", async () => {
        const club = await openClub(server);
        const { id } = await (await club.addMember()).post('erg-results', twoK(4200));
        for (const method of ['get', 'patch', 'delete']) {
            assertRefused(await club.owner.try[method](`erg-results/${id}`), 404, 'not_found');
        }
        assert.deepEqual((await club.owner.get('erg-results')).items, []);
    });
});

describe('the globe', () => {
    test('a captain starts one challenge at a time', async () => {
        const club = await openClub(server);
        const [member, captain] = [await club.addMember(), await club.addMember({ roles: ['captain'] })];
        const [{ id: routeId, totalM }] = (await member.get('routes')).items;
        assert.equal((await member.get('challenge')).id, null);
        assertRefused(await member.try.post('challenge', { routeId }), 403, 'not_allowed');
        assertRefused(await captain.try.post('challenge', { routeId: 'moon' }), 400, 'invalid');
        const started = await captain.post('challenge', { routeId });
        assert.deepEqual([started.status, started.doneM, started.totalM], ['active', 0, totalM]);
        assertRefused(await captain.try.post('challenge', { routeId }), 409, 'challenge_active');
    });

    test('only results saved during a challenge count, and editing or deleting corrects the total', async () => {
        const rower = await newRower();
        const earlier = await rower.post('erg-results', steadyRow(9000));
        await rower.post('challenge', { routeId: 'channel' });
        const [kept, dropped] = await logAll(rower, [steadyRow(2000), steadyRow(5000)]);
        await rower.patch(`erg-results/${earlier.id}`, { distanceM: 9500 });
        await rower.patch(`erg-results/${kept.id}`, { distanceM: 2100 });
        await rower.delete(`erg-results/${dropped.id}`);
        const { doneM, leaderboard } = await rower.get('challenge');
        assert.deepEqual(
            [doneM, leaderboard],
            [2100, [{ memberId: rower.id, name: rower.name, distanceM: 2100, rank: 1 }]],
        );
    });

    test('the leaderboard is paged, and equal metres share a rank', async () => {
        const club = await openClub(server);
        await club.owner.post('challenge', { routeId: 'atlantic' });
        await club.owner.post('erg-results', steadyRow(1000));
        for (const distanceM of [5000, 8000, 5000]) {
            await (await club.addMember()).post('erg-results', steadyRow(distanceM));
        }
        const first = await club.owner.get('challenge/leaderboard?limit=2');
        const second = await club.owner.get(`challenge/leaderboard?cursor=${first.next}`);
        assert.deepEqual(
            [...first.items, ...second.items].map((standing) => standing.rank),
            [1, 2, 2, 4],
        );
        const { myStanding, rowerCount } = await club.owner.get('challenge');
        assert.deepEqual([myStanding.rank, rowerCount], [4, 4]);
    });

    test('a challenge completes once, tells the club, stays complete and makes way for the next', async () => {
        const club = await openClub(server);
        const [rower, onlooker] = [club.owner, await club.addMember()];
        const { id, totalM } = await rower.post('challenge', { routeId: 'channel' });
        const path = `erg-results/${(await rower.post('erg-results', steadyRow(totalM))).id}`;
        await rower.patch(path, { distanceM: totalM - 1000 });
        assert.equal((await rower.get('challenge')).status, 'complete');

        await rower.post('challenge', { routeId: 'irish-sea' });
        await rower.patch(path, { distanceM: totalM + 1000 });
        assert.equal((await rower.get('challenge')).doneM, 0);
        assert.deepEqual(
            (await noticesOf(onlooker, 'challenge_complete')).map((notice) => notice.challengeId),
            [id],
        );
    });

    test('deleting an account erases its results, and leaves the boat where it was', async () => {
        const club = await openClub(server);
        const leaver = await club.addMember();
        await club.owner.post('challenge', { routeId: 'channel' });
        await leaver.post('erg-results', steadyRow(2000));
        await leaver.delete('/me');
        assert.deepEqual(await server.db.rows(sql`SELECT id FROM erg_results WHERE member_id = ${leaver.id}`), []);
        const { doneM, leaderboard } = await club.owner.get('challenge');
        assert.deepEqual([doneM, leaderboard[0].name], [2000, 'Former member']);
    });

    test('changing the route keeps the metres, and needs a route that is not already rowed', async () => {
        const rower = await newRower();
        await rower.post('challenge', { routeId: 'atlantic' });
        await rower.post('erg-results', steadyRow(42_195));
        assertRefused(await rower.try.patch('challenge', { routeId: 'channel' }), 400, 'invalid');
        const { routeId, doneM } = await rower.patch('challenge', { routeId: 'irish-sea' });
        assert.deepEqual([routeId, doneM], ['irish-sea', 42_195]);
    });
});

describe('the logbook', () => {
    const connectedRower = async () => {
        const rower = await newRower();
        assert.match(await (await openApproval(rower, 'L'))('Allow'), /Logbook connected/);
        return { rower, account: logbook.accounts.at(-1) };
    };

    const send = (rower, result = twoK(4200)) => rower.post('erg-results', { ...result, sendToLogbook: true });

    const reaches = (rower, { id }, syncState) =>
        eventually(async () => {
            const result = await rower.get(`erg-results/${id}`);
            assert.equal(result.syncState, syncState);
            return result;
        });

    const waitingJobsFor = ({ id }) => sql`data->>'id' = ${id} AND name = 'logbook-sending'`;

    test('connecting stores the tokens encrypted, and the link to approve works once', async () => {
        const rower = await newRower();
        const follow = await openApproval(rower);
        await follow('Allow');
        assert.match(await follow('Allow'), /has expired/);
        const { username, accessToken, refreshToken } = logbook.accounts.at(-1);
        assert.deepEqual(await rower.get('/me/logbook'), { isAvailable: true, link: { username, weightClass: 'H' } });

        const { sealedTokens } = await server.db.row(sql`SELECT * FROM logbook_links WHERE username = ${username}`);
        const readable = sealedTokens + sealedTokens.split('.').map((part) => Buffer.from(part, 'base64url'));
        assert.doesNotMatch(readable, new RegExp(`${accessToken}|${refreshToken}`));
    });

    test('nothing is connected by a denial, or by a return that nobody asked for', async () => {
        const rower = await newRower();
        assert.match(await (await openApproval(rower))('Deny'), /nothing has changed/);
        assert.equal((await apiClient(server.url).try.get('/logbook/callback?code=1&state=unknown')).status, 400);
        assert.equal((await rower.get('/me/logbook')).link, null);
    });

    test('a result goes from pending to sent, and its edit and deletion follow it', async () => {
        const { rower, account } = await connectedRower();
        const intervals = Array(2).fill({ distanceM: 500, timeTenths: 1000, restTenths: 600 });
        const saved = await send(rower, { kind: 'intervals', date: daysAgo(2), intervals, notes: 'Sharp' });
        assert.equal(saved.syncState, 'pending');
        const { logbookId } = await reaches(rower, saved, 'sent');
        const [entry] = account.results;
        assert.deepEqual(
            [
                String(entry.id),
                entry.date.slice(0, 10),
                entry.distance,
                entry.time,
                entry.rest_time,
                entry.weight_class,
                entry.workout_type,
            ],
            [logbookId, saved.date, 1000, 2000, 1200, 'L', 'FixedDistanceInterval'],
        );

        await rower.patch('/me/logbook', { weightClass: 'H' });
        await reaches(rower, await rower.patch(`erg-results/${saved.id}`, { notes: 'Flat' }), 'sent');
        assert.deepEqual(account.results, [{ ...entry, comments: 'Flat', weight_class: 'H' }]);
        await rower.delete(`erg-results/${saved.id}`);
        await eventually(() => assert.deepEqual(account.results, []));
    });

    test('results that meet an expired token together refresh it once', async () => {
        const { rower, account } = await connectedRower();
        account.accessToken = 'expired';
        logbook.requests.length = 0;
        const saved = await Promise.all([4201, 4202, 4203, 4204].map((timeTenths) => send(rower, twoK(timeTenths))));
        for (const result of saved) await reaches(rower, result, 'sent');
        assert.equal(logbook.requests.filter((request) => request.includes('/oauth/')).length, 1);
        assert.equal(account.results.length, 4);
    });

    test('a logbook that is down is tried again unasked', async () => {
        const { rower } = await connectedRower();
        logbook.troubles.push((response) => response.sendStatus(503));
        const saved = await send(rower);
        assert.match((await reaches(rower, saved, 'failed')).syncError, /keep trying/);
        await eventually(async () => {
            await retryNow(server, 'logbook-sending');
            assert.equal((await rower.get(`erg-results/${saved.id}`)).syncState, 'sent');
        });
    });

    test('a result that the logbook turns down shows why, and waits for a Retry', async () => {
        const { rower } = await connectedRower();
        logbook.troubles.push((response) => response.status(422).json({ errors: { date: ['The date is too old.'] } }));
        const saved = await send(rower);
        assert.match((await reaches(rower, saved, 'failed')).syncError, /The date is too old/);
        await eventually(async () =>
            assert.deepEqual(await server.db.rows(sql`SELECT id FROM pgboss.job WHERE ${waitingJobsFor(saved)}`), []),
        );
        await rower.patch(`erg-results/${saved.id}`, { sendToLogbook: true });
        assert.equal((await reaches(rower, saved, 'sent')).syncError, null);
    });

    test('a resend after a lost reply finds its twin and adds nothing', async () => {
        const { rower, account } = await connectedRower();
        const sent = await reaches(rower, await send(rower), 'sent');
        await server.db.rows(sql`UPDATE erg_results SET logbook_id = NULL WHERE id = ${sent.id}`);
        await rower.patch(`erg-results/${sent.id}`, { sendToLogbook: true });
        assert.deepEqual([(await reaches(rower, sent, 'sent')).logbookId, account.results.length], [sent.logbookId, 1]);
    });

    test('access taken back at Concept2 disconnects the logbook, and the result is kept', async () => {
        const { rower, account } = await connectedRower();
        Object.assign(account, { accessToken: null, refreshToken: null });
        assert.match((await reaches(rower, await send(rower), 'failed')).syncError, /not connected/);
        assert.equal((await rower.get('/me/logbook')).link, null);
    });

    test('nothing is sent after disconnecting', async () => {
        const { rower, account } = await connectedRower();
        await rower.delete('/me/logbook');
        await reaches(rower, await send(rower), 'failed');
        assert.deepEqual(account.results, []);
    });
});
