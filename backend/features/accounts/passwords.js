import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../support/secrets.js';

// Keyboards differ in how they compose an accented letter.
const normalised = (password) => password.normalize('NFKC');

/** Uses argon2id, the library's default. */
export const hashPassword = (password) => hash(normalised(password));

const decoyHash = await hashPassword(randomToken());

/** Takes as long with no hash as with one, so that timing does not tell who has an account. */
export const passwordMatches = (passwordHash, password) => verify(passwordHash ?? decoyHash, normalised(password));
