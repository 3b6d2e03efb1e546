import { randomUUID } from 'node:crypto';
import pRetry from 'p-retry';
import { generalOf, makeChannel, say } from '../chatClient.js';
import { drawnPhoto, reportDamage, startReport } from '../damagePhotos.js';
import { inHours, openAccount } from '../openClub.js';

export const SUBS = { kind: 'sub', description: 'Subs', amountPence: 100, dueDate: '2020-01-01' };
export const POST = { title: 'Regatta', body: 'Entries close on Friday.' };
export const PIECE = {
    kind: 'piece',
    fixed: 'distance',
    date: '2020-01-01',
    distanceM: 2000,
    timeTenths: 4200,
    strokeRate: 28,
    notes: 'Steady',
    sendToLogbook: false,
};

/** Makers of fresh records in a per-outing club whose owner has credit. `socketFor` gives a person's socket. */
export const makersFor = ({ url, club, friend, standIns, socketFor }) => {
    const { owner } = club;
    const make = {
        account: () => openAccount(url),
        member: club.addMember,
        general: () => generalOf(owner),
        channel: () => makeChannel(owner, 'Squad', [friend]),
        boat: () => owner.post('boats', { name: 'Otter', class: '4+' }),
        news: () => owner.post('news', POST),
        result: () => owner.post('erg-results', PIECE),
        topUp: () => owner.post('topups', { amountPence: 500 }),
        charge: async () => (await owner.post('charges', { ...SUBS, memberIds: [owner.id] })).items[0],
        paidCharge: async () => owner.post(`charges/${(await make.charge()).id}/pay`, { method: 'bank' }),
        checkout: async () => owner.post('checkouts', { chargeIds: [(await make.charge()).id] }),
        booking: async () =>
            owner.post('bookings', { boatId: (await make.boat()).id, start: inHours(0), end: inHours(1) }),
        bareDamage: async () => startReport(owner, await make.boat()),
        damage: async () => reportDamage(owner, await make.boat()),
        message: async () => say(socketFor(friend), await make.channel(), 'Hello'),

        session: async () => {
            const session = await club.addSession();
            await Promise.all([owner, friend].map((member) => member.answer(session, 'signed_up')));
            return session;
        },
        lineUp: async () => ({
            sessionId: (await make.session()).id,
            boatId: (await make.boat()).id,
            seats: [{ seat: 1, memberId: friend.id }],
            coxId: owner.id,
        }),
        crew: async () => owner.post('crews', await make.lineUp()),
        report: async () =>
            socketFor(owner).emitWithAck('message:report', {
                messageId: (await make.message()).id,
                reason: randomUUID(),
            }),

        photoForm: async () => {
            const form = new FormData();
            form.append('photo', new Blob([await drawnPhoto()]), 'photo.jpg');
            return form;
        },
        resetCode: async () => {
            const { email, post } = await make.account();
            await post('/auth/forgot', { email });
            const readCode = () =>
                /\d{8}/.exec(standIns.mail.messages.find(({ to }) => to === email)?.text) ??
                Promise.reject(new Error('No mail came.'));
            const [code] = await pRetry(readCode, { minTimeout: 20 });
            return { email, code };
        },
        logbookState: async () =>
            new URL((await owner.post('/me/logbook', { weightClass: 'H' })).url).searchParams.get('state'),
    };
    return make;
};
