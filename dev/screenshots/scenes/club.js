import { openSession, scrollTo } from '../../preview/demoMoves.js';

/** From the Club tab, taps each control in turn, then waits for the last of `steps` to be on screen. */
const fromClubTab = (as, ...steps) => ({
    as,
    go: async (phone) => {
        await phone.openTab('Club');
        await phone.tapEach(...steps.slice(0, -1));
        await phone.see(steps.at(-1));
    },
});

const inAdmin = (...steps) => fromClubTab('margaret', /^Club admin/, ...steps);
const inSettings = (...steps) => inAdmin(/^Club settings/, ...steps);
const onProfile = (name, ...steps) => fromClubTab('margaret', /^Members/, name, ...steps);

const inNewClub = (go) => ({ as: 'ruth', go });

export default {
    tab: fromClubTab('jamie', 'Share link'),
    'tab-owner': fromClubTab('margaret', '2 waiting'),
    'qr-code': fromClubTab('jamie', 'Enlarge the QR code', 'Join Ashcombe RC'),
    members: fromClubTab('margaret', /^Members/, 'Amara Obi'),
    member: fromClubTab('jamie', /^Members/, /David Lowe/, 'Profile'),
    'member-own': fromClubTab('evie', /Your profile/, 'Date of birth'),
    'member-managed': onProfile(/David Lowe/, 'Date of birth'),
    'member-roles': onProfile(/David Lowe/, /^Roles/, 'Save roles'),
    'member-name': onProfile(/Evie Shaw/, /^Name/, 'Correct the name'),
    'member-birth-date': onProfile(/Evie Shaw/, /^Date of birth/, 'Correct the date'),
    'member-remove': onProfile(/Ben Carter/, 'Remove from the club', 'Remove Ben'),
    admin: inAdmin('Nina Foster'),
    applicant: inAdmin(/^Kit Dawson/, 'Asked to join'),
    decline: inAdmin('Decline Nina Foster', 'Decline Nina Foster?'),
    permissions: inAdmin(/^Roles and permissions/, 'Run sessions'),
    settings: inSettings('Boat booking'),
    'settings-name': inSettings(/^Name/, 'Rename the club'),
    'settings-time-zone': inSettings(/^Time zone/, 'Save'),
    'settings-link': inSettings(/^Replace the joining link/, 'Keep it'),
    'settings-bank': inSettings(/^Bank details/, 'Sort code'),
    'settings-location': inSettings(/^Location/, 'Save'),
    'new-home': inNewClub((phone) => phone.see('Finish setting up the club')),
    'new-admin': inNewClub((phone) => phone.tap(/^Finish setting up/).then(() => phone.see('Add your boats'))),
    news: fromClubTab('priya', /^Club news/, 'Write a post'),
    'news-post': fromClubTab('priya', /^Club news/, /^The landing stage.*decking/, 'Edit'),
    'news-editor': fromClubTab('priya', /^Club news/, /^The landing stage.*decking/, 'Edit', 'Save changes'),
    'news-delete': fromClubTab('priya', /^Club news/, /^The landing stage.*decking/, 'Delete', 'Keep it'),
    'news-on-home': { as: 'jamie', go: (phone) => scrollTo(phone, 'Club news') },
    inbox: fromClubTab('margaret', /^Inbox/, 'Nina Foster has asked to join'),
    notifications: fromClubTab('tom', /^Inbox/, 'Notification settings', 'Coaching'),
    'session-links': {
        as: 'zoe',
        go: async (phone, demo) => {
            await openSession(phone, demo, demo.sessions.steady);
            await phone.tap('Add to calendar');
        },
    },
};
