import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { inHours, openClub } from '../../dev/openClub.js';
import { GLOBE_ROUTES } from '../../rules/globe.js';
import { TOPICS } from '../../rules/notices.js';

const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

export const photoForm = () => {
    const form = new FormData();
    form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
    return form;
};

// A schema drops the fields that it does not know, so one body serves nearly every route.
const FIELDS = {
    ...Object.fromEntries(
        ['name', 'title', 'body', 'description', 'note', 'reason', 'search'].map((name) => [name, 'Kingston']),
    ),
    ...{ type: 'water', start: inHours(48), end: inHours(49), from: inHours(0), to: inHours(72), state: 'signed_up' },
    ...{ role: 'member', action: 'boats.book', allowed: true, topic: TOPICS[0], upToSeq: 1, blocked: true },
    ...{ kind: 'sub', amountPence: 500, dueDate: '2100-01-01', method: 'balance' },
    ...{ class: '1x', seats: [], severity: 'minor' },
    ...{ date: '2020-01-01', distanceM: 2000, timeTenths: 4200, routeId: GLOBE_ROUTES[0].id },
};

// Where routes mean different things by one field, each is tried in turn.
const VARIANTS = [
    {},
    { method: 'bank' },
    ...['channel', 'piece'].map((kind) => ({ kind })),
    ...['cancelled', 'in_repair', 'dismissed'].map((status) => ({ status })),
];

/**
 * A club whose owner has one of everything. `ids` holds each record's id under the word before it in a path, and
 * `inputFor(schema)` gives input that names those records.
 */
export const furnishClub = async (server, connect) => {
    const club = await openClub(server, { perOutingBilling: true });
    const { owner } = club;
    const friend = await club.addMember();
    const make = async (path, fields) => {
        const made = await owner.post(path, { ...FIELDS, ...fields });
        return (made.items?.[0] ?? made).id;
    };

    const sessionId = (await club.addSession()).id;
    const boatId = await make('boats');
    const chargeId = await make('charges', { memberIds: [owner.id] });
    const channelId = await make('channels', { kind: 'channel', memberIds: [friend.id] });
    const messageId = randomUUID();
    await (await connect(friend)).emitWithAck('message:send', { ...FIELDS, id: messageId, channelId });
    await (await connect(owner)).emitWithAck('message:report', { ...FIELDS, messageId });
    await make('challenge');

    const ids = {
        sessions: sessionId,
        boats: boatId,
        charges: chargeId,
        channels: channelId,
        members: friend.id,
        balances: friend.id,
        reports: (await owner.get('reports')).items[0].id,
        crews: await make('crews', { sessionId, boatId }),
        bookings: await make('bookings', { boatId }),
        damage: await make('damage', { boatId }),
        checkouts: await make('checkouts', { chargeIds: [chargeId] }),
        topups: await make('topups', { method: 'bank' }),
        news: await make('news'),
        'erg-results': await make('erg-results', { kind: 'piece' }),
    };
    await owner.post(`/damage/${ids.damage}/photo`, photoForm());

    const named = {
        sessionId,
        boatId,
        channelId,
        messageId,
        memberId: friend.id,
        memberIds: [friend.id],
        chargeIds: [chargeId],
    };
    const inputFor = (schema) =>
        [...VARIANTS.map((variant) => ({ id: randomUUID(), ...FIELDS, ...named, ...variant })), channelId].find(
            (input) => schema.safeParse(input).success,
        );

    return { ...club, ids, inputFor };
};
