import { sql } from '../../backend/database/sql.js';

const APPLICANTS = [
    { name: 'Nina Foster', age: 34 },
    { name: 'Kit Dawson', age: 14 },
];

const NEWS = [
    {
        by: 'priya',
        hoursAgo: 220,
        title: 'Lights on after dusk',
        body: 'Any boat out before sunrise or after sunset needs a white light at bow and stern. Spares are charging on the shelf by the signing-out book. Please put them back on charge.',
    },
    {
        by: 'margaret',
        hoursAgo: 75,
        title: 'Club supper: sign up by next week',
        body: "Supper is in the clubhouse at seven, with the year's prizes to follow. It is £12 a head.\n\nSign up in the calendar, so that we can give the kitchen numbers. Tell me if there is anything you cannot eat.",
    },
    {
        by: 'priya',
        hoursAgo: 0,
        title: 'The landing stage is open again',
        body: 'The new decking is down and the upstream end is back in use. Thank you to everyone who gave up a Sunday to carry planks.\n\nBoat with your bow pointing upstream, as before. The boards are slippery until they weather, so no running, and wellies stay on until you are beside the boat.\n\nThe temporary pontoon goes back to the sailing club on Friday. Four strong volunteers would be very welcome at 17:00.',
    },
];

export default async ({ club, people, server, time }) => {
    await Promise.all(
        APPLICANTS.map(({ name, age }) =>
            club.addApplicant({
                name,
                email: `${name.toLowerCase().replace(' ', '.')}@example.com`,
                birthDate: time.day(time.at().subtract({ years: age, days: 50 })),
            }),
        ),
    );

    for (const { by, hoursAgo, ...post } of NEWS) {
        const { id } = await people[by].post('news', post);
        if (hoursAgo === 0) continue;
        const postedAt = time.at().subtract(hoursAgo, 'hours').toISOString();
        await server.db.rows(sql`UPDATE news_posts SET created_at = ${postedAt} WHERE id = ${id}`);
        await server.db.rows(sql`DELETE FROM notices WHERE subject->>'newsId' = ${id}`);
    }
};
