import { listMemberships } from '../clubs/memberQueries.js';
import { sumOwed } from '../payments/queries.js';

export const describeAccount = async ({ db, account: { id, name, email, hasPassword } }) => {
    const memberships = await listMemberships(db, id);
    const owed = await sumOwed(db, memberships);
    return {
        id,
        name,
        email,
        hasPassword,
        memberships: memberships.map((membership) => ({ ...membership, owedPence: owed.get(membership.id) })),
    };
};
