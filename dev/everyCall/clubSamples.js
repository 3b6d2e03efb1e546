import { randomUUID } from 'node:crypto';
import { inHours } from '../openClub.js';
import { PIECE, POST, SUBS } from './makers.js';

const BOAT = { name: 'Wren', class: '1x', bookable: true, status: 'available' };
const SETTINGS = {
    name: 'Test RC',
    timeZone: 'Europe/London',
    bankName: 'Test RC',
    sortCode: '004127',
    accountNo: '20417735',
    bookingEnabled: true,
    perOutingBilling: true,
    gaugeStationId: '2200TH',
    lat: 51.5,
    lon: -0.9,
};
const SET = { kind: 'intervals', intervals: [1, 2].map(() => ({ distanceM: 500, timeTenths: 1000, restTenths: 600 })) };

const sending = (body) => () => ({ body });
const about = (makeRecord, body, query) => async () => ({ params: { id: (await makeRecord()).id }, body, query });

/** What would spoil later samples, such as a new joining code, is done in the `neighbour` club. */
export const clubSamples = (make, { club, friend, neighbour, inPrivate }) => {
    const conversation = inPrivate ? make.channel : make.general;
    const start = inHours(30);
    const outing = {
        title: 'Outing',
        type: 'water',
        start,
        end: inHours(2, start),
        place: 'Lock',
        squad: 'Senior',
        coachId: friend.id,
        capacity: 8,
        feePence: 100,
    };
    const inMonth = { from: inHours(0), to: inHours(720) };
    const ofFriend = () => ({ query: { memberId: friend.id } });

    return {
        'PATCH …': () => ({ as: neighbour.owner, body: SETTINGS }),
        'POST …/join-code': () => ({ as: neighbour.owner }),
        'POST …/leave': async () => ({ as: await make.member() }),
        'PUT …/permissions': sending({ role: 'coach', action: 'news.post', allowed: true }),
        'GET …/members': () => ({ query: { status: 'active' } }),
        'GET …/members/:id': about(() => friend),
        'PATCH …/members/:id': about(club.addApplicant, {
            status: 'active',
            roles: ['coach'],
            name: 'Robin Vale',
            birthDate: '1991-02-03',
        }),
        'GET …/gauges': () => ({ query: { search: 'Ashcombe' } }),
        'POST …/news': sending(POST),
        'GET …/news/:id': about(make.news),
        'PATCH …/news/:id': about(make.news, POST),
        'DELETE …/news/:id': about(make.news),
        'POST …/notices/read': sending({ upToSeq: 1 }),

        'GET …/sessions': () => ({ query: inMonth }),
        'POST …/sessions': sending({ ...outing, repeatUntil: inHours(24 * 8, start).slice(0, 10) }),
        'GET …/sessions/:id': about(make.session),
        'PATCH …/sessions/:id': about(make.session, { ...outing, scope: 'later' }),
        'DELETE …/sessions/:id': about(club.addSession),
        'GET …/sessions/:id/reach': about(make.session),
        'GET …/sessions/:id/unanswered': about(make.session),
        'POST …/sessions/:id/cancel': about(make.session, { reason: 'Fog', scope: 'one' }),
        'POST /sessions/:id/attendance': about(() => club.addSession(outing), {
            state: 'signed_up',
            reason: 'Keen',
            seenVersion: 0,
            seenFeePence: 100,
            seenStart: start,
            tappedAt: inHours(0),
            replaces: [randomUUID()],
        }),
        'POST …/crews': async () => ({ body: await make.lineUp() }),
        'PATCH …/crews/:id': about(make.crew, { seats: [{ seat: 2, memberId: friend.id }], coxId: null }),
        'DELETE …/crews/:id': about(make.crew),
        'POST …/sessions/:id/line-up': async () => {
            const { sessionId, ...crew } = await make.lineUp();
            return { params: { id: sessionId }, body: { crews: [crew], removedIds: [randomUUID()] } };
        },

        'POST …/boats': sending(BOAT),
        'GET …/boats/:id': about(make.boat),
        'PATCH …/boats/:id': about(make.boat, { ...BOAT, status: 'damaged' }),
        'GET …/diary': async () => ({ query: { ...inMonth, boatId: (await make.booking()).boatId } }),
        'POST …/bookings': async () => ({ body: { boatId: (await make.boat()).id, start, end: outing.end } }),
        'PATCH …/bookings/:id': about(make.booking, { status: 'out' }),
        'POST …/damage': async () => ({
            body: { boatId: (await make.boat()).id, description: 'Bent fin', severity: 'minor' },
        }),
        'GET …/damage/:id': about(make.bareDamage),
        'PATCH …/damage/:id': about(make.bareDamage, { status: 'resolved' }),
        'POST /damage/:id/photo': async () => about(make.bareDamage, await make.photoForm())(),
        'GET /damage/:id/photo': about(make.damage),

        'GET …/charges': ofFriend,
        'GET …/ledger': ofFriend,
        'POST …/topups': sending({ amountPence: 500, method: 'bank' }),
        'POST …/topups/:id/cancel': about(make.topUp),
        'POST …/charges': sending({ ...SUBS, memberIds: [friend.id] }),
        'POST …/charges/:id/pay': about(make.charge, { method: 'balance' }),
        'POST …/charges/:id/void': about(make.charge),
        'POST …/charges/:id/refund': about(make.paidCharge),
        'POST …/charges/:id/undo': about(make.paidCharge),
        'POST …/charges/:id/keep': about(make.paidCharge),
        'POST …/charges/:id/checkout': about(make.charge),
        'POST …/payments': async () => ({ body: { method: 'bank', chargeIds: [(await make.charge()).id] } }),
        'POST …/checkouts': async () => ({ body: { chargeIds: [(await make.charge()).id] } }),
        'GET …/checkouts/:id': about(make.checkout),
        'GET …/balances/:memberId': () => ({ params: { memberId: friend.id } }),
        'POST …/ledger': sending({ memberId: friend.id, amountPence: 500, note: 'Cash' }),

        'POST …/erg-results': sending(PIECE),
        'GET …/erg-results/:id': about(make.result),
        'PATCH …/erg-results/:id': about(make.result, SET),
        'DELETE …/erg-results/:id': about(make.result),
        'POST …/challenge': () => ({ body: { routeId: 'channel' }, isRefused: true }),
        'PATCH …/challenge': sending({ routeId: 'atlantic' }),

        'POST …/channels': sending({ kind: 'channel', name: 'Squad', memberIds: [friend.id] }),
        'GET …/channels': () => ({ query: { view: 'own' } }),
        'GET …/channels/:id': about(conversation),
        'PATCH …/channels/:id': about(make.channel, {
            name: 'Crew',
            addMemberIds: [friend.id],
            removeMemberIds: [randomUUID()],
        }),
        'POST …/channels/:id/leave': about(make.channel),
        'GET …/channels/:id/members': about(conversation),
        'GET …/channels/:id/messages': about(conversation),
        'POST …/channels/:id/read': about(conversation, { upToSeq: 1 }),
        'PATCH …/reports/:id': about(make.report, { status: 'actioned', removeMessage: true }),
        join: async () => ({ body: (await conversation()).id }),
        'message:send': async () => ({
            body: { id: randomUUID(), channelId: (await conversation()).id, body: 'Morning' },
        }),
        'message:report': async () => ({ body: { messageId: (await make.message()).id, reason: 'Unkind' } }),
        'user:block': sending({ memberId: friend.id, blocked: false }),
    };
};
