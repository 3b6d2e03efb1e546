import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passwordReset, registration } from './accounts.js';

const rower = { name: 'Jamie Reid', email: 'jamie@example.com', password: 'x'.repeat(10) };

test('a password has 10 to 200 characters, and keeps its spaces', () => {
    const accepted = (length) => registration.safeParse({ ...rower, password: 'x'.repeat(length) }).success;
    assert.deepEqual([9, 10, 200, 201].map(accepted), [false, true, true, false]);
    assert.equal(registration.parse({ ...rower, password: ` ${rower.password} ` }).password, ` ${rower.password} `);
});

test('a reset code is read with spaces or a dash, and keeps its leading zeros', () => {
    const read = (code) => passwordReset.safeParse({ ...rower, code }).data?.code;
    assert.deepEqual([' 0012 3456\n', '0012-3456'].map(read), ['00123456', '00123456']);
    assert.deepEqual(['1234567', '123456789', '1234567x'].filter(read), []);
});
