import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inHours, openClub } from '../../dev/openClub.js';
import { daysAgo, twoK } from '../support/ergLog.js';
import { startJourneys } from '../support/journey.js';

const { server, phoneOf } = await startJourneys();

const openErg = async (context, prepare) => {
    const { owner: rower } = await openClub(server);
    await prepare?.(rower);
    const phone = await phoneOf(context, rower);
    await phone.openTab('Erg');
    const savedResults = async () => (await rower.get('erg-results')).items;
    return { phone, savedResults };
};

const typeTest = async (phone, time) => {
    await phone.tap('New result');
    await phone.choose('Test');
    await phone.type('Distance', '2k');
    await phone.type('Time', time);
};

test("acceptance 4: 2000 m in 7:00.0 shows 1:45.0 and 302 watts, and moves the club's boat", async (context) => {
    const { phone } = await openErg(context);
    await phone.choose('Globe');
    await phone.tap('Choose a route');
    await phone.tap('Start the challenge');
    await phone.see('0% rowed');

    await typeTest(phone, '7000');
    await phone.see('= 7:00.0');
    await phone.see('Pace per 500 m 1:45.0');
    await phone.see('Power 302 W');
    await phone.tap('Save result');
    await phone.see('6% rowed');

    await phone.choose('Log');
    await phone.tap(/^2000 m test, .*7:00.0, 1:45.0 · 302 W/);
    await phone.tap('Delete');
    await phone.tap('Delete the result');
    await phone.see('No results yet');
});

test('acceptance 5: 7:05 after 7:10 earns a PB badge, and 7:05 again does not', async (context) => {
    const { phone, savedResults } = await openErg(context, (rower) => rower.post('erg-results', twoK(4300)));
    await typeTest(phone, '7:05');
    await phone.see('New PB. 5.0 s faster than 7:10.0');
    await phone.tap('Save result');
    await phone.see(/^2000 m test, PB, .*7:05.0/);

    await typeTest(phone, '7:05');
    await phone.tap('Save result');
    await phone.tap(/^2000 m test, (?!PB).*7:05.0/);
    assert.deepEqual(
        (await savedResults()).map((result) => result.isPB),
        [false, true, false],
    );

    await phone.tap('Edit');
    await phone.type('Time', '7.04.9');
    await phone.tap('Save result');
    await phone.seeNo('Edit result');
    await phone.tap('Back');
    await phone.see(/^2000 m test, PB, .*7:04.9/);
});

test('acceptance 12: a result logged with no signal is pending, and is sent once after reconnecting', async (context) => {
    const { phone, savedResults } = await openErg(context);
    await phone.see('No results yet');
    await phone.setSignal(false);
    await phone.tap('New result');
    await phone.choose('Intervals');
    await phone.type('Time, interval 1', '1:40');
    await phone.type('Rest, interval 1', '2:00');
    await phone.tap('Add an interval');
    await phone.tap('Save result');
    await phone.see(/^2 × 500 m, Pending.*3:20.0/);
    await phone.restart();
    await phone.openTab('Erg');
    await phone.see('Pending');
    assert.deepEqual(await savedResults(), []);

    const loseTheReply = (route) => route.fetch().then(() => route.abort());
    await phone.page.route('**/erg-results', loseTheReply, { times: 1 });
    const resent = phone.page.waitForResponse('**/erg-results');
    await phone.setSignal(true);
    await resent;
    await phone.seeNo('Pending');
    assert.deepEqual(
        (await savedResults()).map((result) => result.distanceM),
        [1000],
    );
});

test("a result refused for the phone's wrong date keeps what was typed, and can be sent again", async (context) => {
    const { phone, savedResults } = await openErg(context);
    await phone.page.clock.setSystemTime(inHours(24 * 5));
    await typeTest(phone, '7:00');
    await phone.type('Notes', 'Felt strong');
    await phone.tap('Save result');
    await phone.see('The date cannot be after tomorrow.');
    await phone.tap('Edit and send again');
    await phone.pick('Date', daysAgo(0));
    await phone.tap('Save result');
    await phone.control(/^2000 m test, .*7:00.0/).waitFor();
    await phone.seeNo('Edit and send again');
    assert.deepEqual(
        (await savedResults()).map((result) => result.notes),
        ['Felt strong'],
    );
});
