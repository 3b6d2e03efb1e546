// The zod fields that every form and route is built from. Each message is fit to stand beside its field.
import { z } from 'zod';
import { readTimeZone } from './clubTime.js';
import { MAX_AMOUNT_PENCE, pounds, readPence, withThousands } from './money.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A field whose typed text is read by `read`, which gives null for what it cannot understand. */
export const typed = (read, message) =>
    z
        .string(message)
        .max(500, message)
        .transform((value, context) => {
            const result = read(value);
            if (result === null) context.issues.push({ code: 'custom', message, input: value });
            return result ?? z.NEVER;
        });

export const anyText = (maxLength, message = 'This must be text.') =>
    z
        .string(message)
        .trim()
        .max(maxLength, `Keep this to ${withThousands(maxLength)} characters.`)
        .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved.');

export const text = (maxLength, whenEmpty) => anyText(maxLength, whenEmpty).min(1, whenEmpty);

/** Blank text becomes null. An absent field stays absent, so an edit leaves it alone. */
export const optionalText = (maxLength) =>
    anyText(maxLength)
        .transform((value) => value || null)
        .nullish();

export const id = z.guid('Choose one from the list.').toLowerCase();

export const flag = z.boolean('This must be on or off.');

export const oneOf = (values) => z.enum(values, `Choose one of: ${values.join(', ')}.`);

export const whole = (min, max) => {
    const message = `Enter a whole number from ${withThousands(min)} to ${withThousands(max)}.`;
    return z.int(message).min(min, message).max(max, message);
};

const inLivingYears = [(value) => value >= '1900' && value < '2200', 'Enter a year from 1900 to 2199.'];

export const day = z.iso
    .date({ error: ({ input }) => (input ? 'Enter a real date.' : 'Choose a date.') })
    .refine(...inLivingYears);

export const instant = z.iso
    .datetime({ offset: true, error: 'Enter a real date and time.' })
    .refine(...inLivingYears)
    .transform((value) => new Date(value).toISOString());

export const pence = (min = 1) => {
    const message = `Enter an amount from ${pounds(min)} to ${pounds(MAX_AMOUNT_PENCE)}.`;
    return z.int(message).min(min, message).max(MAX_AMOUNT_PENCE, message);
};

export const typedPounds = (min) => typed(readPence, 'Enter pounds and pence, such as 5 or 5.50.').pipe(pence(min));

export const timeZone = typed(readTimeZone, 'Enter a time zone such as Europe/London.');

/** The first message for each field of a failed parse, keyed by its dotted path. */
export const messagesByField = (error) =>
    Object.fromEntries([...error.issues].reverse().map((issue) => [issue.path.join('.') || 'body', issue.message]));
