import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { openClub } from '../../../dev/openClub.js';
import startMail from '../../../dev/standIns/mail/start.js';
import pushGateway, { pushes } from '../../../dev/standIns/push/serverGateway.js';
import startPush from '../../../dev/standIns/push/start.js';
import { assertRefused, eventually, noticesOf } from '../../../test/support/checks.js';
import { retryNow } from '../../../test/support/jobs.js';
import { planOuting } from '../../../test/support/outing.js';
import { startTestServer } from '../../../test/support/server.js';
import { connectSocket } from '../../../test/support/sockets.js';
import { sql } from '../../database/sql.js';
import { notify } from './queries.js';

const mail = await startMail();
const server = await startTestServer({ ...mail.settings, ...startPush().settings });
after(mail.stop);

const pushed = [];
pushes.on('push', (push) => pushed.push(push));

const jobsLeft = () =>
    server.db.rows(sql`SELECT name, state FROM pgboss.job WHERE name IN ('notices', 'mail', 'push')`);
const allDelivered = () => eventually(async () => assert.deepEqual(await jobsLeft(), []));
const hasFailed = (name) => eventually(async () => assert.deepEqual(await jobsLeft(), [{ name, state: 'retry' }]));

const mailTo = async ({ email }) => allDelivered().then(() => mail.messages.filter(({ to }) => to === email));

/** Enrols a phone, and gives the function that lists all that has been pushed to it. */
const enrol = async (person, pushToken = randomUUID()) => {
    await allDelivered();
    await person.put('/me/push-token', { pushToken, platform: 'ios' });
    return () => allDelivered().then(() => pushed.filter((push) => push.pushToken === pushToken));
};

const postNews = async (author, title = 'Landing stage') => {
    const post = await author.post('news', { title, body: 'It is open\nagain.' });
    await allDelivered();
    return post;
};

const signedUp = async (fields) => {
    const outing = await planOuting(server, fields);
    await outing.rower.answer(outing.session, 'signed_up');
    return outing;
};

const titlesOf = (records) => records.map((record) => record.title);

test('a cancellation reaches the inbox, the socket, the phone and the mailbox', async (context) => {
    const { club, owner, rower, session, cancel } = await signedUp();
    const [phone, socket] = await Promise.all([enrol(rower), connectSocket(context, server.url, rower)]);
    await cancel();

    const inbox = await noticesOf(rower, 'session_cancelled');
    await eventually(() => assert.deepEqual(socket.heard('notice:new'), inbox));
    assert.deepEqual(
        (await phone()).map(({ title, data }) => ({ title, data })),
        [
            {
                title: 'Cancelled: Morning outing',
                data: { kind: 'session_cancelled', topic: 'sessions', clubId: club.id, sessionId: session.id },
            },
        ],
    );
    const [{ subject, text }, ...repeats] = await mailTo(rower);
    assert.equal(subject, 'Cancelled: Morning outing (Test RC)');
    assert.ok(text.includes(inbox[0].body) && text.includes(`${server.url}/open/${club.id}/${session.id}`));
    assert.deepEqual([repeats, await mailTo(owner)], [[], []]);
});

test("a title stays text in a mail's subject", async () => {
    const { rower, cancel } = await signedUp({ title: 'Pairs\r\nBcc: other@example.com' });
    await cancel();
    assert.match((await mailTo(rower))[0].subject, /^Cancelled: Pairs\s+Bcc: other@example.com/);
    assert.deepEqual(await mailTo({ email: 'other@example.com' }), []);
});

test('a mail server that is down delays mail, loses none and holds up no request or push', async () => {
    const { rower, cancel } = await signedUp();
    const phone = await enrol(rower);
    mail.troubles.push((socket) => socket.end('421 Try later\r\n'));
    assert.equal((await cancel()).status, 'cancelled');
    await hasFailed('mail');

    await retryNow(server, 'mail');
    assert.deepEqual([(await mailTo(rower)).length, (await phone()).length], [1, 1]);
});

test('a push that fails is tried again, and a token that the gateway calls dead is dropped', async (context) => {
    const { owner, rower, cancel } = await signedUp();
    const phone = await enrol(rower, 'soon-dead');
    const { mock } = context.mock.method(pushGateway, 'send');
    mock.mockImplementationOnce(() => Promise.reject(new Error('The vendor is down.')));
    await cancel();
    await hasFailed('push');
    await retryNow(server, 'push');
    assert.equal((await phone()).length, 1);

    mock.mockImplementationOnce(async () => ({ deadTokens: ['soon-dead'] }));
    await postNews(owner);
    await postNews(owner);
    assert.equal(mock.callCount(), 3);
});

test('a notice whose transaction fails is neither kept nor delivered', async () => {
    const { owner } = await openClub(server);
    const failing = server.db.transaction(async (db) => {
        await notify(db, [{ memberId: owner.id, kind: 'payment_reminder', title: 'Subs', body: 'Overdue' }]);
        throw new Error('Too late');
    });
    await assert.rejects(failing, /Too late/);
    assert.deepEqual([await mailTo(owner), await noticesOf(owner, 'payment_reminder')], [[], []]);
});

test("a toggle silences its own topic's push and mail, never the inbox", async () => {
    const { owner, rower, cancel } = await signedUp();
    const phone = await enrol(rower);
    const mute = (topic, muted) => rower.put('/me/notice-settings', { topic, muted });
    await Promise.all([mute('sessions', true), mute('news', true)]);
    assert.deepEqual(await mute('news', false), { mutedTopics: ['sessions'] });
    await cancel();
    await postNews(owner);

    assert.deepEqual([titlesOf(await phone()), await mailTo(rower)], [['Landing stage'], []]);
    assert.equal((await noticesOf(rower, 'session_cancelled')).length, 1);
});

test("a phone's push token ends with its sign-in, and the account's other phones carry on", async () => {
    const { owner, addMember } = await openClub(server);
    const rower = await addMember();
    const second = apiClient(
        server.url,
        await rower.post('/auth/login', { email: rower.email, password: rower.password }),
    );
    const [phone, tablet] = await Promise.all([enrol(rower), enrol(second)]);
    await rower.post('/auth/logout');
    await postNews(owner);
    assert.deepEqual([titlesOf(await phone()), titlesOf(await tablet())], [[], ['Landing stage']]);
});

test("a phone that changes hands hears only its new holder's clubs", async () => {
    const [first, second] = await Promise.all([openClub(server), openClub(server)]);
    await enrol(await first.addMember(), 'handed-on');
    const applicant = await second.addApplicant();
    const phone = await enrol(applicant, 'handed-on');
    await Promise.all([postNews(first.owner), postNews(second.owner)]);
    await second.owner.patch(`members/${applicant.id}`, { status: 'active' });
    assert.deepEqual(titlesOf(await phone()), ['Welcome to Test RC']);
});

test('news tells every other member in one socket message, and each reads their own notice', async (context) => {
    const { owner, addMember } = await openClub(server);
    const [jamie, zoe] = await Promise.all([addMember(), addMember()]);
    const emitted = [];
    const overhear = (act) => act({ to: () => ({ emit: (event) => emitted.push(event) }) });
    server.db.signals.on('sockets', overhear);
    context.after(() => server.db.signals.off('sockets', overhear));
    const post = await postNews(owner);
    assert.deepEqual(emitted, ['notice:new', 'topics:changed']);

    const [{ newsId, body, seq }] = await noticesOf(jamie, 'news');
    assert.deepEqual([newsId, body, await noticesOf(owner, 'news')], [post.id, 'It is open again.', []]);
    await postNews(owner, 'Supper');
    assert.deepEqual(await jamie.post('notices/read', { upToSeq: seq }), { count: 1 });
    assert.deepEqual(await zoe.get('notices/unread'), { count: 2 });
    assert.deepEqual(titlesOf((await zoe.get('news')).items), ['Supper', 'Landing stage']);
});

test('editing a post corrects the inbox without telling anyone twice, and deleting it clears the inbox', async () => {
    const [{ owner, addMember }, elsewhere] = await Promise.all([openClub(server), openClub(server)]);
    const rower = await addMember();
    const phone = await enrol(rower);
    const path = `news/${(await postNews(owner, 'Super')).id}`;
    for (const method of ['get', 'patch', 'delete']) {
        assertRefused(await elsewhere.owner.try[method](path), 404, 'not_found');
    }

    const edited = await owner.patch(path, { title: 'Supper' });
    assert.deepEqual(
        [edited.body, edited.authorName, Boolean(edited.editedAt)],
        ['It is open\nagain.', owner.name, true],
    );
    assert.deepEqual([titlesOf(await noticesOf(rower, 'news')), titlesOf(await phone())], [['Supper'], ['Super']]);

    await owner.delete(path);
    assertRefused(await rower.try.get(path), 404, 'not_found');
    assert.deepEqual(await noticesOf(rower, 'news'), []);
});
