import { z } from 'zod';
import { anyText, id, instant, typed, whole } from '../../rules/fields.js';
import { constant, sql, when } from './sql.js';

const USUAL_PAGE = 100;
const LARGEST_PAGE = 500;
const FETCH_SIZES = [20, 50, USUAL_PAGE, LARGEST_PAGE];

const readCursor = (position) => (cursor) => {
    try {
        return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        return null;
    }
};

/** The query of a list route: its `filters`, a `limit`, and a `cursor` that holds a `position` in the list's order. */
export const pagedQuery = (filters = {}, position = z.int().min(0)) =>
    z.object({
        ...filters,
        limit: z.coerce.number('Enter a number.').pipe(whole(1, LARGEST_PAGE)).default(USUAL_PAGE),
        cursor: typed(readCursor(position), 'Pass back the cursor exactly as it came.').optional(),
    });

/** Enough rows for a page, and one more to show whether another follows. Few sizes make few statements. */
export const pageLimit = (limit) => sql`LIMIT ${constant(FETCH_SIZES.find((size) => size >= limit) + 1)}`;

/** Runs an ordered statement for one page of `{items, next}`. */
export const readPage = async (db, statement, { limit }, positionOf = (row) => row.seq) => {
    const rows = await db.rows(sql`${statement} ${pageLimit(limit)}`);
    const items = rows.slice(0, limit);
    const position = rows.length > limit && JSON.stringify(positionOf(items.at(-1)));
    return { items, next: position ? Buffer.from(position).toString('base64url') : null };
};

/** A page, newest first, of a statement that ends in a WHERE clause and has one `seq` column. */
export const readNewest = (db, statement, page) =>
    readPage(db, sql`${statement} ${when(page.cursor, sql`AND seq < ${page.cursor}`)} ORDER BY seq DESC`, page);

export const BY_NAME = z.tuple([anyText(80), id]);

/** A page, in order of name, of a statement that ends in a WHERE clause. Its cursor is `BY_NAME`. */
export const readByName = (db, statement, { cursor, limit }) =>
    readPage(
        db,
        sql`${statement} ${when(cursor, sql`AND (lower(name), id) > (lower(${cursor?.[0]}), ${cursor?.[1]})`)}
            ORDER BY lower(name), id`,
        { limit },
        (row) => [row.name, row.id],
    );

export const BY_START = z.tuple([instant, id]);

/** The same, in order of start. Its cursor is `BY_START`. */
export const readByStart = (db, statement, { cursor, limit }) =>
    readPage(
        db,
        sql`${statement} ${when(cursor, sql`AND (start, id) > (${cursor?.[0]}, ${cursor?.[1]})`)} ORDER BY start, id`,
        { limit },
        (row) => [row.start, row.id],
    );

export const wholeList = (items) => ({ items, next: null });
