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
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
    MAIL_FROM: z.string().optional(),
    PUSH_GATEWAY: z.string().optional(),
    CARD_GATEWAY: z.string().optional(),
    RIVER_API_URL: webAddress.optional(),
    WEATHER_API_URL: webAddress.optional(),
    WEATHER_API_KEY: z.string().optional(),
    LOGBOOK_URL: webAddress.optional(),
    LOGBOOK_CLIENT_ID: z.string().optional(),
    LOGBOOK_CLIENT_SECRET: z.string().optional(),
    LOGBOOK_TOKEN_KEY: z.string().min(32, 'must be at least 32 random characters').optional(),
    APPLE_URL: webAddress.default('https://appleid.apple.com'),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().optional(),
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
