import { hasStarted, isForSquad, isOver } from './sessions.js';

const isSignedUp = (session) => session.myAnswer.state === 'signed_up';

/**
 * What Home shows of `sessions`, which are in order of start.
 * `heldId` keeps a session on top while the member is answering it.
 */
export const arrangeHome = (sessions, { now, squad, heldId }) => {
    const current = sessions.filter((session) => !isOver(session, now));
    const going = current.filter((session) => session.status !== 'cancelled');
    const offered = going.filter(
        (session) => isSignedUp(session) || (isForSquad(session, squad) && !hasStarted(session, now)),
    );
    const top =
        going.find((session) => session.id === heldId) ??
        offered.find(isSignedUp) ??
        offered.find((session) => session.myAnswer.state === null);

    return {
        top,
        following: offered.filter((session) => session !== top).slice(0, 3),
        cancelled: current.filter((session) => session.status === 'cancelled' && isSignedUp(session)),
    };
};
