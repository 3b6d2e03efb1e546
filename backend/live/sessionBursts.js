import { rooms } from './announce.js';

const BURST_MS = 150;

/** Sends one `session:changed` for all of a session's changes within a burst. */
export const createSessionBursts = (io) => {
    const clubsBySession = new Map();
    let timer = null;

    const flush = () => {
        clearTimeout(timer);
        timer = null;
        for (const [sessionId, clubId] of clubsBySession) {
            io.to(rooms.club(clubId)).emit('session:changed', { sessionId });
        }
        clubsBySession.clear();
    };

    const add = (sessions) => {
        for (const { id, clubId } of sessions) clubsBySession.set(id, clubId);
        timer ??= setTimeout(flush, BURST_MS);
    };

    return { add, flush };
};
