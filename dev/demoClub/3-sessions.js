import { sql } from '../../backend/database/sql.js';
import { inHours } from '../openClub.js';

const EIGHT = ['isla', 'owen', 'lucy', 'cara', 'amara', 'zoe', 'ben', 'priya'];
const QUAD = ['meg', 'freya', 'david', 'sian'];

const WEEKLY = [
    {
        weekday: 2,
        clock: '19:00',
        hours: 1.5,
        title: 'Erg intervals',
        type: 'erg',
        place: 'Erg room',
        capacity: 10,
        feePence: 0,
        coming: EIGHT.slice(2, 7),
    },
    {
        weekday: 4,
        clock: '18:30',
        hours: 1,
        title: 'Circuits',
        type: 'land',
        place: 'Club gym',
        squad: null,
        feePence: 0,
        coming: QUAD,
    },
    { weekday: 6, clock: '08:00', title: 'Saturday outing', capacity: 14, coming: EIGHT.slice(1, 5) },
    {
        weekday: 7,
        clock: '13:00',
        title: 'Junior sculling',
        squad: 'Junior',
        capacity: 6,
        feePence: 200,
        coming: ['evie', 'leo'],
    },
];

export default async (demo) => {
    const { people, boats, time, server } = demo;
    const { tom } = people;

    const schedule = async (daysAhead, { clock, hours = 2, coming = [], weekday, ...fields }) => {
        const start = time.at(`${time.day(time.at().add(daysAhead, 'days'))} ${clock}`).toISOString();
        const end = inHours(hours, start);
        // A past session is made in the future, answered, then moved back.
        const times = daysAhead > 0 ? { start, end } : { start: inHours(1), end: inHours(2) };
        const usual = { type: 'water', place: 'Boathouse', squad: 'Senior', feePence: 300 };
        const [session] = (await tom.post('sessions', { ...usual, ...times, ...fields })).items;
        await Promise.all(coming.map((name) => people[name].answer(session, 'signed_up')));
        await server.db.rows(sql`UPDATE sessions SET start = ${start}, "end" = ${end} WHERE id = ${session.id}`);
        return session;
    };
    const seat = (session, boat, names, cox) =>
        tom.post('crews', {
            sessionId: session.id,
            boatId: boat.id,
            seats: names.map((name, index) => ({ seat: index + 1, memberId: people[name].id })),
            coxId: cox?.id,
        });

    for (let daysAhead = -14; daysAhead <= 35; daysAhead++) {
        const regular = WEEKLY.find(({ weekday }) => weekday === time.at().add(daysAhead, 'days').isoWeekday());
        const isScripted = daysAhead >= 0 && daysAhead <= 2;
        if (regular && !isScripted) await schedule(daysAhead, { ...regular, ...(daysAhead > 10 && { coming: [] }) });
    }

    const sessions = {
        cancelled: await schedule(2, {
            clock: '07:00',
            hours: 1.5,
            title: 'Early pairs',
            capacity: 4,
            coming: ['owen', 'ben'],
        }),
        eight: await schedule(1, {
            clock: '08:00',
            title: 'Senior eight outing',
            capacity: 12,
            coming: [...EIGHT, 'sam'],
        }),
        full: await schedule(1, {
            clock: '10:30',
            hours: 1.5,
            title: 'Sculling clinic',
            squad: null,
            capacity: 4,
            feePence: 0,
            coming: ['margaret', ...QUAD.slice(1)],
        }),
        steady: await schedule(2, { clock: '09:00', title: 'Long steady row', capacity: 9, coming: EIGHT.slice(2) }),
        supper: await schedule(9, {
            clock: '19:00',
            hours: 3,
            title: 'Club supper',
            type: 'event',
            place: 'Clubhouse',
            squad: null,
            feePence: 1200,
            coming: ['tom', ...EIGHT.slice(4)],
        }),
    };
    await seat(sessions.eight, boats.kingfisher, EIGHT, people.sam);
    await seat(sessions.full, boats.heron, ['margaret', ...QUAD.slice(1)]);
    await people.freya.answer(sessions.eight, 'unavailable', { reason: 'Sculling that morning instead' });
    await people.david.answer(sessions.eight, 'unavailable', { reason: 'Work' });
    await tom.post(`sessions/${sessions.cancelled.id}/cancel`, {
        reason: 'Gales are forecast first thing, too much for small boats. Sorry, all. It should ease by nine.',
    });
    demo.sessions = sessions;
};
