import { announceStale, rooms } from '../../live/announce.js';
import { invalid } from '../../support/refusal.js';
import { deleteBlock, findClubOfMember, insertBlock } from './blockQueries.js';
import { callerIn } from './callerIn.js';

export const blockMember = async (call) => {
    const { db, body } = call;
    const blocker = await callerIn(call, await findClubOfMember(db, body.memberId), 'member');
    if (blocker.id === body.memberId) throw invalid({ memberId: 'You cannot block yourself.' });

    await (body.blocked ? insertBlock : deleteBlock)(db, blocker.id, body.memberId);
    announceStale(db, rooms.member(blocker.id), ['blocks', 'channels', 'thread']);
    return body;
};
