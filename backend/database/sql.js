import sql, { empty, join, raw } from 'sql-template-tag';
import { snakeCase } from '../support/casing.js';

export { sql };

const column = (field) => raw(`"${snakeCase(field)}"`);

/** A constant written into the statement's text. Given as a value, it would have the statement planned on every run. */
export const constant = (number) => raw(number.toFixed());

export const when = (condition, fragment) => (condition ? fragment : empty);

/**
 * Rows as a table called `given`, so that one statement serves any number of them.
 * `types` names each field's SQL type. The column `position` counts the rows from 1.
 */
export const given = (rows, types) => {
    const fields = Object.keys(types);
    const arrays = fields.map((field) => sql`${rows.map((row) => row[field] ?? null)}::${raw(types[field])}[]`);
    return sql`unnest(${join(arrays)}) WITH ORDINALITY AS given(${join(fields.map(column))}, position)`;
};

/** `column = value` for each of the named fields of a record. */
export const assignments = (record, fields) => join(fields.map((field) => sql`${column(field)} = ${record[field]}`));
