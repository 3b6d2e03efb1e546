import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { bookBoat } from '../../backend/features/fleet/bookBoat.js';
import { apiClient } from '../../dev/apiClient.js';
import { drawnPhoto, reportDamage, sendPhoto, startReport } from '../../dev/damagePhotos.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { moveBooking, openBoathouse } from '../support/boathouse.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

const ROUNDS = 20;

const assertOnly = (replies, code) =>
    assert.deepEqual(
        replies.filter(({ status, body }) => status >= 300 && body.code !== code),
        [],
    );

describe('races for boats and seats, between two server processes', () => {
    let second;
    let boathouse;
    let rowers;
    before(async () => {
        [second, boathouse] = await Promise.all([spawnServer(server.environment), openBoathouse(server)]);
        const joined = await Promise.all(Array.from({ length: 20 }, () => boathouse.club.addMember()));
        rowers = joined.map((rower, index) => (index % 2 ? rower : { ...rower, ...apiClient(second.url, rower) }));
    });
    after(() => second.stop());

    const heldBookings = async (filter) => (await boathouse.owner.get(`bookings?${filter}&current=true`)).items;

    test('20 members race for one single', async () => {
        const { wren, book } = boathouse;
        for (let round = 1; round <= ROUNDS; round++) {
            const replies = await Promise.all(
                rowers.map((rower, index) => book(rower, round + index / 100, round + 0.5)),
            );
            assertOnly(replies, 'overlap');
            assert.equal((await heldBookings(`boatId=${wren.id}`)).length, round);
        }
    });

    test('an unsafe report races bookings, and leaves none standing', async () => {
        const { jamie, addBoat, book } = boathouse;
        const photo = await drawnPhoto();
        for (let round = 0; round < ROUNDS; round++) {
            const boat = await addBoat('Tern', '2x');
            const report = await startReport(jamie, boat);
            let hour = 0;
            let isSending = true;
            const keepBooking = async (rower) => {
                while (isSending) assertOnly([await book(rower, ++hour, hour + 1, boat)], 'boat_unavailable');
            };
            const sending = sendPhoto(jamie, report, photo).finally(() => (isSending = false));
            const [sent] = await Promise.all([
                sending,
                ...rowers
                    .slice(round % 16)
                    .slice(0, 4)
                    .map(keepBooking),
            ]);
            assert.deepEqual([sent.status, await heldBookings(`boatId=${boat.id}`)], [200, []]);
        }
    });

    test('seating races a withdrawal, and never seats someone who has left', async () => {
        const { club, owner, addBoat, at, seat } = boathouse;
        const [boat, [leaver, stayer]] = [await addBoat('Grebe', '2-'), rowers];
        for (let round = 1; round <= ROUNDS; round++) {
            const session = await club.addSession({ start: at(round * 2) });
            await Promise.all([leaver, stayer].map((rower) => rower.answer(session, 'signed_up')));
            const replies = await Promise.all([
                seat(session, boat, [leaver, stayer]),
                leaver.try.post(`/sessions/${session.id}/attendance`, { state: 'withdrawn' }),
            ]);
            assertOnly(replies, 'not_signed_up');
            const { crews } = await owner.get(`sessions/${session.id}`);
            const seatedIds = crews.flatMap(({ seats }) => seats.map(({ memberId }) => memberId));
            assert.deepEqual(seatedIds, replies[0].status === 201 ? [stayer.id] : []);
        }
    });

    test('two members race to take one boat out', async () => {
        const { addBoat, book } = boathouse;
        for (let round = 0; round < ROUNDS; round++) {
            const boat = await addBoat('Swift', '1x');
            const booked = [await book(rowers[0], 0, 0.4, boat), await book(rowers[1], 0.4, 1, boat)];
            const replies = await Promise.all(booked.map(({ body }, index) => moveBooking(rowers[index], body, 'out')));
            assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
        }
    });

    test('a member removed while booking is left holding no boat', async () => {
        const { owner, book } = boathouse;
        for (const rower of rowers.slice(10)) {
            const remove = owner.try.patch(`members/${rower.id}`, { status: 'removed' });
            assertOnly(
                await Promise.all([remove, ...[50, 51, 52, 53].map((hour) => book(rower, hour, hour + 1))]),
                'not_found',
            );
            assert.deepEqual(await heldBookings(`memberId=${rower.id}`), []);
        }
    });

    test("control: without the boat's lock, an unsafe boat stays booked", async () => {
        const { club, jamie, zoe, addBoat, at } = boathouse;
        const boat = await addBoat('Otter', '4+');
        await server.db.transaction((db) => {
            const rows = ({ text, values }) => db.rows({ text: text.replace('FOR NO KEY UPDATE', ''), values });
            const row = async (statement) => {
                if (statement.text.includes('INSERT INTO bookings')) await reportDamage(jamie, boat);
                return db.row(statement);
            };
            const body = { boatId: boat.id, start: at(1), end: at(2) };
            return bookBoat({
                db: { ...db, rows, row },
                club: { id: club.id, bookingEnabled: true },
                member: zoe,
                body,
            });
        });
        assert.equal((await zoe.get(`boats/${boat.id}`)).status, 'out_of_service');
        assert.equal((await heldBookings(`boatId=${boat.id}`)).length, 1);
    });
});
