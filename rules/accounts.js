import { z } from 'zod';
import { optionalText, text, typed } from './fields.js';

const PASSWORD_LENGTH = 'Use 10 to 200 characters.';
const FROM_APPLE = 'Apple did not confirm who you are. Try again.';

export const RESET_CODE = { digits: 8, minutes: 15, tries: 5 };

/** Apple gives a name only once. An account that missed it has this one until its holder joins a club. */
export const UNNAMED = 'New member';

const email = text(254, 'Enter your e-mail address.')
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'That does not look like an e-mail address.' }));

const newPassword = z.string(PASSWORD_LENGTH).min(10, PASSWORD_LENGTH).max(200, PASSWORD_LENGTH);

const knownPassword = z.string('Enter your password.').min(1, 'Enter your password.').max(200, PASSWORD_LENGTH);

const readResetCode = (pasted) => {
    const code = pasted.replace(/[\s-]/g, '');
    return code.length === RESET_CODE.digits && /^\d+$/.test(code) ? code : null;
};

export const LONGEST_NAME = 80;

export const naming = z.object({ name: text(LONGEST_NAME, 'Enter your name.') });

export const registration = naming.extend({ email, password: newPassword });

export const credentials = z.object({ email, password: knownPassword });

export const appleIdentity = z.object({
    identityToken: text(8000, FROM_APPLE),
    nonce: text(500, FROM_APPLE),
    authorizationCode: optionalText(500),
    name: optionalText(80),
});

export const resetRequest = z.object({ email });

export const passwordReset = resetRequest.extend({
    code: typed(readResetCode, `Enter the ${RESET_CODE.digits} digits from the e-mail.`),
    password: newPassword,
});

export const passwordChange = z.object({ currentPassword: knownPassword, password: newPassword });
