import { messagesByField } from '../../rules/fields.js';

const STATUSES = {
    invalid: 400,
    signed_out: 401,
    wrong_credentials: 401,
    not_allowed: 403,
    not_found: 404,
    too_large: 413,
    key_reused: 422,
    slow_down: 429,
    server_error: 500,
    not_set_up: 503,
    unavailable: 503,
};

/** A "no" that a member can read. Any code without a status of its own is a club rule, and so a 409. */
export class Refusal extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.code = code;
        this.status = STATUSES[code] ?? 409;
        this.body = { code, message, ...details };
    }
}

export const invalid = (fields) => new Refusal('invalid', Object.values(fields).at(-1), { fields });

export const signedOut = () => new Refusal('signed_out', 'Sign in to carry on.');

export const notAllowed = (message = 'Your role in the club does not allow this.') =>
    new Refusal('not_allowed', message);

export const notFound = (thing) => new Refusal('not_found', `We could not find that ${thing}.`);

export const found = (record, thing) => {
    if (!record) throw notFound(thing);
    return record;
};

export const parsed = (schema, input) => {
    const { data, error } = schema.safeParse(input);
    if (error) throw invalid(messagesByField(error));
    return data;
};
