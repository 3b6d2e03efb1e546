import { sql } from '../../backend/database/sql.js';
import { inHours } from '../openClub.js';

const EIGHT = ['isla', 'owen', 'lucy', 'cara', 'amara', 'zoe', 'ben', 'priya'];
const QUAD = ['meg', 'freya', 'david', 'sian'];

const USUAL = { type: 'water', place: 'Boathouse', squad: 'Senior', feePence: 300 };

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

    const dayOf = (daysAhead) => time.day(time.at().add(daysAhead, 'days'));
    const plan = async (day, { clock, hours = 2, ...fields }) => {
        const start = time.at(`${day} ${clock}`).toISOString();
        return (await tom.post('sessions', { ...USUAL, start, end: inHours(hours, start), ...fields })).items;
    };
    // A past session is moved into the future, answered, then moved back.
    const signUp = async ({ id, start, end }, names) => {
        const move = (from, to) =>
            server.db.rows(sql`UPDATE sessions SET start = ${from}, "end" = ${to} WHERE id = ${id}`);
        if (start < inHours(0)) await move(inHours(1), inHours(2));
        await Promise.all(names.map((name) => people[name].answer({ id }, 'signed_up')));
        await move(start, end);
    };
    const schedule = async (daysAhead, { coming, ...fields }) => {
        const [session] = await plan(dayOf(daysAhead), fields);
        await signUp(session, coming);
        return session;
    };
    const seat = (session, boat, names, cox) =>
        tom.post('crews', {
            sessionId: session.id,
            boatId: boat.id,
            seats: names.map((name, index) => ({ seat: index + 1, memberId: people[name].id })),
            coxId: cox?.id,
        });

    for (const { weekday, coming, ...fields } of WEEKLY) {
        const firstDay = dayOf(((weekday - time.at().isoWeekday() + 7) % 7) - 14);
        for (const session of await plan(firstDay, { ...fields, repeatUntil: dayOf(35) })) {
            const day = time.day(session.start);
            // Today and the next two days are left to the sessions below.
            if (day >= dayOf(0) && day <= dayOf(2)) await tom.delete(`sessions/${session.id}`);
            else if (day <= dayOf(10)) await signUp(session, coming);
        }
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
