// One working request for every route and socket event, for the benchmarks and the tests of guards and odd values.
// A sample makes fresh records and gives `{as?, params?, query?, body?, isRefused?}`. A call with no input needs none.
import { events, routes } from '../../backend/features/index.js';
import { socketOf } from '../chatClient.js';
import { openClub } from '../openClub.js';
import { accountSamples } from './accountSamples.js';
import { clubSamples } from './clubSamples.js';
import { makersFor } from './makers.js';

const routeName = ({ method, path }) => `${method.toUpperCase()} ${path.replace('/clubs/:clubId', '…')}`;

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

const request = ({ method, path }, { as, params, query = {}, body }) => {
    const filled = path.replace(/:(\w+)/g, (_, name) =>
        encodeURIComponent(asText({ clubId: as.clubId, ...params }[name])),
    );
    const search = new URLSearchParams(Object.entries(query).map(([name, value]) => [name, asText(value)]));
    return as.try[method](`${filled}?${search}`, body);
};

/**
 * Opens a club on a server that has every stand-in. Each of its `calls` can `prepare` a sample and `send` one.
 * They talk in General, or `inPrivate` in a channel that no other member may read.
 */
export const openEveryCall = async (server, standIns, { inPrivate } = {}) => {
    const club = await openClub(server, { perOutingBilling: true, gaugeStationId: '2200TH', lat: 51.5, lon: -0.9 });
    const [friend, neighbour] = [await club.addMember(), await openClub(server)];
    await club.owner.post('ledger', { memberId: club.owner.id, amountPence: 1_000_000, note: 'Opening balance' });
    await club.owner.post('challenge', { routeId: 'atlantic' });

    const sockets = new Map();
    const socketFor = (person) => sockets.get(person) ?? sockets.set(person, socketOf(server.url, person)).get(person);
    const world = { url: server.url, club, friend, neighbour, standIns, socketFor, inPrivate };
    const make = makersFor(world);
    const samples = { ...accountSamples(make, world), ...clubSamples(make, world) };

    const emit = async (event, { as, body }) => {
        const reply = await socketFor(as).timeout(30_000).emitWithAck(event, body);
        return { status: reply.ok ? 200 : ({ server_error: 500, unavailable: 503 }[reply.code] ?? 400), body: reply };
    };
    const calls = [
        ...routes.map((route) => ({
            name: routeName(route),
            isRead: route.method === 'get',
            schemas: route,
            send: (sample) => request(route, sample),
        })),
        ...events.map(({ event, payload }) => ({
            name: event,
            isEvent: true,
            schemas: { body: payload },
            send: (sample) => emit(event, sample),
        })),
    ].map((call) => ({ ...call, prepare: async () => ({ as: club.owner, ...(await samples[call.name]?.()) }) }));

    return { club, friend, make, calls, close: () => sockets.forEach((socket) => socket.close()) };
};
