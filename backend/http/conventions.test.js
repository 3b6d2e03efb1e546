import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { apiClient } from '../../dev/apiClient.js';
import { openAccount, openClub } from '../../dev/openClub.js';
import { assertRefused, balanceOf } from '../../test/support/checks.js';
import { startTestServer } from '../../test/support/server.js';
import { readSettings } from '../settings.js';

const ALLOWANCE = 30;
const server = await startTestServer({ REQUESTS_PER_MINUTE: ALLOWANCE });
const visitor = apiClient(server.url);

test('an address matches whatever its case and outer spaces, and signing out ends the token', async () => {
    const account = await openAccount(server.url);
    const email = ` ${account.email.toUpperCase()} `;
    assertRefused(
        await visitor.try.post('/auth/login', { email, password: 'not the password' }),
        401,
        'wrong_credentials',
    );
    const again = apiClient(server.url, await visitor.post('/auth/login', { email, password: account.password }));
    assert.equal((await again.try.post('/auth/logout')).status, 204);
    assertRefused(await again.try.get('/me'), 401, 'signed_out');
    assert.equal((await account.get('/me')).email, account.email);
});

test('bad input gets a message for each field', async () => {
    const { body } = await visitor.try.post('/auth/register', { name: 'A\0', email: 'nobody', password: 'short' });
    assert.deepEqual(Object.keys(body.fields).sort(), ['email', 'name', 'password']);
});

test('a body that is too large or not an object, and a path that leads nowhere, are refused in JSON', async () => {
    assertRefused(await visitor.try.post('/auth/login', { email: 'x'.repeat(300_000) }), 413, 'too_large');
    assertRefused(await visitor.try.post('/auth/login', 'words'), 400, 'invalid');
    assertRefused(await visitor.try.get('/nowhere'), 404, 'not_found');
    assertRefused(await (await openAccount(server.url)).try.get('/clubs/not-an-id'), 404, 'not_found');
});

test('any keyed POST happens once, even when its copies arrive together', async () => {
    const { owner } = await openClub(server);
    const key = randomUUID();
    const send = () => owner.try.post('ledger', { memberId: owner.id, amountPence: 500, note: 'Cash' }, { key });
    const [first, ...copies] = await Promise.all([send(), send(), send()]);
    assert.deepEqual([first.status, copies, await balanceOf(owner)], [201, [first, first], 500]);
});

test('a keyed refusal stands after its cause has gone', async () => {
    const { owner } = await openClub(server);
    const key = randomUUID();
    await owner.try.post('topups', { amountPence: 500 }, { key });
    await owner.patch('', { perOutingBilling: true });
    assertRefused(await owner.try.post('topups', { amountPence: 500 }, { key }), 409, 'topups_disabled');
});

test('an account past its allowance is slowed, and its neighbour is not', async () => {
    const [busy, neighbour] = [await openAccount(server.url), await openAccount(server.url)];
    await Promise.all(Array.from({ length: ALLOWANCE }, () => busy.get('/me')));
    assertRefused(await busy.try.get('/me'), 429, 'slow_down');
    assert.equal((await neighbour.try.get('/me')).status, 200);
});

test('a bad setting is named at start', () => {
    assert.throws(() => readSettings({ PORT: 'eighty' }), /PORT: must be a whole number/);
});
