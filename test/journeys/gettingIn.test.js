import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { followLink, passBiometrics } from '../../dev/preview/entryMoves.js';
import { CLI } from '../../dev/spawnServer.js';
import { startJourneys } from '../support/journey.js';
import { signIn } from '../support/moves.js';
import { planOuting } from '../support/outing.js';
import { sessionPath } from '../../rules/links.js';

const { server, phoneOf } = await startJourneys();

const createAccount = async (phone, name) => {
    await phone.tap('Create account');
    await phone.type('Full name', name);
    await phone.type('E-mail', `${randomUUID()}@example.com`);
    await phone.type('Password', randomUUID());
    await phone.tap('Create account');
};

const askToJoin = async (phone) => {
    await phone.pick('Date of birth', '1984-03-09');
    await phone.tap('Ask to join');
};

test('a club goes from an empty server to a first sign-up, with one command and the screens', async (context) => {
    const command = [CLI, 'club', 'create', '--name', 'Millbeck RC', '--json'];
    const { stdout } = await promisify(execFile)(process.execPath, command, { env: server.environment });
    const [owner, rower] = await Promise.all([phoneOf(context), phoneOf(context)]);

    await createAccount(owner, 'Ruth Hale');
    await owner.see('Your club needs to invite you');
    await owner.type('Joining code or link', JSON.parse(stdout).ownerCode.toLowerCase().replace(/.{4}/g, '$& '));
    await askToJoin(owner);
    await owner.tap('Create a session');
    await owner.type('Title', 'First outing');
    await owner.tap('Create session');
    await owner.openTab('Club');
    await owner.tap('Enlarge the QR code');
    const joiningLink = await owner.page.getByText(/^http.*\/join\//).textContent();
    await owner.tap('Close');

    const browserTab = await rower.page.context().newPage();
    await browserTab.goto(joiningLink);
    await browserTab.getByRole('heading', { name: 'Join Millbeck RC' }).waitFor();
    const appLink = await browserTab.getByRole('link', { name: 'Open Stakeboat' }).getAttribute('href');
    await followLink(rower, appLink.split('://')[1]);
    await rower.see("You're invited to Millbeck RC");
    await rower.seeNo('Sign in with Apple');
    await createAccount(rower, 'Nina Foster');
    await rower.see('Join a club');
    await askToJoin(rower);
    await rower.see('Waiting for approval');

    await owner.tap(/^Club admin/);
    await owner.tap('Approve Nina Foster');
    await rower.see(/^First outing/);
    await rower.tap('Sign up');
    await rower.see('Signed up');
});

test("a session's link waits for sign-in and the app lock, then opens in its own club", async (context) => {
    const first = await planOuting(server, { title: 'Steady state' }, { name: 'Ashcombe RC' });
    const second = await planOuting(server, { title: 'Seat racing' }, { name: 'Wearside BC' });
    const { id } = await first.rower.post('/clubs/join', { code: second.club.joinCode, birthDate: '1990-05-17' });
    await second.owner.patch(`members/${id}`, { status: 'active' });
    const phone = await phoneOf(context);
    const openLink = ({ club, session }) => followLink(phone, sessionPath(club.id, session.id));

    await openLink(first);
    await phone.see('Sign in to see that session');
    await signIn(phone, first.rower);
    await phone.see('Steady state');
    await phone.tap('Back');
    await phone.tap('Settings');
    await passBiometrics(phone, () => phone.tap('App lock', 'switch'));
    await phone.page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

    await openLink(second);
    await phone.see(/did not confirm/);
    assert.doesNotMatch(await phone.page.textContent('body'), /Ashcombe|Wearside|Seat racing/);
    await passBiometrics(phone, () => phone.tap('Unlock'));
    await phone.see('Seat racing');
    await phone.tap('Back');
    await phone.see('Wearside BC');
});
