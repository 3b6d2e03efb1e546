import { announceSessions, announceStale, rooms } from '../../live/announce.js';
import { listHolders } from '../clubs/memberQueries.js';
import { notify } from '../notices/queries.js';

export const listTreasurers = (db, club) => listHolders(db, club.id, 'payments.manage');

/** Has phones read again whatever shows these charges or ledger entries. */
export const announceMoney = async (db, club, changed) => {
    const treasurers = await listTreasurers(db, club);
    const memberIds = [...changed.map(({ memberId }) => memberId), ...treasurers.map(({ id }) => id)];
    announceStale(db, [...new Set(memberIds)].map(rooms.member), ['me', 'payments']);

    const fees = changed.filter(({ sessionId }) => sessionId);
    announceSessions(
        db,
        fees.map(({ sessionId }) => ({ id: sessionId, clubId: club.id })),
    );
};

/** Tells a member what became of their money, unless they did it themselves. */
export const tellHolder = async ({ db, member }, holder, { title, body }) => {
    if (holder.id === member?.id || holder.status !== 'active') return;
    await notify(db, [{ memberId: holder.id, kind: 'payment_update', title, body }]);
};
