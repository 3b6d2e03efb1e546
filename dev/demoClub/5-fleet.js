import { sql } from '../../backend/database/sql.js';
import { reportDamage } from '../damagePhotos.js';
import { inHours } from '../openClub.js';

const DAMAGE = [
    { boat: 'wren', by: 'owen', daysAgo: 138, status: 'resolved', harm: 'crack', description: 'Cracked rigger mount' },
    {
        boat: 'wren',
        by: 'zoe',
        daysAgo: 54,
        status: 'resolved',
        harm: 'scrape',
        severity: 'minor',
        description: 'Scraped on the landing stage',
    },
    {
        boat: 'grebe',
        by: 'ben',
        daysAgo: 6,
        status: 'open',
        harm: 'scrape',
        severity: 'minor',
        description: 'Gelcoat scratched on bow side',
    },
    {
        boat: 'otter',
        by: 'lucy',
        daysAgo: 2,
        status: 'in_repair',
        harm: 'hole',
        description: 'Holed under the two seat by a branch below the bridge. She takes on water.',
    },
];

export default async (demo) => {
    const { people, boats, time, server } = demo;
    const { priya, zoe } = people;

    for (const { boat, by, daysAgo, status, ...fields } of DAMAGE) {
        const { id } = await reportDamage(people[by], boats[boat], fields);
        await priya.patch(`damage/${id}`, { status });
        await server.db.rows(sql`UPDATE damage_reports SET created_at = ${inHours(-24 * daysAgo)} WHERE id = ${id}`);
    }
    await priya.patch(`boats/${boats.wren.id}`, { status: 'available' });
    await priya.patch(`boats/${boats.tern.id}`, { status: 'damaged' });

    const book = (person, boat, start, hours) =>
        person.post('bookings', { boatId: boat.id, start: inHours(0, start), end: inHours(hours, start) });
    const thisHour = time.at().startOf('hour');
    const outing = await book(zoe, boats.wren, thisHour, 1.5);
    await zoe.patch(`bookings/${outing.id}`, { status: 'out' });
    await book(priya, boats.wren, inHours(2, thisHour), 1.5);
    await book(people.owen, boats.wren, inHours(4, thisHour), 1);
    await book(people.isla, boats.grebe, thisHour.clone().add(3, 'days').hour(7), 1.5);
};
