import { hash, randomBytes, randomInt } from 'node:crypto';

// No 0, O, 1, I or L: codes are read aloud and copied from noticeboards.
const UNMISTAKABLE = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const randomCode = (length, alphabet = UNMISTAKABLE) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const randomToken = () => randomBytes(32).toString('base64url');

export const digest = (secret) => hash('sha256', secret, 'base64url');
