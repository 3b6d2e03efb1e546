import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inHours, openClub } from '../../../dev/openClub.js';
import { assertBooksBalance, assertRefused, balanceOf, eventually, noticesOf } from '../../../test/support/checks.js';
import { planOuting } from '../../../test/support/outing.js';
import { startTestServer } from '../../../test/support/server.js';
import { connectSocket } from '../../../test/support/sockets.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });

const outing = (fields, settings) => planOuting(server, fields, settings);

test('signing up takes the fee from the balance, and withdrawing gives it back', async () => {
    const { rower, session, chargeStates } = await outing();
    const { status, body } = await rower.answer(session, 'signed_up');
    assert.deepEqual([status, body.signedUpCount, body.balancePence], [200, 1, 200]);
    assert.deepEqual(body.myAnswer, { state: 'signed_up', version: 1, late: false, reason: null });
    assert.equal(await balanceOf(rower), 200);

    const left = (await rower.answer(session, 'withdrawn')).body;
    assert.deepEqual([left.myAnswer.version, left.signedUpCount, left.balancePence], [2, 0, 500]);
    assert.deepEqual(await chargeStates(), ['refunded']);
    assert.deepEqual(
        (await rower.get('ledger')).items.map((entry) => entry.amountPence),
        [300, -300, 500],
    );
});

test('without per-outing billing the fee is owed, and leaving voids it', async () => {
    const { rower, session, chargeStates } = await outing({ type: 'event' }, { perOutingBilling: false });
    await rower.answer(session, 'signed_up');
    const { balancePence, owedPence } = await rower.membership();
    assert.deepEqual([balancePence, owedPence, (await rower.get('charges')).items[0].kind], [500, 300, 'event']);
    await rower.answer(session, 'unavailable');
    assert.deepEqual([await chargeStates(), await balanceOf(rower)], [['void'], 500]);
});

test('a refund is what was paid, whatever has since happened to the fee or the billing', async () => {
    const { owner, rower, session, edit } = await outing();
    await rower.answer(session, 'signed_up');
    await edit({ feePence: 900 });
    await owner.patch('', { perOutingBilling: false });
    await rower.answer(session, 'withdrawn');
    assert.equal(await balanceOf(rower), 500);
});

test('a low balance is refused with the shortfall, until the treasurer confirms a top-up', async () => {
    const { owner, rower, session } = await outing({ feePence: 600 });
    const topUp = await rower.post('topups', { amountPence: 100 });
    const refused = await rower.answer(session, 'signed_up');
    assertRefused(refused, 409, 'balance_too_low');
    assert.deepEqual(
        [refused.body.shortfallPence, refused.body.balancePence, refused.body.myAnswer.version],
        [100, 500, 0],
    );

    assertRefused(await rower.try.post(`charges/${topUp.id}/pay`, { method: 'bank' }), 403, 'not_allowed');
    await owner.post(`charges/${topUp.id}/pay`, { method: 'bank' });
    assert.equal((await rower.answer(session, 'signed_up')).body.balancePence, 0);
});

test('a full session refuses sign-ups, and a freed place is open at once', async () => {
    const { owner, rower, session } = await outing({ capacity: 1, feePence: 0 });
    await owner.answer(session, 'signed_up');
    assertRefused(await rower.answer(session, 'signed_up'), 409, 'session_full');
    await owner.answer(session, 'unavailable');
    assert.equal((await rower.answer(session, 'signed_up')).status, 200);
});

test('lowering the capacity removes nobody', async () => {
    const { owner, rower, session, edit } = await outing({ feePence: 0 });
    await Promise.all([owner, rower].map((member) => member.answer(session, 'signed_up')));
    assert.equal((await edit({ capacity: 1 })).signedUpCount, 2);
});

test('a raised fee, a moved start and a start gone by each refuse a sign-up', async () => {
    const { rower, session, edit } = await outing();
    assertRefused(await rower.answer(session, 'signed_up', { seenFeePence: 200 }), 409, 'session_changed');
    assertRefused(await rower.answer(session, 'signed_up', { seenStart: inHours(3) }), 409, 'session_changed');
    await edit({ start: inHours(-1) });
    assertRefused(await rower.answer(session, 'signed_up'), 409, 'session_started');
    assert.equal(await balanceOf(rower), 500);
});

test('leaving after the start keeps the fee, and treasurers hear when it was tapped in time', async () => {
    const { club, rower, session, edit } = await outing();
    const treasurer = await club.addMember({ roles: ['treasurer'] });
    await rower.answer(session, 'signed_up');
    await edit({ start: inHours(-3), end: inHours(-1) });
    assertRefused(await rower.answer(session, 'withdrawn'), 409, 'session_started');

    const { body } = await rower.answer(session, 'withdrawn', { tappedAt: inHours(-4) });
    assert.deepEqual([body.myAnswer.late, body.balancePence, await balanceOf(rower)], [true, 200, 200]);
    const [notice] = await noticesOf(treasurer, 'late_withdrawal');
    assert.equal(notice.body.match(/\d\d:\d\d/g).length, 2);
});

test('a late leaver who signs up again, once the session has moved, pays nothing more', async () => {
    const { rower, session, edit, chargeStates } = await outing();
    await rower.answer(session, 'signed_up');
    await edit({ start: inHours(-1) });
    await rower.answer(session, 'withdrawn');
    await edit({ start: inHours(1), feePence: 900 });
    const { body } = await rower.answer(session, 'signed_up', { seenFeePence: 300 });
    assert.deepEqual([body.myAnswer.late, body.balancePence, await chargeStates()], [false, 200, ['paid']]);
});

test('cancelling refunds everyone, late leavers too, keeps the answers and tells nobody twice', async () => {
    const { club, rower, session, edit, cancel } = await outing();
    const leaver = await club.addMember({ balancePence: 300 });
    await Promise.all([rower, leaver].map((member) => member.answer(session, 'signed_up')));
    await edit({ start: inHours(-1) });
    await leaver.answer(session, 'withdrawn');

    await cancel();
    const { status, cancelReason, signedUpCount } = await cancel();
    assert.deepEqual([status, cancelReason, signedUpCount], ['cancelled', 'Gales', 1]);
    assert.deepEqual([await balanceOf(rower), await balanceOf(leaver)], [500, 300]);
    assert.deepEqual(
        (await noticesOf(rower, 'session_cancelled')).map((notice) => notice.sessionId),
        [session.id],
    );
    assertRefused(await rower.answer(session, 'withdrawn'), 409, 'session_cancelled');
});

test('leaving empties the seat and tells the coach which, and signing up again does not restore it', async () => {
    const { owner, rower, session, seatRower } = await outing();
    await rower.answer(session, 'signed_up');
    await seatRower();
    assert.equal((await rower.get(`sessions/${session.id}`)).mySeat.seat, 2);

    await rower.answer(session, 'unavailable');
    await rower.answer(session, 'signed_up');
    assert.deepEqual((await rower.get(`sessions/${session.id}`)).crews[0].seats, []);
    assert.deepEqual(
        (await noticesOf(owner, 'seat_vacated')).map((notice) => notice.title),
        ['Stroke in Tern is empty'],
    );
});

test('a reason is seen only by its member and those who manage sessions', async () => {
    const { club, owner, rower, session } = await outing();
    const other = await club.addMember();
    await rower.answer(session, 'unavailable', { reason: 'Bad back' });
    const sees = async (member) => JSON.stringify(await member.get(`sessions/${session.id}`)).includes('Bad back');
    assert.deepEqual([await sees(rower), await sees(owner), await sees(other)], [true, true, false]);
    assert.equal((await owner.get(`sessions/${session.id}/unanswered`)).items.length, 2);
    assertRefused(await rower.answer(session, 'unavailable', { reason: 'x'.repeat(281) }), 400, 'invalid');
});

test("the coach has one notice of a session's absences, updated in place", async () => {
    const { club, owner, rower, session } = await outing();
    await rower.answer(session, 'unavailable');
    const [first] = await noticesOf(owner, 'session_absences');
    await (await club.addMember()).answer(session, 'unavailable');
    const notices = await noticesOf(owner, 'session_absences');
    assert.deepEqual(
        notices.map(({ id, title }) => [id, title]),
        [[first.id, "2 members can't make it"]],
    );
});

test('a key gets its first outcome again, success or refusal, and cannot be used for anything else', async () => {
    const { rower, session, edit } = await outing({ feePence: 600 });
    const [refusedKey, key] = [randomUUID(), randomUUID()];
    const refusal = await rower.answer(session, 'signed_up', { key: refusedKey });
    await edit({ feePence: 300 });
    assert.deepEqual(await rower.answer(session, 'signed_up', { key: refusedKey }), refusal);

    const success = await rower.answer(session, 'signed_up', { key });
    await rower.answer(session, 'withdrawn');
    assert.deepEqual(await rower.answer(session, 'signed_up', { key: key.toUpperCase() }), success);
    assert.equal(await balanceOf(rower), 500);
    assertRefused(await rower.answer(session, 'withdrawn', { key }), 422, 'key_reused');
    assertRefused(await rower.try.post('topups', { amountPence: 100 }, { key }), 422, 'key_reused');
});

test('a replaced answer that arrives late is refused, so it is never paid for', async () => {
    const { rower, session } = await outing();
    const key = randomUUID();
    await rower.answer(session, 'withdrawn', { seenVersion: 0, replaces: [key] });
    assertRefused(await rower.answer(session, 'signed_up', { seenVersion: 0, key }), 409, 'answer_changed');
    assert.equal(await balanceOf(rower), 500);
});

test('a replaced answer that had already arrived is overwritten', async () => {
    const { rower, session } = await outing();
    const key = randomUUID();
    await rower.answer(session, 'signed_up', { seenVersion: 0, key });
    assertRefused(await rower.answer(session, 'withdrawn', { seenVersion: 0 }), 409, 'answer_changed');
    assert.equal(
        (await rower.answer(session, 'withdrawn', { seenVersion: 0, replaces: [key] })).body.balancePence,
        500,
    );
});

test("an answer commits with all of its effects or none, and fails nobody else's", async () => {
    const { rower, session, seatRower } = await outing();
    const bystander = await outing();
    await rower.answer(session, 'signed_up');
    await seatRower();

    const key = randomUUID();
    await server.db.query("ALTER TABLE notices ADD CONSTRAINT broken CHECK (kind <> 'seat_vacated') NOT VALID");
    const replies = await Promise.all([
        rower.answer(session, 'withdrawn', { key }),
        bystander.rower.answer(bystander.session, 'signed_up'),
    ]);
    await server.db.query('ALTER TABLE notices DROP CONSTRAINT broken');

    assert.deepEqual(
        replies.map((reply) => reply.status),
        [500, 200],
    );
    const { myAnswer, mySeat } = await rower.get(`sessions/${session.id}`);
    assert.deepEqual([myAnswer.state, mySeat.seat, await balanceOf(rower)], ['signed_up', 2, 200]);
    assert.equal((await rower.answer(session, 'withdrawn', { key })).body.balancePence, 500);
});

test("applicants and other clubs' members cannot answer", async () => {
    const { club, session } = await outing();
    for (const outsider of [await club.addApplicant(), (await openClub(server)).owner]) {
        assertRefused(await outsider.answer(session, 'unavailable'), 404, 'not_found');
    }
});

test('a removed member is withdrawn and refunded from sessions still to come', async () => {
    const { owner, rower, session } = await outing();
    await rower.answer(session, 'signed_up');
    const removed = await owner.patch(`members/${rower.id}`, { status: 'removed' });
    assert.deepEqual([removed.balancePence, (await owner.get(`sessions/${session.id}`)).signedUpCount], [500, 0]);
    assertRefused(await rower.answer(session, 'signed_up'), 404, 'not_found');
});

test("the club's phones hear that a session changed, and no one else's do", async (context) => {
    const { club, owner, rower, session } = await outing();
    const outsider = await connectSocket(context, server.url, await club.addApplicant());
    const phone = await connectSocket(context, server.url, owner);
    await rower.answer(session, 'signed_up');
    await eventually(() => assert.deepEqual(phone.heard('session:changed').at(-1), { sessionId: session.id }));
    assert.deepEqual(outsider.heard('session:changed'), []);
    await assert.rejects(connectSocket(context, server.url, { token: 'unknown' }), /Sign in/);
});

test('the database itself refuses a balance below 0 and any change to the ledger', async () => {
    await outing();
    await assert.rejects(server.db.query('UPDATE members SET balance_pence = -1'), /check constraint/);
    await assert.rejects(server.db.query('DELETE FROM ledger'), /never edited/);
    await assertBooksBalance(server.db);
});
