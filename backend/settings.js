import { z } from 'zod';
import { messagesByField } from '../rules/fields.js';
import { camelCase } from './support/casing.js';

const count = (min, max) => {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const address = (protocol, example) => z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://example.org').transform((url) => url.replace(/\/+$/, ''));

const variables = z.object({
    PORT: count(0, 65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/stakeboat')
        .optional(),
    PUBLIC_URL: webAddress.optional(),
    // Express reads a number as a count of proxies, and text as their addresses.
    TRUST_PROXY: z.union([count(0, 10), z.stringbool().transform(Number), z.string()]).default(0),
    REQUESTS_PER_MINUTE: count(1, 1_000_000_000).default(1200),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Checks the environment and gives its settings in camelCase. A blank variable counts as unset. */
export const readSettings = (environment = process.env) => {
    const given = Object.entries(environment).filter(([, value]) => String(value ?? '').trim() !== '');
    const { data, error } = variables.safeParse(Object.fromEntries(given));
    if (error) {
        const faults = Object.entries(messagesByField(error)).map(([name, message]) => `${name}: ${message}`);
        throw new Error(`Check these settings.\n${faults.join('\n')}`);
    }
    return Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name.toLowerCase()), value]));
};
