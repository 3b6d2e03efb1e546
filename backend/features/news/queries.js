import { readNewest } from '../../database/paging.js';
import { sql } from '../../database/sql.js';

const COLUMNS = sql`*, (SELECT name FROM members WHERE id = author_id) AS author_name`;

export const insertPost = (db, author, { title, body }) =>
    db.row(sql`
        INSERT INTO news_posts (club_id, author_id, title, body)
        VALUES (${author.clubId}, ${author.id}, ${title}, ${body}) RETURNING ${COLUMNS}`);

export const listPosts = (db, clubId, page) =>
    readNewest(db, sql`SELECT ${COLUMNS} FROM news_posts WHERE club_id = ${clubId}`, page);

export const findPost = (db, clubId, id) =>
    db.row(sql`SELECT ${COLUMNS} FROM news_posts WHERE club_id = ${clubId} AND id = ${id}`);

export const updatePost = (db, clubId, id, { title = null, body = null }) =>
    db.row(sql`
        UPDATE news_posts SET title = coalesce(${title}, title), body = coalesce(${body}, body), edited_at = now()
        WHERE club_id = ${clubId} AND id = ${id} RETURNING ${COLUMNS}`);

export const deletePost = (db, clubId, id) =>
    db.row(sql`DELETE FROM news_posts WHERE club_id = ${clubId} AND id = ${id} RETURNING id`);
