import { socketOf } from '../../dev/chatClient.js';

/** Connects as `person` until the test ends. `heard(event)` gives that event's payloads so far. */
export const connectSocket = async (context, url, person) => {
    const socket = socketOf(url, person);
    context.after(() => socket.close());
    const received = [];
    socket.onAny((event, payload) => received.push({ event, payload }));
    await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
    const heard = (name) => received.filter(({ event }) => event === name).map(({ payload }) => payload);
    return Object.assign(socket, { heard });
};
