/** Those of `fields` that differ from `record`, so that an edit leaves alone what it did not touch. */
export const changedFrom = (record, fields) =>
    Object.fromEntries(
        // As JSON, a stored date equals the text of the same instant.
        Object.entries(fields).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name])),
    );
