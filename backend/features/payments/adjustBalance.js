import { pounds } from '../../../rules/money.js';
import { found } from '../../support/refusal.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { requireFunds } from './guards.js';
import { listEntries, postEntries } from './ledgerQueries.js';
import { announceMoney, tellHolder } from './tellOfMoney.js';

export const adjustBalance = async (call) => {
    const { db, club, body: entry } = call;
    const [holder] = await lockMembers(db, club.id, [entry.memberId]);
    requireFunds(found(holder, 'member'), -entry.amountPence);

    await postEntries(db, [entry]);
    if (entry.amountPence < 0) {
        await tellHolder(call, holder, {
            title: `${pounds(-entry.amountPence)} taken from your credit`,
            body: entry.note,
        });
    }
    await announceMoney(db, club, [entry]);
    return (await listEntries(db, holder.id, { limit: 1 })).items[0];
};
