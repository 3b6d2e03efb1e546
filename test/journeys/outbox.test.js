import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours } from '../../dev/openClub.js';
import { balanceOf, eventually, noticesOf } from '../support/checks.js';
import { startJourneys } from '../support/journey.js';
import { keptOnDisk, signIn, withdraw } from '../support/moves.js';
import { planOuting } from '../support/outing.js';

const { server, phoneOf } = await startJourneys();

const offlineRower = async (context, { signedUp, ...fields } = {}) => {
    const outing = await planOuting(server, fields);
    if (signedUp) await outing.rower.answer(outing.session, 'signed_up');
    const phone = await phoneOf(context, outing.rower);
    await phone.see(/^Next session/);
    await phone.setSignal(false);
    return { ...outing, phone };
};

const waitingSignUp = async (context, fields) => {
    const scene = await offlineRower(context, fields);
    await scene.phone.tap('Sign up');
    await scene.phone.see('Pending');
    return scene;
};

test('a withdrawal with no signal survives a restart, and shows no refund until the club has it', async (context) => {
    const { phone, rower } = await offlineRower(context, { signedUp: true });
    await withdraw(phone);
    await phone.see(/must reach the club before the start to be refunded/);
    await phone.restart();
    await phone.see('Pending');
    await phone.see('Credit £2.00');
    await phone.see(/You're offline. Last refreshed/);
    assert.equal(await balanceOf(rower), 200);

    await phone.setSignal(true);
    await phone.see('Credit £5.00');
    await phone.seeNo('Pending');
});

test('the session fills while a sign-up waits, and the refusal stays until it is dismissed', async (context) => {
    const { phone, club, session } = await waitingSignUp(context, { capacity: 1 });
    await (await club.addMember({ balancePence: 300 })).answer(session, 'signed_up');
    await phone.setSignal(true);
    await phone.see('Full: the last place has gone');
    await phone.restart();
    await phone.see('Credit £5.00');
    await phone.tap('Open the session');
    await phone.see('No places left');
    await phone.tap('Dismiss');
    await phone.seeNo('Full: the last place has gone');
});

test('the session is cancelled while a sign-up waits', async (context) => {
    const { phone, cancel, chargeStates } = await waitingSignUp(context);
    await cancel();
    await phone.setSignal(true);
    await phone.see('Cancelled before your sign-up arrived');
    assert.deepEqual(await chargeStates(), []);
});

test('the fee goes up while a sign-up waits, and is taken only once the member has seen it', async (context) => {
    const { phone, edit } = await waitingSignUp(context);
    await edit({ feePence: 450 });
    await phone.setSignal(true);
    await phone.see('The time or the fee has changed');
    await phone.see('£4.50 from credit');
    await phone.see('Credit £5.00');
    await phone.tap('Sign up');
    await phone.see('Credit £0.50');
});

test('the reply is lost after the server committed, and the member then changes their mind', async (context) => {
    const { rower, chargeStates } = await planOuting(server);
    const phone = await phoneOf(context, rower);
    const loseTheReply = async (route) => {
        await phone.setSignal(false);
        await route.fetch();
        await route.abort();
    };
    await phone.page.route('**/attendance', loseTheReply, { times: 1 });
    await phone.tap('Sign up');
    await eventually(async () => assert.deepEqual(await chargeStates(), ['paid']));
    await phone.tap('Undo');
    await phone.seeNo('Pending');

    await phone.setSignal(true);
    await phone.see('Withdrawn');
    await phone.see('Credit £5.00');
    assert.deepEqual(await chargeStates(), ['refunded']);
});

test("a Wi-Fi sign-in page is not taken for the club's reply", async (context) => {
    const { phone, chargeStates } = await waitingSignUp(context);
    await phone.page.route(
        '**/attendance',
        (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>' }),
        { times: 1 },
    );
    await phone.setSignal(true);
    await phone.see('Credit £2.00');
    assert.deepEqual(await chargeStates(), ['paid']);
});

test('a withdrawal tapped before the start arrives after it', async (context) => {
    const { phone, owner, edit } = await offlineRower(context, { signedUp: true });
    await withdraw(phone);
    await phone.see('Pending');
    await edit({ start: inHours(0) });
    await phone.setSignal(true);
    await phone.see('Withdrawn');
    await phone.see('Credit £2.00');
    await phone.tap(/^(On now|Next session)/);
    await phone.see(/after the start, so the £3.00 fee stays/);
    assert.equal((await noticesOf(owner, 'late_withdrawal')).length, 1);
});

test('a 401 leads to Sign-in, and what was waiting is sent afterwards', async (context) => {
    const { phone, rower } = await waitingSignUp(context);
    await rower.post('/auth/logout');
    await phone.setSignal(true);
    await phone.see('You were signed out');
    await signIn(phone, rower);
    await phone.see('Credit £2.00');
});

test("a second person on the same phone neither sees nor sends the first one's answer", async (context) => {
    const { phone, club, owner, rower, session } = await waitingSignUp(context);
    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.tap('Sign out anyway');
    await phone.see('Sign in');
    await phone.setSignal(true);

    await signIn(phone, await club.addMember({ balancePence: 900 }));
    await phone.see('Credit £9.00');
    await phone.see('Sign up');
    await phone.tap('Settings');
    await phone.tap('Sign out');
    assert.deepEqual((await owner.get(`sessions/${session.id}`)).attendance, []);

    await signIn(phone, rower);
    await phone.see('Credit £2.00');
});

test('a line-up that was never opened is there with no signal, twelve days later', async (context) => {
    const { rower, session, seatRower } = await planOuting(server, { start: inHours(24 * 13) });
    await rower.answer(session, 'signed_up');
    await seatRower();
    const phone = await phoneOf(context, rower);
    await phone.see('Stroke in Tern');
    await keptOnDisk(phone, /"crews":/);
    await phone.setSignal(false);
    await phone.page.clock.setSystemTime(inHours(24 * 12));
    await phone.restart();
    await phone.tap('See line-up');
    await phone.see('Stroke: Jamie Reid');
});
