import { readAgain, readTopicsAgain } from './cache';
import { readSessionsAgain } from './scheduleCache';

// Editing a series announces each of its sessions, and a rush announces one again and again. A round of reads
// covers all that has been heard, and rounds keep apart so that a thin connection can finish them.
const GATHER_MS = 50;
const BETWEEN_ROUNDS_MS = 1500;

const followSessions = (socket, queryClient) => {
    const changed = [];
    let lastRoundAt = -Infinity;
    const readRound = () => {
        lastRoundAt = performance.now();
        readSessionsAgain(queryClient, changed.splice(0));
    };
    socket.on('session:changed', ({ sessionId }) => {
        if (changed.push(sessionId) > 1) return;
        setTimeout(readRound, Math.max(GATHER_MS, lastRoundAt + BETWEEN_ROUNDS_MS - performance.now()));
    });
};

/** Keeps the cache in step with what the server announces. */
export const followUpdates = (socket, queryClient) => {
    followSessions(socket, queryClient);
    socket.on('topics:changed', ({ topics }) => readTopicsAgain(queryClient, topics));
    socket.on('notice:new', () => readTopicsAgain(queryClient, ['notices']));
    socket.on('connect', () => readAgain(queryClient));
};
