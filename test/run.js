// Runs the node:test files under the given paths. --postgres runs them on PostgreSQL; --browser builds the app first.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { findBrowser, NO_BROWSER } from '../dev/findBrowser.js';
import { CLI, QUICK_START, spawnServer } from '../dev/spawnServer.js';
import { startTemporaryPostgres } from '../dev/temporaryPostgres.js';

const { values: options, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { postgres: { type: 'boolean' }, browser: { type: 'boolean' }, name: { type: 'string' } },
});

const testsUnder = (path) =>
    statSync(path).isDirectory()
        ? readdirSync(path, { recursive: true })
              .filter((file) => file.endsWith('.test.js'))
              .map((file) => join(path, file))
        : [path];

let files = paths.flatMap(testsUnder);
if (options.browser && !findBrowser()) {
    console.error(`${NO_BROWSER} The journeys are skipped.`);
    files = files.filter((file) => !/^test.(journeys|roles)/.test(file));
    if (process.env.CI || files.length === 0) process.exit(process.env.CI ? 1 : 0);
}

const scratch = mkdtempSync(join(tmpdir(), 'stakeboat-test-'));
const postgres = options.postgres && (await startTemporaryPostgres());
process.on('exit', () => {
    if (postgres) postgres.stop();
    rmSync(scratch, { recursive: true, force: true });
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

// Making an embedded database takes seconds, so each test file starts from a copy of this one.
const makeTemplate = async () =>
    (await spawnServer({ DATA_DIR: join(scratch, 'template') }, [QUICK_START, CLI, 'serve'])).stop();
const buildApp = async () => (await import('../dev/preview/build.js')).buildPreview(join(scratch, 'preview'));
await Promise.all([postgres || makeTemplate(), options.browser && buildApp()]);

const flags = [
    QUICK_START,
    '--test',
    '--test-reporter=spec',
    '--test-timeout=900000',
    `--test-concurrency=${availableParallelism()}`,
];
if (options.name) flags.push(`--test-name-pattern=${options.name}`);
const env = { ...process.env, TEST_SCRATCH: scratch, TEST_POSTGRES_URL: postgres ? postgres.url : '' };
const [code] = await once(spawn(process.execPath, [...flags, ...files], { env, stdio: 'inherit' }), 'close');
process.exit(code ?? 1);
