import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inHours } from '../../../dev/openClub.js';
import startMailbox from '../../../dev/standIns/mail/start.js';
import { clubTime } from '../../../rules/clubTime.js';
import { assertBooksBalance, assertRefused, eventually, noticesOf } from '../../../test/support/checks.js';
import { planOuting } from '../../../test/support/outing.js';
import { startTestServer } from '../../../test/support/server.js';
import { connectSocket } from '../../../test/support/sockets.js';
import { LONG_AGO, raiseSubs, SUBS } from '../../../test/support/subs.js';
import { sql } from '../../database/sql.js';

const mailbox = await startMailbox();
const server = await startTestServer(mailbox.settings);
after(mailbox.stop);

// A zone where it is about midday, so that the club's date cannot change during a test.
const hoursBehind = new Date().getUTCHours() - 12;
const AT_MIDDAY = { timeZone: `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}` };

const titlesFor = async (member, kind) => (await noticesOf(member, kind)).map(({ title }) => title);
const namesIn = ({ items }) => items.map(({ name }) => name);

test('a charge is raised for one member, several or everyone, once each, and they are told', async () => {
    const { club, treasurer, rower, creditAndOwed } = await raiseSubs(server);
    await club.addApplicant();
    const several = await treasurer.try.post('charges', { ...SUBS, memberIds: [rower.id, treasurer.id, rower.id] });
    const everyone = await treasurer.post('charges', { ...SUBS, everyone: true });
    assert.deepEqual([several.status, several.body.items.length, everyone.items.length], [201, 2, 3]);
    assert.deepEqual(
        everyone.items.find(({ memberId }) => memberId === rower.id),
        (await rower.get('charges')).items[0],
    );
    assert.deepEqual(await creditAndOwed(), [500, 8400]);
    assert.deepEqual(await titlesFor(club.owner, 'charge_raised'), ['£28.00 to pay']);
});

test('a charge that names a stranger, nobody or a top-up raises nothing', async () => {
    const [{ treasurer, rower, creditAndOwed }, other] = await Promise.all([raiseSubs(server), raiseSubs(server)]);
    const raise = (fields) => treasurer.try.post('charges', { ...SUBS, ...fields });
    assertRefused(await raise({ memberIds: [rower.id, other.rower.id] }), 404, 'not_found');
    for (const fields of [
        {},
        { memberIds: [] },
        { memberIds: [rower.id], everyone: true },
        { everyone: true, kind: 'topup' },
    ]) {
        assertRefused(await raise(fields), 400, 'invalid');
    }
    assert.deepEqual(await creditAndOwed(), [500, 2800]);
});

test('a charge reads as overdue from the day after its due date', async () => {
    const { raise } = await raiseSubs(server, AT_MIDDAY);
    const time = clubTime(AT_MIDDAY.timeZone);
    assert.equal((await raise({ dueDate: time.day() })).status, 'due');
    assert.equal((await raise({ dueDate: time.day(inHours(-24)) })).status, 'overdue');
});

test("it is the club's own date that makes a charge overdue", async () => {
    const { club, rower, raise } = await raiseSubs(server, { timeZone: 'Etc/GMT+12' });
    assert.equal((await raise({ dueDate: clubTime('Etc/GMT+12').day(inHours(1)) })).status, 'due');
    await club.owner.patch('', { timeZone: 'Etc/GMT-14' });
    assert.equal((await rower.get('charges')).items[0].status, 'overdue');
});

test('a charge is paid from credit once, and the statement says what for', async () => {
    const { rower, raise, creditAndOwed } = await raiseSubs(server);
    const entry = await raise({ kind: 'event', description: 'Head entry', amountPence: 300 });
    const pay = () => rower.try.post(`charges/${entry.id}/pay`, { method: 'balance' });
    assert.equal((await pay()).body.status, 'paid');
    assertRefused(await pay(), 409, 'not_due');
    assert.deepEqual(await creditAndOwed(), [200, 2800]);

    const [{ note, amountPence, balanceAfterPence }] = (await rower.get('ledger')).items;
    assert.deepEqual([note, amountPence, balanceAfterPence], ['Head entry', -300, 200]);
    assert.deepEqual(
        (await rower.get('charges?only=settled')).items.map(({ id }) => id),
        [entry.id],
    );
});

test('several charges are paid together or not at all', async () => {
    const { treasurer, rower, subs, raise, creditAndOwed } = await raiseSubs(server);
    const chargeIds = [subs.id, (await raise({ amountPence: 300 })).id];
    const short = await rower.try.post('payments', { chargeIds, method: 'balance' });
    assertRefused(short, 409, 'balance_too_low');
    assert.equal(short.body.shortfallPence, 2600);
    const ofTwoMembers = [subs.id, (await raise({}, treasurer)).id];
    assertRefused(await treasurer.try.post('payments', { chargeIds: ofTwoMembers, method: 'bank' }), 400, 'invalid');
    assert.deepEqual(await creditAndOwed(), [500, 3100]);

    await treasurer.post('payments', { chargeIds, method: 'bank' });
    assert.deepEqual(await creditAndOwed(), [500, 0]);
});

test('a treasurer marks paid, undoes that, refunds and voids, and the member is told of each', async () => {
    const { treasurer, rower, subs, raise, markPaid, creditAndOwed } = await raiseSubs(server);
    const act = (action, { id } = subs) => treasurer.try.post(`charges/${id}/${action}`);
    assertRefused(await act('refund'), 409, 'not_paid');
    await markPaid(subs);
    assertRefused(await act('void'), 409, 'not_due');
    assert.equal((await act('undo')).body.status, 'due');
    assert.deepEqual(await creditAndOwed(), [500, 2800]);

    await markPaid(subs);
    assert.equal((await act('refund')).body.status, 'refunded');
    assertRefused(await act('refund'), 409, 'not_paid');
    assertRefused(await act('undo'), 409, 'not_paid');
    assert.equal((await act('void', await raise({ amountPence: 900 }))).body.status, 'void');
    assert.deepEqual(await creditAndOwed(), [3300, 0]);
    assert.deepEqual((await titlesFor(rower, 'payment_update')).slice(0, 4), [
        'You no longer owe £9.00',
        '£28.00 refunded to your credit',
        '£28.00 received by bank',
        '£28.00 has not been received',
    ]);
});

test('a top-up is not owed, credits only once confirmed, and is neither refunded nor paid from credit', async () => {
    const { treasurer, rower, markPaid, creditAndOwed } = await raiseSubs(server);
    const topUp = await rower.post('topups', { amountPence: 400 });
    assert.deepEqual(await creditAndOwed(), [500, 2800]);
    assert.deepEqual(await titlesFor(treasurer, 'topup_waiting'), ['Jamie Reid has sent a £4.00 top-up']);
    assert.deepEqual(namesIn(await treasurer.get('topups')), ['Jamie Reid']);
    assertRefused(await rower.try.post(`charges/${topUp.id}/pay`, { method: 'balance' }), 400, 'invalid');

    await markPaid(topUp);
    assertRefused(await treasurer.try.post(`charges/${topUp.id}/refund`), 409, 'not_paid');
    assertRefused(await rower.try.post(`topups/${topUp.id}/cancel`), 409, 'not_due');
    assert.deepEqual([await creditAndOwed(), namesIn(await treasurer.get('topups'))], [[900, 2800], []]);
});

test('a top-up is declined by the treasurer or cancelled by its member, who can cancel nothing else', async () => {
    const { treasurer, rower, subs, creditAndOwed } = await raiseSubs(server);
    const topUp = () => rower.post('topups', { amountPence: 1000 });
    assert.equal((await treasurer.post(`charges/${(await topUp()).id}/void`)).status, 'void');
    assert.equal((await rower.post(`topups/${(await topUp()).id}/cancel`)).status, 'void');
    assertRefused(await rower.try.post(`topups/${subs.id}/cancel`), 404, 'not_found');
    assert.deepEqual(await creditAndOwed(), [500, 2800]);
});

test('undoing a confirmed top-up takes its credit back, unless that has been spent', async () => {
    const { treasurer, rower, subs, markPaid, creditAndOwed } = await raiseSubs(server);
    const topUp = await markPaid(await rower.post('topups', { amountPence: 3000 }));
    await treasurer.post(`charges/${topUp.id}/undo`);
    assert.deepEqual(await creditAndOwed(), [500, 2800]);

    await markPaid(topUp);
    await rower.post(`charges/${subs.id}/pay`, { method: 'balance' });
    assertRefused(await treasurer.try.post(`charges/${topUp.id}/undo`), 409, 'balance_too_low');
    assert.deepEqual(await creditAndOwed(), [700, 0]);
});

test('money in and out goes on the statement with its note, and the member is told of money out', async () => {
    const { treasurer, rower } = await raiseSubs(server);
    await treasurer.post('ledger', { memberId: rower.id, amountPence: -200, note: 'Wrong amount' });
    assert.deepEqual(
        (await rower.get('ledger')).items.map(({ note }) => note),
        ['Wrong amount', 'Opening balance'],
    );
    assert.deepEqual(await titlesFor(rower, 'payment_update'), ['£2.00 taken from your credit']);
});

test("a past member's credit can be paid back under their own name, but never below 0", async () => {
    const { treasurer, rower } = await raiseSubs(server);
    await rower.delete('/me');
    const payBack = (amountPence) =>
        treasurer.try.post('ledger', { memberId: rower.id, amountPence, note: 'Paid back' });
    assertRefused(await payBack(-501), 409, 'balance_too_low');
    assert.equal((await payBack(-500)).body.balanceAfterPence, 0);
    const { name, status, owedPence } = await treasurer.get(`balances/${rower.id}`);
    assert.deepEqual([name, status, owedPence], ['Jamie Reid', 'removed', 2800]);
});

test('the treasury totals the club and lists overdue members first, a page at a time', async () => {
    const { club, treasurer, rower, raise } = await raiseSubs(server);
    await raise({ amountPence: 100, dueDate: LONG_AGO }, club.owner);
    await rower.post('topups', { amountPence: 1000 });
    await club.addApplicant();
    assert.deepEqual(await treasurer.get('treasury'), {
        owedPence: 2900,
        overduePence: 100,
        creditPence: 500,
        debtorCount: 2,
        toRemindCount: 1,
        waitingTopUpCount: 1,
        lateWithdrawalCount: 0,
    });
    const first = await treasurer.get('balances?limit=1');
    const rest = await treasurer.get(`balances?cursor=${first.next}`);
    assert.deepEqual([namesIn(first), namesIn(rest)], [['Margaret Ellis'], ['Jamie Reid', 'David Lowe']]);
});

test('a member is found by name, or by their reference as a bank prints it', async () => {
    const { treasurer, rower } = await raiseSubs(server);
    const { paymentReference } = await rower.membership();
    const find = async (search) => namesIn(await treasurer.get(`balances?${new URLSearchParams({ search })}`));
    for (const search of [' jamie R', paymentReference, paymentReference.replace('-', ' ').toLowerCase()]) {
        assert.deepEqual(await find(search), ['Jamie Reid'], search);
    }
    assert.deepEqual(await find('%'), []);
});

test('a reminder is one notice and one e-mail with the total, at most once a day', async () => {
    const { club, treasurer, rower, raise } = await raiseSubs(server, AT_MIDDAY);
    await Promise.all([1400, 300].map((amountPence) => raise({ amountPence, dueDate: LONG_AGO })));
    await raise({}, club.owner);
    const replies = await Promise.all([treasurer, club.owner].map((sender) => sender.post('reminders')));
    assert.deepEqual(replies.map(({ reminded }) => reminded).sort(), [0, 1]);
    assert.deepEqual(await titlesFor(rower, 'payment_reminder'), ['£17.00 is overdue']);

    const mailed = () => mailbox.messages.filter(({ to }) => to === rower.email);
    await eventually(() => assert.equal(mailed().length, 1));
    assert.match(mailed()[0].text, /£45\.00 in all.*00-41-27.*20417735.*REID-/s);

    await server.db.rows(sql`UPDATE payment_reminders SET sent_on = sent_on - 1 WHERE member_id = ${rower.id}`);
    assert.deepEqual(await treasurer.post('reminders'), { reminded: 1 });
});

test('a late withdrawal is listed with both times until its fee is refunded or kept', async () => {
    const { club, owner, rower, session, edit, cancel } = await planOuting(server);
    const other = await club.addMember({ name: 'Cara Walsh', balancePence: 300 });
    for (const member of [rower, other]) await member.answer(session, 'signed_up');
    const { start } = await edit({ start: inHours(-1) });
    const tappedAt = inHours(-2);
    await rower.answer(session, 'withdrawn', { tappedAt });
    await other.answer(session, 'withdrawn');

    const [tooLate, inTime] = (await owner.get('late-withdrawals')).items;
    assert.deepEqual([inTime.name, inTime.tappedAt, inTime.start], ['Jamie Reid', tappedAt, start]);
    assert.ok(inTime.arrivedAt > start);
    await owner.post(`charges/${inTime.id}/refund`);
    await owner.post(`charges/${tooLate.id}/keep`);
    assert.deepEqual(
        [namesIn(await owner.get('late-withdrawals')), (await owner.get('treasury')).creditPence],
        [[], 500],
    );

    await cancel();
    assert.equal(
        (await owner.get('treasury')).creditPence,
        800,
        'Cancelling gives back the kept fee, and no fee twice',
    );
    assert.equal((await rower.get('ledger')).items[0].sessionStart, start);
});

test("when a session's fee changes, the member's phone is told to read the session and their money", async (context) => {
    const { owner, rower, session } = await planOuting(server);
    const socket = await connectSocket(context, server.url, rower);
    await rower.answer(session, 'signed_up');
    await eventually(() => assert.equal(socket.heard('session:changed').length > 0, true));
    const heardBefore = socket.heard('session:changed').length;

    await owner.post(`charges/${(await rower.get('charges')).items[0].id}/refund`);
    await eventually(() => assert.deepEqual(socket.heard('session:changed')[heardBefore], { sessionId: session.id }));
    await eventually(() => assert.deepEqual(socket.heard('topics:changed').at(-1), { topics: ['me', 'payments'] }));
});

test('a member sees and moves only their own money, and another club finds none of it', async () => {
    const [{ treasurer, rower, subs }, other] = await Promise.all([raiseSubs(server), raiseSubs(server)]);
    const aboutMember = (id) => [`charges?memberId=${id}`, `ledger?memberId=${id}`, `balances/${id}`];
    const onSubs = ['pay', 'void', 'refund', 'undo', 'keep'].map((action) => `charges/${subs.id}/${action}`);

    for (const path of [...aboutMember(treasurer.id), 'treasury', 'balances', 'topups', 'late-withdrawals']) {
        assertRefused(await rower.try.get(path), 403, 'not_allowed');
    }
    for (const path of [...onSubs, 'charges', 'ledger', 'reminders']) {
        assertRefused(await rower.try.post(path, { method: 'bank' }), 403, 'not_allowed');
    }
    assertRefused(await treasurer.try.post(onSubs[0], { method: 'balance' }), 403, 'not_allowed');

    for (const path of aboutMember(rower.id)) assertRefused(await other.treasurer.try.get(path), 404, 'not_found');
    for (const path of onSubs) {
        assertRefused(await other.treasurer.try.post(path, { method: 'bank' }), 404, 'not_found');
    }
});

test('with no gateway set, the server says that it takes no cards', async () => {
    const { rower, subs } = await raiseSubs(server);
    assert.deepEqual(await rower.get('payment-options'), { takesCards: false });
    assertRefused(await rower.try.post(`charges/${subs.id}/checkout`), 503, 'not_set_up');
    assertRefused(await rower.try.post('/card/confirmations', {}), 503, 'not_set_up');
});

test('after all of that, the books balance', () => assertBooksBalance(server.db));
