import { lockKeysOf } from '../../http/idempotency.js';
import { closeSockets, rooms } from '../../live/announce.js';
import { removeMember } from '../../steps/removeMember.js';
import { forgetMembers, listMemberships } from '../clubs/memberQueries.js';
import { lockClubsOf } from '../clubs/queries.js';
import { REVOKE_APPLE } from './jobs.js';
import { eraseAccount, lockAccountToErase } from './queries.js';

export const closeAccount = async ({ db, account: { id } }) => {
    await lockKeysOf(db, [id]);
    const account = await lockAccountToErase(db, id);
    await lockClubsOf(db, id);

    for (const member of await listMemberships(db, id)) await removeMember(db, member);
    await forgetMembers(db, id);
    await eraseAccount(db, id);

    if (account?.appleGrant) await db.enqueue(REVOKE_APPLE, [account.appleGrant]);
    closeSockets(db, rooms.account(id));
};
