import assert from 'node:assert/strict';
import { eventually } from './checks.js';

export const keptOnDisk = (phone, pattern) => eventually(async () => assert.match(await phone.saved(), pattern));

export const signIn = async (phone, { email, password }) => {
    await phone.type('E-mail', email);
    await phone.type('Password', password);
    await phone.tap('Sign in');
};

export const withdraw = async (phone) => {
    await phone.tap('Withdraw');
    await phone.see(/^Withdraw from this/);
    await phone.tap('Withdraw');
};
