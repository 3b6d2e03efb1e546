import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gapsInWords, inBoat, lineUpChanges, moveMember } from './lineUp.js';

const four = { id: 'four', boatId: 'otter', places: { 0: 'sam', 1: 'isla', 4: 'owen' } };
const single = { id: 'single', boatId: 'wren', places: { 1: 'zoe' } };
const placesAfter = (memberId, to) => moveMember([four, single], memberId, to).map((crew) => crew.places);

test('moving onto a taken seat swaps the two, within a boat or between boats', () => {
    assert.deepEqual(placesAfter('isla', { crewId: 'four', seat: 0 })[0], { 0: 'isla', 1: 'sam', 4: 'owen' });
    assert.deepEqual(placesAfter('zoe', { crewId: 'four', seat: 4 }), [{ ...four.places, 4: 'zoe' }, { 1: 'owen' }]);
    assert.deepEqual(placesAfter('zoe', { crewId: 'single', seat: 1 })[1], single.places);
});

test("someone from the bank sends the seat's occupant there", () => {
    assert.deepEqual(placesAfter('meg', { crewId: 'single', seat: 1 }), [four.places, { 1: 'meg' }]);
    assert.deepEqual(placesAfter('zoe'), [four.places, {}]);
});

test('a change of boat keeps those who still have a place', () => {
    assert.deepEqual(inBoat(four, { id: 'grebe', class: '2-' }), {
        id: 'four',
        boatId: 'grebe',
        places: { 1: 'isla' },
    });
});

test('a save names only the crews that changed', () => {
    assert.deepEqual(lineUpChanges([four, single], [four]), { crews: [], removedIds: ['single'] });
    assert.deepEqual(lineUpChanges([four], [four, single]).crews, [
        { id: undefined, boatId: 'wren', seats: [{ seat: 1, memberId: 'zoe' }], coxId: null },
    ]);
});

test("a part-filled boat's warning names its gaps", () => {
    assert.equal(gapsInWords(four, '4+'), '4 seats, 2 rowers. Seats 2 and 3 are empty.');
    assert.equal(gapsInWords(single, '2+'), '2 seats, 1 rower. Seat 2 is empty. No cox.');
    assert.equal(gapsInWords(single, '1x'), null);
});
