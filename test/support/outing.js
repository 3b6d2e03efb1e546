import { openClub } from '../../dev/openClub.js';

/** A per-outing club with one £3 outing tomorrow, and a rower who has £5. */
export const planOuting = async (server, fields, settings) => {
    const club = await openClub(server, { perOutingBilling: true, ...settings });
    const rower = await club.addMember({ name: 'Jamie Reid', balancePence: 500 });
    const session = await club.addSession({ feePence: 300, ...fields });
    const edit = (changes) => club.owner.patch(`sessions/${session.id}`, changes);
    const cancel = () => club.owner.post(`sessions/${session.id}/cancel`, { reason: 'Gales' });
    const chargeStates = async () => (await rower.get('charges')).items.map((charge) => charge.status);
    const seatRower = async () => {
        const boat = await club.owner.post('boats', { name: 'Tern', class: '2x' });
        await club.owner.post('crews', {
            sessionId: session.id,
            boatId: boat.id,
            seats: [{ seat: 2, memberId: rower.id }],
        });
    };
    return { club, owner: club.owner, rower, session, edit, cancel, chargeStates, seatRower };
};
