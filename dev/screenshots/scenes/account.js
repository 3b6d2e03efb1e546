import { joiningPath } from '../../../rules/links.js';
import { signIn } from '../../../test/support/moves.js';
import { openAccount, openClub } from '../../openClub.js';
import { followLink, passBiometrics } from '../../preview/entryMoves.js';

// These people have clubs of their own, which leaves the demo club as it was.
const millbeck = ({ server }) => openClub(server, { name: 'Millbeck RC' });

const inAccount = (row, heading) => ({
    as: 'jamie',
    go: async (phone) => {
        await phone.tap('Settings');
        await phone.tap(/@/);
        if (row) await phone.tap(row);
        await phone.see(heading);
    },
});

export default {
    'sign-in': { go: (phone) => phone.see('Sign in with Apple') },
    'sign-in-invited': {
        go: async (phone, { club }) => {
            await followLink(phone, joiningPath((await club.owner.get('')).joinCode));
            await phone.see(/invited to Ashcombe/);
        },
    },
    create: { go: (phone) => phone.tap('Create account') },
    'lost-password': { go: (phone) => phone.tap('Forgot password?') },
    'reset-code': {
        go: async (phone) => {
            await phone.type('E-mail', 'nina.foster@example.com');
            await phone.tap('Forgot password?');
            await phone.tap('Send me a code');
            await phone.see('Check your e-mail');
        },
    },
    uninvited: {
        go: async (phone, { server }) => {
            await signIn(phone, await openAccount(server.url));
            await phone.see('Your club needs to invite you');
        },
    },
    waiting: {
        go: async (phone, demo) => {
            await signIn(phone, await (await millbeck(demo)).addApplicant());
            await phone.see('Waiting for approval');
        },
    },
    'club-picker': {
        go: async (phone, demo) => {
            const coach = await (await millbeck(demo)).addMember({ roles: ['coach'] });
            const { joinCode, owner } = await openClub(demo.server, { name: 'Wearside University Boat Club' });
            const { id } = await coach.post('/clubs/join', { code: joinCode, birthDate: '1990-05-17' });
            await owner.patch(`members/${id}`, { status: 'active' });
            await signIn(phone, coach);
            await phone.see('Choose a club');
        },
    },
    'join-by-link': {
        as: 'jamie',
        go: async (phone, demo) => {
            await followLink(phone, joiningPath((await millbeck(demo)).joinCode));
            await phone.see(/invited to Millbeck/);
        },
    },
    locked: {
        as: 'jamie',
        go: async (phone) => {
            await phone.tap('Settings');
            await passBiometrics(phone, () => phone.tap('App lock', 'switch'));
            await phone.restart();
            await phone.see(/did not confirm/);
        },
    },
    settings: { as: 'jamie', go: (phone) => phone.tap('Settings') },
    'sign-out': {
        as: 'jamie',
        go: async (phone) => {
            await phone.tapEach(/^Messages/, /^Isla Grant /);
            await phone.type('Message', 'I can bring the trailer keys.');
            await phone.setSignal(false);
            await phone.tapEach('Back', 'Back', 'Sign up', 'Settings', 'Sign out');
            await phone.see('This message will be lost');
        },
    },
    details: inAccount(null, 'Signing in'),
    'change-password': inAccount('Change password', 'Save password'),
    'leave-club': inAccount(/^Leave/, 'Leave the club'),
    delete: inAccount('Delete account', 'Delete my account'),
};
