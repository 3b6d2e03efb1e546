import { inHours } from '../../openClub.js';
import { carry, drag } from '../../preview/drag.js';
import { openSession } from '../../preview/demoMoves.js';

const planning = (then) => ({
    as: 'tom',
    go: async (phone) => {
        await phone.openTab('Calendar');
        await phone.tap('New session');
        await then(phone);
    },
});

const onWeeklyOuting = (daysAhead, then) => ({
    as: 'tom',
    go: async (phone, demo) => {
        const { items } = await demo.people.tom.get(`sessions?from=${inHours(24 * daysAhead)}`);
        const session = items.find(({ title }) => title === 'Saturday outing');
        await openSession(phone, demo, session);
        await then(phone);
    },
});

const building = (which, then) => ({
    as: 'priya',
    go: async (phone, demo) => {
        await openSession(phone, demo, demo.sessions[which]);
        await phone.tap('Build crews');
        await then(phone);
    },
});

export default {
    'new-session': planning(async (phone) => {
        await phone.type('Title', 'Midweek ergs');
        await phone.choose('Erg');
        await phone.type('Capacity', '10');
        await phone.type('Place', 'Erg room');
        await phone.tap('Repeat weekly', 'switch');
    }),
    mistakes: planning(async (phone) => {
        await phone.type('Fee', 'three');
        await phone.tap('Create session');
    }),
    squad: planning((phone) => phone.tap(/^Squad:/)),
    coach: planning((phone) => phone.tap(/^Coach:/).then(() => phone.see('Amara Obi'))),
    session: onWeeklyOuting(3, (phone) => phone.see('Edit')),
    'edit-later': onWeeklyOuting(3, async (phone) => {
        await phone.tap('Edit');
        await phone.pick('Start', '08:30');
        await phone.type('Capacity', '3');
        await phone.tap('Save changes');
        await phone.choose('This and later');
    }),
    'cancel-later': onWeeklyOuting(3, (phone) =>
        phone.tap('Cancel this outing').then(() => phone.choose('This and later')),
    ),
    delete: onWeeklyOuting(12, (phone) => phone.tap('Delete this outing')),
    'no-crews': building('steady', (phone) => phone.see('Choose a boat')),
    boats: building('steady', (phone) => phone.tap('Choose a boat')),
    dragging: building('eight', async (phone) => {
        await phone.tap('Clear');
        await drag(phone, 'Priya Nair', 'Stroke: empty');
        await phone.tapEach('Bow: empty', 'Isla Grant', 'Owen Price', 'Lucy Chen', /^Seat 4/);
        await carry(phone, 'Cara Walsh', 'Seat 6: empty');
    }),
    crew: building('eight', (phone) => phone.see('Every seat is filled.')),
    'two-crews': building('full', async (phone) => {
        await phone.tap('Add another boat');
        await phone.choose('Grebe');
        await phone.choose('1. Heron');
        await phone.tap(/^Stroke/);
    }),
};
