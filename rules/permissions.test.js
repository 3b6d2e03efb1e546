import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIONS, isJuniorOn, standingOf } from './permissions.js';

const actionsOf = (roles, overrides = [], birthDate = '1990-01-01') =>
    standingOf({ status: 'active', roles, birthDate }, overrides, '2027-01-07').permissions;

test('a member is a junior until their eighteenth birthday', () => {
    assert.equal(isJuniorOn('2009-01-08', '2027-01-07'), true);
    assert.equal(isJuniorOn('2009-01-07', '2027-01-07'), false);
});

test("a club's choices replace the defaults, but an owner holds every action", () => {
    const overrides = ['member', 'owner'].map((role) => ({ role, action: 'boats.book', allowed: false }));
    assert.deepEqual(actionsOf(['member']), ['boats.book']);
    assert.deepEqual(actionsOf(['member'], overrides), []);
    assert.deepEqual(actionsOf(['owner'], overrides), ACTIONS);
});

test('a junior is never an officer', () => {
    assert.equal(actionsOf(['safeguarding', 'owner'], [], '2012-01-01').includes('safeguarding.review'), false);
});
