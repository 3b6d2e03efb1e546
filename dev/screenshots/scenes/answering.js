import { apiClient } from '../../apiClient.js';
import { addCrowd } from '../../crowd.js';
import { openSession, scrollTo } from '../../preview/demoMoves.js';

const onSession = (as, which, then) => ({
    as,
    go: async (phone, demo) => {
        await openSession(phone, demo, demo.sessions[which]);
        await then(phone);
    },
});

const tapping =
    (...names) =>
    (phone) =>
        phone.tapEach(...names);

// These scenes come last, since they fill the club.
const crowded = (then) => ({
    as: 'tom',
    go: async (phone, demo) => {
        const { server, club, sessions } = demo;
        demo.crowd ??= await addCrowd(server.db, club.id, 200, 2000);
        const signUp = (member) =>
            apiClient(server.url, member).post(`/sessions/${sessions.supper.id}/attendance`, { state: 'signed_up' });
        await Promise.all(demo.crowd.map(signUp));
        await onSession('tom', 'supper', then).go(phone, demo);
    },
});

export default {
    home: { as: 'jamie', go: (phone) => phone.see('Sign up') },
    'home-seated': { as: 'isla', go: (phone) => phone.see('See line-up') },
    'home-cancelled': { as: 'owen', go: (phone) => phone.see(/^Cancelled/) },
    'home-pending': {
        as: 'jamie',
        go: async (phone) => {
            await phone.see('Sign up');
            await phone.setSignal(false);
            await phone.tap('Sign up');
        },
    },
    calendar: { as: 'isla', go: (phone) => phone.openTab('Calendar') },
    'calendar-week': { as: 'owen', go: (phone) => phone.openTab('Calendar').then(() => phone.choose('Week')) },
    session: onSession('zoe', 'eight', (phone) => phone.see("You're in seat 6")),
    withdraw: onSession('zoe', 'eight', tapping('Withdraw')),
    attendees: onSession('zoe', 'eight', tapping(/ others$/)),
    crew: onSession('zoe', 'eight', tapping(/^Kingfisher/)),
    full: onSession('jamie', 'full', (phone) => phone.see('Stroke')),
    unavailable: onSession('jamie', 'steady', (phone) => phone.tap("Can't make it").then(() => phone.choose('Away'))),
    short: onSession('meg', 'steady', (phone) => phone.tap('Sign up').then(() => phone.see('Top up'))),
    'top-up': onSession('meg', 'steady', tapping('Sign up', 'Top up')),
    cancelled: onSession('owen', 'cancelled', (phone) => phone.see('Credit after')),
    replies: onSession('tom', 'eight', (phone) => scrollTo(phone, 'Replies')),
    cancel: onSession('tom', 'eight', tapping('Cancel this outing')),
    crowded: crowded((phone) => phone.see('205 signed up')),
    'crowded-list': crowded(tapping(/ others$/)),
};
