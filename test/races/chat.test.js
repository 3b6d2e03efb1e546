import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { sql } from '../../backend/database/sql.js';
import { postMessage } from '../../backend/features/chat/postMessage.js';
import { apiClient } from '../../dev/apiClient.js';
import { generalOf, openDm, say } from '../../dev/chatClient.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { assertHeard, gatherClub, threadOf } from '../support/chat.js';
import { eventually } from '../support/checks.js';
import { startTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const server = await startTestServer();

describe('chat across two server processes', () => {
    let other;
    before(async () => (other = await spawnServer(server.environment)));
    after(() => other.stop());

    const viaOther = async (context, member) => ({
        ...member,
        ...apiClient(other.url, member),
        socket: await connectSocket(context, other.url, member),
    });

    test('a sender and a reader on different processes hear each other', async (context) => {
        const { owner, jamie } = await gatherClub(context, server, 'jamie');
        const [afar, dm, longest] = [await viaOther(context, jamie), await openDm(owner, jamie), '漕'.repeat(4000)];
        await say(owner.socket, dm, longest);
        await assertHeard(afar, [longest]);
        await say(afar.socket, dm, 'Got it');
        await assertHeard(owner, [longest, 'Got it']);
    });

    test('General, a DM and a message are each made once when both processes are asked at once', async (context) => {
        for (let round = 0; round < 5; round++) {
            const { owner, jamie } = await gatherClub(context, server, 'jamie');
            const phones = [owner, await viaOther(context, owner)];
            const generals = await Promise.all(phones.map(generalOf));
            const dms = await Promise.all(phones.map((phone) => openDm(phone, jamie)));
            const id = randomUUID();
            await Promise.all(phones.map(({ socket }) => say(socket, dms[0], 'Once', id)));
            assert.deepEqual(
                [generals[0].id, dms[0].id, await threadOf(jamie, dms[0])],
                [generals[1].id, dms[1].id, ['Once']],
            );
        }
    });

    test("a reader catching up throughout a rush gets every message once, in the thread's order", async (context) => {
        const { owner, jamie, isla } = await gatherClub(context, server, 'jamie', 'isla');
        const [general, senders] = [await generalOf(owner), [owner, await viaOther(context, jamie)]];
        const caught = [await say(owner.socket, general, 'Go')];
        const rush = Array.from({ length: 90 }, (_, index) =>
            say(senders[index % 2].socket, general, `Stroke ${index}`),
        );
        await eventually(async () => {
            caught.push(...(await isla.get(`channels/${general.id}/messages?after=${caught.at(-1).id}`)).items);
            assert.equal(caught.length, 91);
        }, 60_000);
        await Promise.all(rush);
        assert.deepEqual(caught.map((message) => message.body).reverse(), await threadOf(isla, general));
    });

    test('a message that is slow to commit is not overtaken, so a catch-up cannot skip it', async (context) => {
        const { owner, jamie } = await gatherClub(context, server, 'jamie');
        const [general, afar, account] = [
            await generalOf(owner),
            await viaOther(context, jamie),
            await owner.get('/me'),
        ];
        const catchUp = `after=${(await say(owner.socket, general, 'Go')).id}`;

        let quick;
        await server.db.transaction(async (db) => {
            await postMessage({ db, account, body: { id: randomUUID(), channelId: general.id, body: 'Slow' } });
            quick = say(afar.socket, general, 'Quick');
            await eventually(async () =>
                assert.ok(
                    await db.row(
                        sql`SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
                    ),
                ),
            );
            assert.deepEqual(await threadOf(jamie, general, catchUp), []);
        });
        await quick;
        assert.deepEqual(await threadOf(jamie, general, catchUp), ['Slow', 'Quick']);
    });

    test("control: numbered without holding the channel's lock, the slow message is skipped", async (context) => {
        const { owner } = await gatherClub(context, server);
        const general = await generalOf(owner);
        const { lastSeq } = await server.db.row(sql`
            UPDATE channels SET last_seq = last_seq + 1 WHERE id = ${general.id} RETURNING last_seq`);
        const quick = await say(owner.socket, general, 'Quick');
        assert.deepEqual(await threadOf(owner, general), ['Quick']);
        await server.db.rows(sql`
            INSERT INTO messages (id, channel_id, seq, author_id, body, overseen)
            VALUES (${randomUUID()}, ${general.id}, ${lastSeq}, ${owner.id}, 'Slow', false)`);
        assert.deepEqual(await threadOf(owner, general, `after=${quick.id}`), []);
    });
});
