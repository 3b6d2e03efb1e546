import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../backend/server.js';
import { readSettings } from '../backend/settings.js';
import { fillDemoClub } from './demoClub/index.js';
import { buildPreview } from './preview/build.js';
import { servePreview } from './preview/serve.js';
import { startStandIns } from './standIns/startAll.js';

const describeForFrame = async ({ people }, standIns) => ({
    login: { email: people.jamie.email, password: people.jamie.password },
    links: standIns.links,
    people: await Promise.all(
        Object.values(people)
            .filter((person) => person.note)
            .map(async ({ get, name, note, token }) => ({ id: (await get('/me')).id, name, note, token })),
    ),
});

/** The server, its stand-ins, the demo club and the preview, all on loopback and gone once stopped. */
export const startDemo = async (port) => {
    const folder = await mkdtemp(join(tmpdir(), 'stakeboat-demo-'));
    const built = join(folder, 'preview');
    const standIns = await startStandIns();
    const own = { PORT: 0, DATA_DIR: join(folder, 'data'), LOG_LEVEL: 'warn', REQUESTS_PER_MINUTE: 100_000 };
    const server = await startServer(readSettings({ ...own, ...standIns.settings }));

    const [demo] = await Promise.all([fillDemoClub(server), buildPreview(built)]);
    await writeFile(join(built, 'demo.json'), JSON.stringify(await describeForFrame(demo, standIns)));
    const preview = await servePreview(built, server.url, port);

    const stop = async () => {
        for (const part of [preview, server, standIns]) await part.stop();
        await rm(folder, { recursive: true });
    };
    return { ...demo, url: preview.url, stop };
};
