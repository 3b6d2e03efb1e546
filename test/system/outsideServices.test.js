// A slow service runs into the server's real time limits, so these tests wait side by side.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { sql } from '../../backend/database/sql.js';
import { openApproval } from '../../dev/standIns/logbook/approve.js';
import { startStandIns } from '../../dev/standIns/startAll.js';
import { assertBooksBalance, balanceOf, eventually } from '../support/checks.js';
import { twoK } from '../support/ergLog.js';
import { retryNow } from '../support/jobs.js';
import { planOuting } from '../support/outing.js';
import { startTestServer } from '../support/server.js';

const PATIENCE_MS = 90_000;

const standIns = await startStandIns();
const server = await startTestServer({ ...standIns.settings, REQUESTS_PER_MINUTE: 1_000_000 });
after(standIns.stop);

const silence = () => {};

const WEB_TROUBLES = [
    (response) => response.sendStatus(503),
    (response) => response.destroy(),
    silence,
    (response) => response.send('<h1>Maintenance</h1>'),
    (response) => response.json({ data: 'Hello' }),
];

const MAIL_TROUBLES = [
    (socket) => socket.end('421 Try later\r\n'),
    (socket) => socket.destroy(),
    silence,
    (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'),
    (socket) => socket.on('data', () => socket.write('\0\xff\r\n')).write('220 Ready\r\n'),
];

const retriedUntil = (queue, check) =>
    eventually(async () => {
        await retryNow(server, queue);
        await check();
    }, PATIENCE_MS);

describe('down, slow and talking nonsense', { concurrency: true }, () => {
    after(() => assertBooksBalance(server.db));

    test('the mail server holds up no cancellation or refund, and the mail arrives once', async () => {
        const { mail } = standIns;
        const { rower, session, cancel } = await planOuting(server);
        await rower.answer(session, 'signed_up');
        mail.troubles.push(...MAIL_TROUBLES);
        await cancel();
        assert.deepEqual([await balanceOf(rower), mail.messages], [500, []]);

        await retriedUntil('mail', async () => {
            assert.deepEqual(await server.db.rows(sql`SELECT FROM pgboss.job WHERE name IN ('notices', 'mail')`), []);
        });
        assert.deepEqual([mail.troubles, mail.messages.map(({ to }) => to)], [[], [rower.email]]);
    });

    test('the logbook gets a result once, and its edit, even when it takes one and never replies', async () => {
        const { logbook } = standIns;
        const { rower } = await planOuting(server);
        await (
            await openApproval(rower)
        )('Allow');
        const sentDespite = async (troubles, save) => {
            logbook.troubles.push(...troubles);
            const { id } = await save();
            await retriedUntil('logbook-sending', async () =>
                assert.equal((await rower.get(`erg-results/${id}`)).syncState, 'sent'),
            );
            assert.deepEqual(logbook.troubles, []);
            return id;
        };
        const loseReply = (response, carryOn) => {
            response.json = () => response.destroy();
            carryOn();
        };

        const id = await sentDespite([...WEB_TROUBLES, loseReply], () =>
            rower.post('erg-results', twoK(4200, { sendToLogbook: true })),
        );
        await sentDespite(WEB_TROUBLES.slice(-2), () => rower.patch(`erg-results/${id}`, { notes: 'Flat' }));
        assert.deepEqual(
            logbook.accounts[0].results.map(({ comments }) => comments),
            ['Flat'],
        );
    });

    for (const [service, whereabouts] of Object.entries({
        river: { gaugeStationId: '2200TH' },
        weather: { lat: 51.54, lon: -0.9 },
    })) {
        test(`the ${service} source leaves the last good reading on Home`, async () => {
            const { troubles } = standIns[service];
            const { club, rower } = await planOuting(server, {}, whereabouts);
            const read = async () => (await rower.get('conditions'))[service];
            const good = await eventually(async () => (await read()) ?? assert.fail('There is no reading.'));

            // The last is there to show that the one before it has been dealt with.
            troubles.push(...WEB_TROUBLES, silence);
            const shown = new Set();
            await eventually(async () => {
                await server.db.rows(sql`UPDATE readings SET due_at = now() WHERE club_id = ${club.id}`);
                shown.add(JSON.stringify(await read()));
                assert.deepEqual(troubles, []);
            }, PATIENCE_MS);
            assert.deepEqual([...shown], [JSON.stringify(good)]);
        });
    }
});
