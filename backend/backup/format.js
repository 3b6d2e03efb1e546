// A backup is gzipped JSON, one record a line: {format, migrations}, then any number of {table, columns, rows} with
// every value as PostgreSQL's own text, then {sequences, jobs}. Later releases must keep reading it.
export const FORMAT = 1;

/** Each table worth keeping, with the SQL type of each of its columns. */
export const describeTables = async (db) => {
    const { rows } = await db.query(`
        SELECT relname AS name, json_object_agg(attname, format_type(atttypid, atttypmod) ORDER BY attnum) AS types
        FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
        WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relpersistence = 'p'
            AND relname <> 'migrations' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
        GROUP BY relname ORDER BY relname`);
    return new Map(rows.map(({ name, types }) => [name, types]));
};

export const listMigrations = async (db) =>
    (await db.query('SELECT name FROM migrations ORDER BY id')).rows.map((row) => row.name);
