import { given, sql } from '../../backend/database/sql.js';
import { generalOf, makeChannel, openDm, say, socketOf } from '../chatClient.js';

const DAY = 24 * 60;

// Each line is how many minutes ago it was sent, by whom, and its words.
const GENERAL = [
    [2 * DAY, 'margaret', 'Work party on Sunday after the outings. Bring gloves: the pontoon needs a scrub.'],
    [DAY + 200, 'ben', 'Has anyone seen a 13 mm spanner? It was on the trestles by bay two.'],
    [DAY + 185, 'lucy', 'In the cox box, where it always ends up 🙂'],
    [DAY + 40, 'sam', 'Some of the novices are a waste of a seat, frankly.'],
    [95, 'priya', 'Trailer loading for the head is Friday at 18:00.'],
    [94, 'priya', 'Please de-rig your own boat and tape the nuts to the riggers.'],
];
const JUNIOR_SQUAD = [
    [DAY, 'tom', 'The river is still high. I’ll check the gauge first thing tomorrow and let you all know.'],
    [62, 'tom', 'It’s dropping nicely. Junior sculling is on for Sunday.'],
    [55, 'evie', 'Brilliant! Can Leo and I take the double?'],
    [48, 'jamie', 'I’m happy to help you rig it.'],
    [44, 'leo', 'Thanks, Jamie!'],
];
const SENIOR_SQUAD = [
    [3 * DAY, 'tom', 'Good work this morning. The catches were much sharper in the second piece.'],
    [3 * DAY - 12, 'isla', 'It finally sat level at 28. Same again next week?'],
];
const LIFT = [
    [DAY + 300, 'jamie', 'Do you need a lift to the club this week?'],
    [21, 'isla', 'Yes please!'],
    [20, 'isla', 'I’ll be at the corner at 06:15 with coffee.'],
];
const COACHING = [
    [DAY + 90, 'evie', 'What split should I aim for in the 2k test?'],
    [DAY + 70, 'tom', 'Start at 2:05 and hold it to halfway. We’ll go through the plan with the squad on Sunday.'],
];

export default async ({ server, people }) => {
    const { tom, priya, jamie, isla, evie, leo, owen, lucy, cara, amara, ben, zoe, freya } = people;
    const sockets = {};
    const socketFor = (name) => (sockets[name] ??= socketOf(server.url, people[name]));
    const sent = [];

    const converse = async (channel, lines) => {
        for (const [minutes, name, body] of lines)
            sent.push({ ...(await say(socketFor(name), channel, body)), minutes });
        return channel;
    };
    const read = (member, channel, upToSeq) => member.post(`channels/${channel.id}/read`, { upToSeq });

    const general = await converse(await generalOf(tom), GENERAL);
    const juniors = await converse(await makeChannel(tom, 'Junior squad', [evie, leo, jamie, priya]), JUNIOR_SQUAD);
    const seniors = await converse(
        await makeChannel(tom, 'Senior squad', [jamie, isla, owen, lucy, cara, amara, ben, zoe, freya]),
        SENIOR_SQUAD,
    );
    await converse(await openDm(jamie, isla), LIFT);
    await converse(await openDm(evie, tom), COACHING);
    await Promise.all([
        ...Object.values(people).map((member) => read(member, general, 4)),
        ...[jamie, isla, tom].map((member) => read(member, seniors, SENIOR_SQUAD.length)),
        read(jamie, juniors, 4),
    ]);

    const unkind = sent.find((message) => message.authorId === people.sam.id);
    await socketFor('lucy').emitWithAck('message:report', {
        messageId: unkind.id,
        reason: 'Unkind to our new members, and the juniors read this channel.',
    });
    for (const socket of Object.values(sockets)) socket.close();

    await server.db.rows(sql`
        UPDATE messages SET created_at = now() - minutes * interval '1 minute'
        FROM ${given(sent, { id: 'uuid', minutes: 'int' })} WHERE messages.id = given.id`);
    await server.db.rows(sql`
        UPDATE channels SET overseen_at = messages.created_at
        FROM messages WHERE channel_id = channels.id AND seq = last_overseen_seq`);
    // What was sent before a member joined is not unread.
    await server.db.rows(sql`
        UPDATE members SET joined_at = least(joined_at, now() - interval '1 week') WHERE status = 'active'`);
};
