import { camelCase } from '../support/casing.js';

const namesByText = new Map();

// A named statement is parsed once a connection. Values never enter the text, so there are few names.
const named = ({ text, values }) => {
    if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
    return { name: namesByText.get(text), text, values, rowMode: 'array' };
};

const asRecords = ({ fields, rows }) => {
    const names = fields.map((field) => camelCase(field.name));
    return rows.map((values) => {
        const record = {};
        names.forEach((name, index) => (record[name] = values[index]));
        return record;
    });
};

/** `rows` and `row`, which run an sql`` statement through `query` and give camelCase records. */
export const statementRunners = (query) => {
    const rows = async (statement) => asRecords(await query(named(statement)));
    return { rows, row: async (statement) => (await rows(statement))[0] };
};
