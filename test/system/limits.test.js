import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { after, afterEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { apiClient } from '../../dev/apiClient.js';
import { sendPhoto, startReport } from '../../dev/damagePhotos.js';
import { CLI, spawnServer } from '../../dev/spawnServer.js';
import { openBoathouse } from '../support/boathouse.js';
import { assertRefused } from '../support/checks.js';
import { onPostgres, startTestServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

const MEGABYTE = 2 ** 20;
const HEAP_MEGABYTES = 96;
const RESIDENT_MEGABYTES = onPostgres ? 300 : 600;
const FLOOD_MEGABYTES = 700;
const REQUESTS_PER_MINUTE = 100;

const setUp = await startTestServer();
const boathouse = await openBoathouse(setUp);
const report = await startReport(boathouse.jamie, boathouse.wren);
await setUp.stop();

const server = await spawnServer({ ...setUp.environment, REQUESTS_PER_MINUTE }, [
    `--max-old-space-size=${HEAP_MEGABYTES}`,
    CLI,
    'serve',
]);
const jamie = apiClient(server.url, boathouse.jamie);

let peakMegabytes = 0;
const noteMemory = () => (peakMegabytes = Math.max(peakMegabytes, server.residentMegabytes()));
const sampler = setInterval(noteMemory, 100);
after(() => {
    clearInterval(sampler);
    return server.stop('SIGKILL');
});

afterEach(async () => {
    assert.equal((await jamie.try.get('/health')).status, 200);
    assert.ok(noteMemory() < RESIDENT_MEGABYTES, `The server reached ${peakMegabytes} MB.`);
});

const AS_JSON = { path: `/clubs/${boathouse.club.id}/erg-results`, type: 'application/json', opening: '{"notes": "' };
const AS_PHOTO = {
    path: `/damage/${report.id}/photo`,
    type: 'multipart/form-data; boundary=edge',
    opening: '--edge\r\nContent-Disposition: form-data; name="photo"; filename="hull.jpg"\r\n\r\n',
};

const startSending = ({ path, type }, headers) =>
    request(server.url + path, {
        method: 'POST',
        agent: false,
        headers: {
            Authorization: `Bearer ${boathouse.jamie.token}`,
            'Content-Type': type,
            Connection: 'keep-alive',
            ...headers,
        },
    });

const replyTo = async (sending) => {
    const [response] = await once(sending, 'response');
    return { status: response.statusCode, body: await json(response) };
};

for (const [what, kind] of Object.entries({ 'JSON body': AS_JSON, photo: AS_PHOTO })) {
    test(`a ${what} that states too great a size is refused before the rest is sent`, async () => {
        const sending = startSending(kind, { 'Content-Length': FLOOD_MEGABYTES * MEGABYTE });
        sending.write(kind.opening);
        assertRefused(await replyTo(sending), 413, 'too_large');
        sending.destroy();
    });

    test(`a ${what} of no stated size, larger than the server's memory, is refused`, async () => {
        const sending = startSending(kind);
        const flood = [kind.opening, ...Array(FLOOD_MEGABYTES).fill(Buffer.alloc(MEGABYTE, 'x'))];
        pipeline(flood, sending).catch(() => {});
        assertRefused(await replyTo(sending), 413, 'too_large');
        sending.destroy();
    });
}

test('a small body that unzips into a vast one is refused', async () => {
    const zipped = gzipSync(Buffer.alloc(200 * MEGABYTE, ' '));
    assertRefused(await replyTo(startSending(AS_JSON, { 'Content-Encoding': 'gzip' }).end(zipped)), 413, 'too_large');
});

test('nesting as deep as a body can hold is refused', async () => {
    const body = `{"kind": "intervals", "intervals": ${'['.repeat(120_000)}${']'.repeat(120_000)}}`;
    assertRefused(await replyTo(startSending(AS_JSON).end(body)), 400, 'invalid');
});

test('a small file of 256 megapixels is refused without being decoded', async () => {
    const vast = await sharp({ create: { width: 16_000, height: 16_000, channels: 3, background: 'white' } })
        .jpeg({ optimiseCoding: false })
        .toBuffer();
    assertRefused(await sendPhoto(jamie, report, vast), 413, 'too_large');
});

test('a page above the largest is refused', async () => {
    assertRefused(await jamie.try.get('members?limit=501'), 400, 'invalid');
});

test('an oversized socket packet closes its socket', async (context) => {
    const socket = await connectSocket(context, server.url, boathouse.jamie);
    await assert.rejects(socket.emitWithAck('join', 'x'.repeat(MEGABYTE)), /disconnected/);
});

test('requests past the rate are refused', async () => {
    const zoe = apiClient(server.url, boathouse.zoe);
    const replies = await Promise.all(Array.from({ length: 5 * REQUESTS_PER_MINUTE }, () => zoe.try.get('/me')));
    const refused = replies.filter(({ status }) => status !== 200);
    assert.equal(refused.length, 4 * REQUESTS_PER_MINUTE);
    for (const reply of refused) assertRefused(reply, 429, 'slow_down');
});
