import { z } from 'zod';
import { text } from './fields.js';

const PASSWORD_LENGTH = 'Use 10 to 200 characters.';

export const email = text(254, 'Enter your e-mail address.')
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'That does not look like an e-mail address.' }));

export const newPassword = z.string(PASSWORD_LENGTH).min(10, PASSWORD_LENGTH).max(200, PASSWORD_LENGTH);

export const knownPassword = z.string('Enter your password.').min(1, 'Enter your password.').max(200, PASSWORD_LENGTH);

export const personName = text(80, 'Enter your name.');

export const registration = z.object({ name: personName, email, password: newPassword });

export const credentials = z.object({ email, password: knownPassword });
