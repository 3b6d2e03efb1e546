import { Server } from 'socket.io';
import { listMemberships } from '../features/clubs/memberQueries.js';
import { asRefusal } from '../http/asRefusal.js';
import { parsed } from '../support/refusal.js';
import { rooms, roomsOfMember } from './announce.js';
import { fanOut } from './fanOut.js';
import { createSessionBursts } from './sessionBursts.js';

const MAX_PACKET_BYTES = 100_000;

/**
 * Serves each `{event, payload, handle}`. `payload` is a zod schema. `handle` gets the services, the `socket`, the
 * `account` and the parsed `body`, runs in a transaction, and gives the fields of its acknowledgement.
 */
export const attachSockets = (httpServer, events, services, callers) => {
    const { db, log } = services;
    const io = new Server(httpServer, { serveClient: false, maxHttpBufferSize: MAX_PACKET_BYTES });
    const stopFanOut = db.openPool && fanOut(io, services);

    const enterRooms = async (socket) => {
        const account = await callers.identify(socket.handshake.auth.token);
        const active = (await listMemberships(db, account.id)).filter((member) => member.status === 'active');
        const due = [rooms.account(account.id), rooms.token(account.tokenHash), ...active.flatMap(roomsOfMember)];
        for (const room of socket.rooms) if (room !== socket.id && !due.includes(room)) socket.leave(room);
        socket.join(due);
    };

    const acknowledgement = async (socket, { payload, handle }, input) => {
        try {
            const account = await callers.identify(socket.handshake.auth.token);
            const call = { ...services, socket, account, body: parsed(payload, input) };
            return { ok: true, ...(await db.transaction((transaction) => handle({ ...call, db: transaction }))) };
        } catch (error) {
            return { ok: false, ...asRefusal(error, log).body };
        }
    };

    io.use((socket, next) =>
        enterRooms(socket).then(next, (error) => {
            const { message, body } = asRefusal(error, log);
            next(Object.assign(new Error(message), { data: body }));
        }),
    );

    io.on('connection', (socket) => {
        // A removal or sign-out during the handshake could not reach this socket, so look once more.
        enterRooms(socket).catch(() => socket.conn.close());
        for (const definition of events) {
            socket.on(definition.event, async (...given) => {
                const acknowledge = typeof given.at(-1) === 'function' ? given.pop() : () => {};
                acknowledge(await acknowledgement(socket, definition, given[0]));
            });
        }
    });

    const bursts = createSessionBursts(io);
    db.signals.on('sessionsChanged', bursts.add);
    db.signals.on('sockets', (act) => act(io));

    return async () => {
        bursts.flush();
        await io.close();
        await stopFanOut?.();
    };
};
