// What a transaction tells open sockets. Nothing is sent unless it commits.

export const rooms = {
    club: (clubId) => `club:${clubId}`,
    member: (memberId) => `member:${memberId}`,
    account: (userId) => `account:${userId}`,
    token: (tokenHash) => `token:${tokenHash}`,
};

export const roomsOfMember = ({ id, clubId }) => [rooms.club(clubId), rooms.member(id)];

/** `to` is one room or a list of them. */
export const announce = (db, to, event, payload) => {
    // Socket.IO reads an empty list as everyone.
    if (to.length > 0) db.signal('sockets', (io) => io.to(to).emit(event, payload));
};

/** Tells phones to read some topics again. A topic is the first part of a query key in the app. */
export const announceStale = (db, to, topics) => announce(db, to, 'topics:changed', { topics });

export const announceSessions = (db, sessions) => db.signal('sessionsChanged', sessions);

/** Moves a member's open sockets into or out of their club, as their status now stands. */
export const announceMembership = (db, member) => {
    const theirs = rooms.account(member.userId);
    const move = member.status === 'active' ? 'socketsJoin' : 'socketsLeave';
    db.signal('sockets', (io) => io.in(theirs)[move](roomsOfMember(member)));
    announceStale(db, theirs, ['me']);
};

export const closeSockets = (db, room) => db.signal('sockets', (io) => io.in(room).disconnectSockets(true));
