import { readAgain, readTopicsAgain } from './cache';
import { readSessionsAgain } from './scheduleCache';

const GATHER_MS = 50;

/** Keeps the cache in step with what the server announces. */
export const followUpdates = (socket, queryClient) => {
    // Editing a series announces each of its sessions, and one round of reads covers them all.
    const changed = [];
    socket.on('session:changed', ({ sessionId }) => {
        if (changed.push(sessionId) === 1)
            setTimeout(() => readSessionsAgain(queryClient, changed.splice(0)), GATHER_MS);
    });
    socket.on('topics:changed', ({ topics }) => readTopicsAgain(queryClient, topics));
    socket.on('notice:new', () => readTopicsAgain(queryClient, ['notices']));
    socket.on('connect', () => readAgain(queryClient));
};
