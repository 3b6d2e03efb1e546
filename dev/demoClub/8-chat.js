import { given, sql } from '../../backend/database/sql.js';
import { generalOf, makeChannel, openDm, say, socketOf } from '../chatClient.js';

// Each line is how many days ago it was sent, at what time, by whom, and its words.
const GENERAL = [
    [3, '19:05', 'margaret', 'Work party on Sunday after the outings. Bring gloves: the pontoon needs a scrub.'],
    [2, '08:34', 'ben', 'Has anyone seen a 13 mm spanner? It was on the trestles by bay two.'],
    [2, '08:49', 'lucy', 'In the cox box, where it always ends up.'],
    [2, '20:14', 'sam', 'Some of the novices are a waste of a seat, frankly.'],
    [1, '17:20', 'priya', 'Trailer loading for the head is Friday at 18:00.'],
    [1, '17:21', 'priya', 'Please de-rig your own boat and tape the nuts to the riggers.'],
];
const JUNIOR_SQUAD = [
    [2, '18:20', 'tom', "The river is still high. I'll check the gauge first thing tomorrow and let you all know."],
    [1, '17:48', 'tom', "It's dropping nicely. Junior sculling is on for Sunday."],
    [1, '17:55', 'evie', 'Brilliant! Can Leo and I take the double?'],
    [1, '18:02', 'jamie', "I'm happy to help you rig it."],
    [1, '18:06', 'leo', 'Thanks, Jamie!'],
];
const SENIOR_SQUAD = [
    [4, '10:30', 'tom', 'Good work this morning. The catches were much sharper in the second piece.'],
    [4, '10:42', 'isla', 'It finally sat level at 28. Same again next week?'],
];
const LIFT = [
    [2, '12:54', 'jamie', 'Do you need a lift to the club this week?'],
    [1, '20:33', 'isla', 'Yes please!'],
    [1, '20:34', 'isla', "I'll be at the corner at 06:15 with coffee."],
];
const COACHING = [
    [2, '16:24', 'evie', 'What split should I aim for in the 2k test?'],
    [2, '16:44', 'tom', "Start at 2:05 and hold it to halfway. We'll go through the plan with the squad on Sunday."],
];

export default async ({ server, people, time }) => {
    const { tom, priya, jamie, isla, evie, leo, owen, lucy, cara, amara, ben, zoe, freya } = people;
    const sockets = {};
    const socketFor = (name) => (sockets[name] ??= socketOf(server.url, people[name]));
    const sent = [];

    const converse = async (channel, lines) => {
        for (const [days, clock, name, body] of lines) {
            const sentAt = time.at(`${time.day(time.at().subtract(days, 'days'))} ${clock}`).toISOString();
            sent.push({ ...(await say(socketFor(name), channel, body)), sentAt });
        }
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
        UPDATE messages SET created_at = sent_at
        FROM ${given(sent, { id: 'uuid', sentAt: 'timestamptz' })} WHERE messages.id = given.id`);
    await server.db.rows(sql`
        UPDATE channels SET overseen_at = messages.created_at
        FROM messages WHERE channel_id = channels.id AND seq = last_overseen_seq`);
    // What was sent before a member joined is not unread.
    await server.db.rows(sql`
        UPDATE members SET joined_at = least(joined_at, now() - interval '200 days') WHERE status = 'active'`);
};
