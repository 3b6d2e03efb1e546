import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { generateKeyPair } from 'jose';
import { apiClient } from '../../../dev/apiClient.js';
import { openAccount, openClub } from '../../../dev/openClub.js';
import startApple from '../../../dev/standIns/apple/start.js';
import startMail from '../../../dev/standIns/mail/start.js';
import { UNNAMED } from '../../../rules/accounts.js';
import { joiningPath, sessionPath } from '../../../rules/links.js';
import { assertBooksBalance, assertRefused, eventually } from '../../../test/support/checks.js';
import { countStatuses, mailedCode, otherThan } from '../../../test/support/guessing.js';
import { planOuting } from '../../../test/support/outing.js';
import { SLOW, startTestServer } from '../../../test/support/server.js';
import { connectSocket } from '../../../test/support/sockets.js';
import { sql } from '../../database/sql.js';
import openApple from '../../gateways/apple.js';
import { readSettings } from '../../settings.js';
import { createLog } from '../../support/log.js';
import { checkAppleIdentity } from './appleSignIn.js';

const [apple, mail] = await Promise.all([startApple(), startMail()]);
const server = await startTestServer({ ...apple.settings, ...mail.settings, TRUST_PROXY: 1 });
after(() => Promise.all([apple.stop(), mail.stop()]));
const visitor = apiClient(server.url);

const newAddress = () => `${randomUUID()}@example.com`;
const logIn = ({ email, password }) => visitor.try.post('/auth/login', { email, password });
const reset = ({ email }, code, password = randomUUID()) => visitor.try.post('/auth/reset', { email, code, password });
const codeFor = (account) => mailedCode(mail, account, () => visitor.post('/auth/forgot', { email: account.email }));

const assertSignedOut = async (account, socket) => {
    assertRefused(await account.try.get('/me'), 401, 'signed_out');
    await eventually(() => assert.equal(socket.connected, false));
};

/** Calls the test server as its proxy would for someone at `address`. */
const from = (address) => (path, body) =>
    fetch(server.url + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': address },
        body: JSON.stringify(body),
    });

describe('passwords', () => {
    test('an address has one account, whatever its case', async () => {
        const { name, email, password } = await openAccount(server.url);
        assertRefused(
            await visitor.try.post('/auth/register', { name, email: email.toUpperCase(), password }),
            409,
            'email_in_use',
        );
    });

    test('passwords, tokens and reset codes are stored only as hashes', async () => {
        const account = await openAccount(server.url);
        const code = await codeFor(account);
        const stored = await server.db.row(sql`
            SELECT password_hash, tokens.hash AS token, reset_codes.hash AS code
            FROM tokens JOIN reset_codes USING (user_id) JOIN users ON id = user_id WHERE email = ${account.email}`);
        assert.match(stored.passwordHash, /^\$argon2id\$/);
        assert.notEqual(stored.token, account.token);
        assert.notEqual(stored.code, code);
    });

    test('a token lapses after 90 days unused, and each use starts them again', async () => {
        const account = await openAccount(server.url);
        const statusAfter = async (days) => {
            await server.db.rows(sql`
                UPDATE tokens SET last_used_at = last_used_at - make_interval(days => ${days})
                FROM users WHERE id = user_id AND email = ${account.email}`);
            return (await account.try.get('/me')).status;
        };
        assert.deepEqual([await statusAfter(89), await statusAfter(89), await statusAfter(91)], [200, 200, 401]);
    });

    test('changing a password needs the old one, ends any reset code and signs out only other phones', async (context) => {
        const account = await openAccount(server.url);
        const other = (await logIn(account)).body;
        const [socket, code] = [await connectSocket(context, server.url, other), await codeFor(account)];
        const password = randomUUID();
        const change = (currentPassword) => account.try.put('/me/password', { currentPassword, password });

        assertRefused(await change(randomUUID()), 401, 'wrong_credentials');
        assert.equal((await change(account.password)).status, 204);
        await assertSignedOut(apiClient(server.url, other), socket);
        assert.equal((await account.get('/me')).hasPassword, true);
        assertRefused(await logIn(account), 401, 'wrong_credentials');
        assertRefused(await reset(account, code), 401, 'wrong_credentials');
        assert.equal((await logIn({ ...account, password })).status, 200);
    });
});

describe('a forgotten password', () => {
    test('asking gets the same reply for any address, and mails only an account', async () => {
        const [account, stranger] = [await openAccount(server.url), newAddress()];
        const ask = async (email) =>
            assert.deepEqual(await visitor.try.post('/auth/forgot', { email }), { status: 202, body: {} });
        await ask(stranger);
        await mailedCode(mail, account, () => ask(account.email.toUpperCase()));
        assert.equal(mail.messages.filter(({ to }) => to === stranger).length, 0);
    });

    test("a code works once, and ends the account's other tokens and sockets", async (context) => {
        const account = await openAccount(server.url);
        const socket = await connectSocket(context, server.url, account);
        const [code, password] = [await codeFor(account), randomUUID()];

        const { body } = await reset(account, code, password);
        assert.equal((await apiClient(server.url, body).get('/me')).email, account.email);
        await assertSignedOut(account, socket);
        assertRefused(await reset(account, code), 401, 'wrong_credentials');
        assertRefused(await logIn(account), 401, 'wrong_credentials');
        assert.equal((await logIn({ ...account, password })).status, 200);
    });

    test('a code has five tries, also when they arrive together', async () => {
        const statusAfter = async (wrongTries) => {
            const account = await openAccount(server.url);
            const code = await codeFor(account);
            await countStatuses(wrongTries, () => reset(account, otherThan(code)));
            return (await reset(account, code)).status;
        };
        assert.deepEqual([await statusAfter(4), await statusAfter(5)], [200, 401]);
    });

    test('a code is good for 15 minutes', async () => {
        const account = await openAccount(server.url);
        const statusAfter = async (minutes) => {
            const code = await codeFor(account);
            await server.db.rows(
                sql`UPDATE reset_codes SET expires_at = expires_at - make_interval(mins => ${minutes})`,
            );
            return (await reset(account, code)).status;
        };
        assert.deepEqual([await statusAfter(15), await statusAfter(13)], [401, 200]);
    });

    test('a code opens no other account, and a newer one replaces it', async () => {
        const [account, neighbour] = [await openAccount(server.url), await openAccount(server.url)];
        const [older, newer] = [await codeFor(account), await codeFor(account)];
        assertRefused(await reset(neighbour, newer), 401, 'wrong_credentials');
        assertRefused(await reset(account, older), 401, 'wrong_credentials');
        assert.equal((await reset(account, newer)).status, 200);
    });
});

describe('Apple', () => {
    const present = async (claims, fields) =>
        visitor.try.post('/auth/apple', { ...(await apple.signIn(claims)), ...fields });
    const signedIn = async (...given) => apiClient(server.url, (await present(...given)).body);

    test('an account is known by its subject on either kind of phone, whatever its address becomes', async () => {
        const { android } = (await visitor.get('/auth/options')).apple;
        const [sub, email] = [randomUUID(), newAddress()];
        const first = await (await signedIn({ sub, email }, { name: 'Robin Appleby' })).get('/me');
        assert.deepEqual([first.name, first.email, first.hasPassword], ['Robin Appleby', email, false]);
        assert.deepEqual(await (await signedIn({ sub, email: newAddress(), aud: android.clientId })).get('/me'), first);
        assert.equal((await fetch(android.redirectUri, { method: 'POST' })).status, 204);
    });

    test('it is never merged into a password account, and an unverified address is not kept', async () => {
        const { email } = await openAccount(server.url);
        assertRefused(await present({ email: email.toUpperCase() }), 409, 'email_in_use');
        assert.equal((await (await signedIn({ email, email_verified: 'false' })).get('/me')).email, null);
    });

    test('a token with the wrong signature, issuer, audience, expiry or nonce is refused', async () => {
        const signedByAnother = await apple.signIn({}, (await generateKeyPair('RS256')).privateKey);
        const faults = [
            { iss: apple.link.url },
            { aud: 'another.app' },
            { exp: 1 },
            { exp: undefined },
            { nonce: undefined },
        ];
        for (const claims of faults) assertRefused(await present(claims), 401, 'wrong_credentials');
        for (const fields of [signedByAnother, { nonce: randomUUID() }, { identityToken: 'not.a.token' }]) {
            assertRefused(await present({}, fields), 401, 'wrong_credentials');
        }
    });

    test('an account that Apple did not name can be named, but a club keeps the name that it saw', async () => {
        const [account, { joinCode }] = [await signedIn(), await openClub(server)];
        assert.equal((await account.get('/me')).name, UNNAMED);
        await account.patch('/me', { name: 'Robin Appleby' });
        await account.post('/clubs/join', { code: joinCode, birthDate: '1990-05-17' });
        await account.patch('/me', { name: 'Margaret Ellis' });
        assert.equal((await account.get('/me')).memberships[0].name, 'Robin Appleby');
    });

    test('deleting an account revokes its grant, as the client that it was issued to', async () => {
        for (const aud of [apple.settings.APPLE_BUNDLE_ID, apple.settings.APPLE_SERVICES_ID]) {
            const sub = randomUUID();
            const account = await signedIn({ sub, aud });
            assert.equal((await present({ sub, aud }, { authorizationCode: 'already spent' })).status, 200);
            const grant = apple.grants.find(({ subject }) => subject === sub);
            assert.equal(grant.isRevoked, false);
            await account.delete('/me');
            await eventually(() => assert.equal(grant.isRevoked, true));
        }
    });

    test('Apple being off, half set up or out of reach is told apart from a bad token', async () => {
        const log = createLog('silent');
        const checkWith = async (environment) => {
            const gateways = { apple: await openApple(readSettings(environment), log) };
            return checkAppleIdentity({ gateways, log, body: await apple.signIn() });
        };
        await assert.rejects(checkWith({ APPLE_URL: apple.link.url }), { code: 'not_set_up' });
        await assert.rejects(checkWith({ ...apple.settings, APPLE_KEY_ID: '' }), /APPLE_KEY_ID/);
        await assert.rejects(checkWith({ ...apple.settings, APPLE_URL: `${apple.link.url}/gone` }), {
            code: 'unavailable',
        });
    });
});

describe('deleting an account', () => {
    test('it erases the person from every club, frees their place and keeps the books', async (context) => {
        const { owner, rower, session } = await planOuting(server);
        await rower.answer(session, 'signed_up', { key: randomUUID() });
        const asked = await rower.post('/clubs/join', {
            code: (await openClub(server)).joinCode,
            birthDate: '1990-05-17',
        });
        const piece = await rower.post('erg-results', {
            kind: 'piece',
            date: '2020-01-01',
            distanceM: 2000,
            timeTenths: 4200,
        });
        const socket = await connectSocket(context, server.url, rower);

        assert.equal((await rower.try.delete('/me')).status, 204);
        await assertSignedOut(rower, socket);
        assertRefused(await logIn(rower), 401, 'wrong_credentials');
        assert.equal((await owner.get(`sessions/${session.id}`)).signedUpCount, 0);
        const { items } = await owner.get(`ledger?memberId=${rower.id}`);
        assert.deepEqual(
            items.map((entry) => entry.amountPence),
            [300, -300, 500],
        );
        await assertBooksBalance(server.db);

        const left = {
            userId: null,
            name: 'Former member',
            keptName: 'Jamie Reid',
            birthDate: null,
            status: 'removed',
        };
        const members = await server.db.rows(sql`
            SELECT user_id, name, kept_name, birth_date, status FROM members WHERE id = ANY(${[rower.id, asked.id]})`);
        assert.deepEqual(members, [left, left]);
        assert.deepEqual(await server.db.rows(sql`SELECT id FROM erg_results WHERE id = ${piece.id}`), []);
        assert.deepEqual((await (await openAccount(server.url, rower)).get('/me')).memberships, []);
    });

    test("a club's last owner must hand over first, and meanwhile loses nothing", async () => {
        const [own, other] = [await openClub(server), await openClub(server)];
        await own.owner.post('/clubs/join', { code: other.joinCode, birthDate: '1990-05-17' });
        assertRefused(await own.owner.try.delete('/me'), 409, 'last_owner');
        assert.equal((await own.owner.get('/me')).memberships.length, 2);
        await own.addMember({ roles: ['owner'] });
        assert.equal((await own.owner.try.delete('/me')).status, 204);
    });
});

describe('shared links', () => {
    test('their pages name the club as text, tell nothing else and lead into the app', async () => {
        const { club, session } = await planOuting(server, { title: 'Seat racing' }, { name: 'Oars <b> & Co' });
        for (const path of [joiningPath(club.joinCode), sessionPath(club.id, session.id)]) {
            const page = String(await visitor.get(`/${path.toLowerCase()}`));
            assert.match(page, /Oars &lt;b&gt; &amp; Co/);
            assert.match(page, new RegExp(`href="stakeboat://${path}"`));
            assert.doesNotMatch(page, /<b>|Seat racing|Margaret|Jamie/);
            assert.equal(page.includes(club.joinCode), path.includes(club.joinCode));
        }
        assert.deepEqual(await visitor.get(`/invitations/${club.joinCode}`), {
            clubId: club.id,
            clubName: 'Oars <b> & Co',
        });
    });

    test('one that is unknown or cut short gets a page that says so', async () => {
        for (const path of [joiningPath('NOSUCH22'), joiningPath('%00'), sessionPath(randomUUID(), '3f')]) {
            const { status, body } = await visitor.try.get(`/${path}`);
            assert.equal(status, 404);
            assert.match(String(body), /This link does not work/);
        }
    });
});

describe('guessing', () => {
    const wrongly = ({ email }) => ({ email, password: randomUUID() });

    test('ten wrong passwords stop a guesser, but neither their Wi-Fi nor the holder elsewhere', async () => {
        const [target, neighbour] = [await openAccount(server.url), await openAccount(server.url)];
        assert.deepEqual(await countStatuses(14, () => logIn(wrongly(target))), { 401: 10, 429: 4 });
        assertRefused(await logIn(target), 429, 'slow_down');
        assert.equal((await logIn(neighbour)).status, 200);
        assert.equal((await from('192.0.2.1')('/auth/login', target)).status, 200);

        await server.db.rows(sql`UPDATE rate_limits SET expire = expire - 15 * 60000`);
        assert.equal((await logIn(target)).status, 200);
    });

    test('guesses from many addresses add up, and a reset lets the holder back in', async () => {
        const target = await openAccount(server.url);
        const guess = (index) => from(`198.51.100.${index}`)('/auth/login', wrongly(target));
        assert.deepEqual(await countStatuses(52, guess), { 401: 50, 429: 2 });
        await reset(target, await codeFor(target), target.password);
        assert.equal((await logIn(target)).status, 200);
    });

    test('an address with no account is slowed alike, as are reset mails and reset codes', async () => {
        const nobody = { email: newAddress() };
        assert.deepEqual(await countStatuses(11, () => logIn(wrongly(nobody))), { 401: 10, 429: 1 });
        assert.deepEqual(await countStatuses(11, () => visitor.try.post('/auth/forgot', nobody)), { 202: 10, 429: 1 });
        assert.deepEqual(await countStatuses(11, () => reset(nobody, '00000000')), { 401: 10, 429: 1 });
    });

    test('ten wrong joining codes stop an account, even with the right one', async () => {
        const [club, guesser] = [await openClub(server), await openAccount(server.url)];
        const join = (code) => guesser.try.post('/clubs/join', { code, birthDate: '1990-05-17' });
        assert.deepEqual(await countStatuses(12, (index) => join(`WRONG${index}`)), { 404: 10, 429: 2 });
        assertRefused(await join(club.joinCode), 429, 'slow_down');
        assert.equal((await (await club.addApplicant()).membership()).status, 'pending');
    });

    test('an address that tries link after link is slowed', SLOW, async () => {
        const [{ joinCode }, open] = [await openClub(server), from('192.0.2.2')];
        assert.deepEqual(await countStatuses(301, (index) => open(`/${joiningPath(`WRONG${index}`)}`)), {
            404: 300,
            429: 1,
        });
        assert.equal((await open(`/invitations/${joinCode}`)).status, 429);
    });

    test('200 people on one Wi-Fi all register, sign in and ask to join, slips and all', SLOW, async () => {
        const { joinCode } = await openClub(server);
        const arrive = async (index) => {
            const account = await openAccount(server.url);
            if (index % 10 === 0) await logIn(wrongly(account));
            const phone = apiClient(server.url, (await logIn(account)).body);
            return phone.try.post('/clubs/join', { code: joinCode, birthDate: '1990-05-17' });
        };
        assert.deepEqual(await countStatuses(200, arrive), { 201: 200 });
    });
});
