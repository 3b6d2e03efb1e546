import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { sql } from '../../backend/database/sql.js';
import { readFacts } from '../../backend/features/attendance/readFacts.js';
import { settleAnswer } from '../../backend/features/attendance/settleAnswer.js';
import { writeAnswers } from '../../backend/features/attendance/writeAnswers.js';
import { apiClient } from '../../dev/apiClient.js';
import { openClub } from '../../dev/openClub.js';
import { spawnServer } from '../../dev/spawnServer.js';
import { assertBooksBalance, balanceOf, eventually } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const outcomesOf = (replies) =>
    replies.reduce((counts, { body: { code = 'accepted' } }) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

describe('races between two server processes', () => {
    let processes;
    let club;
    before(async () => {
        processes = await times(2, () => spawnServer(server.environment));
        club = await openClub(server, { perOutingBilling: true });
    });
    after(() => Promise.all(processes.map((each) => each.stop())));

    const answerVia = (index, member, session, state, key = randomUUID()) =>
        apiClient(processes[index % 2].url, member).try.post(`/sessions/${session.id}/attendance`, { state }, { key });

    test('60 members race for 8 places', async () => {
        const members = await times(60, () => club.addMember({ balancePence: 3000 }));
        for (let round = 0; round < 5; round++) {
            const session = await club.addSession({ capacity: 8, feePence: 300 });
            const replies = await times(60, (index) => answerVia(index, members[index], session, 'signed_up'));
            assert.deepEqual(outcomesOf(replies), { accepted: 8, session_full: 52 });
            const { signedUpCount, fees } = await club.owner.get(`sessions/${session.id}`);
            assert.deepEqual([signedUpCount, fees.paidPence], [8, 2400]);
        }
        await assertBooksBalance(server.db);
    });

    test('one £5 balance races ten £3 outings', async () => {
        const member = await club.addMember({ balancePence: 500 });
        const sessions = await times(10, () => club.addSession({ feePence: 300 }));
        const replies = await times(10, (index) => answerVia(index, member, sessions[index], 'signed_up'));
        assert.deepEqual([outcomesOf(replies), await balanceOf(member)], [{ accepted: 1, balance_too_low: 9 }, 200]);
    });

    test('withdrawals race a cancellation, and each member is refunded once', async () => {
        const members = await times(20, () => club.addMember({ balancePence: 500 }));
        for (let round = 0; round < 10; round++) {
            const session = await club.addSession({ feePence: 300 });
            await times(20, (index) => answerVia(index, members[index], session, 'signed_up'));
            const [, replies] = await Promise.all([
                club.owner.post(`sessions/${session.id}/cancel`, { reason: 'Fog' }),
                times(20, (index) => answerVia(index, members[index], session, 'withdrawn')),
            ]);
            assert.ok(replies.every(({ status, body }) => status === 200 || body.code === 'session_cancelled'));
            assert.deepEqual(new Set(await Promise.all(members.map(balanceOf))), new Set([500]));
        }
        await assertBooksBalance(server.db);
    });

    test('one key sent five times at once has one outcome', async () => {
        const [member, session] = [
            await club.addMember({ balancePence: 900 }),
            await club.addSession({ feePence: 300 }),
        ];
        const key = randomUUID();
        const replies = await times(5, (index) => answerVia(index, member, session, 'signed_up', key));
        for (const reply of replies) assert.deepEqual(reply, replies[0]);
        assert.equal(await balanceOf(member), 600);
    });

    test('a member removed while signing up is left with no place and all their money', async () => {
        const sessions = await times(6, () => club.addSession({ feePence: 100 }));
        for (let round = 0; round < 10; round++) {
            const member = await club.addMember({ balancePence: 600 });
            const remove = () => club.owner.patch(`members/${member.id}`, { status: 'removed' });
            await Promise.all([times(6, (index) => answerVia(index, member, sessions[index], 'signed_up')), remove()]);
            assert.equal((await remove()).balancePence, 600);
        }
    });

    test('control: the same steps without their row locks oversell the last place', async () => {
        const session = await club.addSession({ capacity: 1 });
        let haveRead = 0;
        await times(2, async () => {
            const { id: userId } = await (await club.addMember()).get('/me');
            await server.db.transaction(async (db) => {
                const rows = ({ text, values }) => db.rows({ text: text.replace(/FOR NO KEY UPDATE.*/, ''), values });
                const [facts] = await readFacts({ rows }, [
                    { userId, sessionId: session.id, request: { state: 'signed_up' } },
                ]);
                haveRead += 1;
                await eventually(() => assert.equal(haveRead, 2));
                await writeAnswers(db, [settleAnswer(facts, Date.now())], Date.now());
            });
        });
        assert.deepEqual(await server.db.row(sql`SELECT count(*) FROM attendance WHERE session_id = ${session.id}`), {
            count: 2,
        });
    });
});
