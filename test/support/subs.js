import { openClub } from '../../dev/openClub.js';

export const SUBS = { kind: 'sub', description: 'Spring subs', amountPence: 2800, dueDate: '2100-01-15' };
export const LONG_AGO = '2020-01-15';

/** A per-outing club with a treasurer, and a rower who has £5 and owes £28 of subs. */
export const raiseSubs = async (server, settings) => {
    const club = await openClub(server, {
        perOutingBilling: true,
        sortCode: '004127',
        accountNo: '20417735',
        ...settings,
    });
    const [treasurer, rower] = await Promise.all([
        club.addMember({ name: 'David Lowe', roles: ['treasurer'] }),
        club.addMember({ name: 'Jamie Reid', balancePence: 500 }),
    ]);
    const raise = async (fields, payer = rower) =>
        (await treasurer.post('charges', { ...SUBS, memberIds: [payer.id], ...fields })).items[0];
    const markPaid = (charge) => treasurer.post(`charges/${charge.id}/pay`, { method: 'bank' });
    const creditAndOwed = async () => {
        const { balancePence, owedPence } = await rower.membership();
        return [balancePence, owedPence];
    };
    return { club, treasurer, rower, subs: await raise(), raise, markPaid, creditAndOwed };
};
