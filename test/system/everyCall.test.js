import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { openEveryCall } from '../../dev/everyCall/index.js';
import { startStandIns } from '../../dev/standIns/startAll.js';
import { assertBooksBalance, eventually } from '../support/checks.js';
import { ODD_VALUES } from '../support/oddValues.js';
import { onPostgres, startTestServer } from '../support/server.js';

// Values that a schema refuses all meet the same code, so the effort goes on those that it lets through.
const LET_THROUGH_A_FIELD = onPostgres ? 100 : 1;

const standIns = await startStandIns();
const server = await startTestServer({ ...standIns.settings, REQUESTS_PER_MINUTE: 1_000_000 });
const [ours, theirs] = [await openEveryCall(server, standIns), await openEveryCall(server, standIns)];
after(() => Promise.all([ours.close(), theirs.close(), standIns.stop()]));

const theirRecords = ['member', 'session', 'boat', 'crew', 'charge', 'channel', 'message'].map((kind) =>
    theirs.make[kind](),
);
const VALUES = [...ODD_VALUES, ...(await Promise.all(theirRecords)).map(({ id }) => id)];

const pathsInto = (value, path) => [
    path,
    ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) =>
        pathsInto(inner, [...path, key]),
    ),
];

const fieldsOf = (sample, schemas) =>
    ['params', 'query', 'body'].flatMap((part) => {
        const declared = Object.keys(schemas[part]?.shape ?? {}).map((name) => [name, null]);
        const paths = pathsInto(
            declared.length > 0 ? { ...Object.fromEntries(declared), ...sample[part] } : sample[part],
            [part],
        );
        return part === 'body' && sample.body ? paths : paths.slice(1);
    });

const withValue = (holder, [key, ...rest], value) =>
    key === undefined
        ? value
        : Object.assign(Array.isArray(holder) ? [] : {}, holder, { [key]: withValue(holder?.[key], rest, value) });

const someOf = (values, count, seed) =>
    fc.sample(fc.shuffledSubarray(values, { minLength: values.length }), { seed, numRuns: 1 })[0].slice(0, count);

test('every route and event has a sample that works', async () => {
    for (const { name, prepare, send } of ours.calls) {
        const sample = await prepare();
        const { status, body } = await send(sample);
        assert.equal(Math.floor(status / 100), sample.isRefused ? 4 : 2, `${name} gave ${status} ${body.message}`);
    }
});

test('a list takes as many statements for many rows as for one', async (context) => {
    const runners = ['rows', 'row'].map((runner) => context.mock.method(server.db, runner).mock);
    const statementsFor = async (request) => {
        runners.forEach((runner) => runner.resetCalls());
        await request();
        return runners[0].callCount() + runners[1].callCount();
    };
    for (const { name, prepare, send } of ours.calls.filter(({ schemas }) => schemas.query?.shape.limit)) {
        const sample = await prepare();
        const counted = (limit) => statementsFor(() => send(withValue(sample, ['query', 'limit'], limit)));
        // A job that runs meanwhile adds statements of its own.
        await eventually(async () => assert.equal(await counted(500), await counted(1), name));
    }
});

test('an odd value in any field of any route or event gets a success or a message, never a 5xx', async () => {
    const faults = [];
    let seed = 2027;
    for (const { name, schemas, isRead, prepare, send } of ours.calls) {
        let sample = await prepare();
        for (const path of fieldsOf(sample, schemas)) {
            const [part] = path;
            const isLetThrough = (value) =>
                schemas[part]?.safeParse(withValue(sample, path, value)[part]).success ??
                /^[\w-]{36}$/.test(JSON.stringify(value).slice(1, -1));
            const letThrough = VALUES.filter(isLetThrough);
            const refused = VALUES.filter((value) => !letThrough.includes(value));

            for (const value of [...someOf(refused, 1, seed++), ...someOf(letThrough, LET_THROUGH_A_FIELD, seed++)]) {
                const { status, body } = await send(withValue(sample, path, value));
                const hasWords = status < 400 || /\w/.test(body.message ?? '') || String(body).includes('<h1>');
                if (status >= 500 || !hasWords) {
                    faults.push(`${name} ${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}: ${status}`);
                }
                if (status < 300 && !isRead) sample = await prepare();
            }
        }
    }
    assert.deepEqual(faults, []);
    await assertBooksBalance(server.db);
});
