import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeHome } from './home.js';

const HOUR = 3_600_000;
const session = (id, hour, state = null, fields = {}) => ({
    id,
    start: hour * HOUR,
    end: (hour + 2) * HOUR,
    status: 'scheduled',
    myAnswer: { state },
    ...fields,
});
const arrange = (sessions, options) => arrangeHome(sessions, { now: 10 * HOUR, ...options });
const idsOf = (sessions) => sessions.map(({ id }) => id).join('');

test('the top card is the earliest signed-up session that is neither cancelled nor over', () => {
    const home = arrange([
        session('a', 7, 'signed_up'),
        session('b', 9, 'signed_up', { status: 'cancelled' }),
        session('c', 11),
        session('d', 12, 'signed_up'),
    ]);
    assert.deepEqual([home.top.id, idsOf(home.following), idsOf(home.cancelled)], ['d', 'c', 'b']);
});

test('failing that, it is the earliest still to start that was not declined, followed by three more', () => {
    const states = [null, 'unavailable', 'withdrawn', null, null, null];
    const home = arrange(states.map((state, index) => session('abcdef'[index], 10 + index, state)));
    assert.deepEqual([home.top.id, idsOf(home.following)], ['d', 'bce']);
});

test('the top card does not jump away as the member answers it', () => {
    assert.equal(arrange([session('a', 11, 'unavailable'), session('b', 12)], { heldId: 'a' }).top.id, 'a');
});

test("a chosen squad hides other squads' sessions, unless the member signed up", () => {
    const junior = { squad: 'Junior' };
    const home = arrange([session('a', 11, null, junior), session('b', 12), session('c', 13, 'signed_up', junior)], {
        squad: 'Senior',
    });
    assert.deepEqual([home.top.id, idsOf(home.following)], ['c', 'b']);
});
