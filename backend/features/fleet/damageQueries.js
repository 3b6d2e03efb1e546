import { readNewest } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';

/** A report counts once its photo has arrived, but an unsafe one shows before that. */
export const SHOWS_ON_BOAT = sql`(photo_key IS NOT NULL OR severity = 'unsafe')`;

const REPORTS = sql`
    SELECT damage_reports.*, (SELECT name FROM members WHERE id = reporter_id) AS reporter_name FROM damage_reports`;

export const findReport = (db, clubId, id) => db.row(sql`${REPORTS} WHERE club_id = ${clubId} AND id = ${id}`);

/** A report in any club of which the account is an active member. */
export const findReportFor = (db, userId, id) =>
    db.row(sql`
        ${REPORTS} WHERE id = ${id}
        AND club_id IN (SELECT club_id FROM members WHERE user_id = ${userId} AND status = 'active')`);

export const listReports = (db, clubId, { boatId, ...page }) =>
    readNewest(
        db,
        sql`${REPORTS} WHERE club_id = ${clubId} AND ${SHOWS_ON_BOAT} ${when(boatId, sql`AND boat_id = ${boatId}`)}`,
        page,
    );

export const insertReport = (db, member, { boatId, description, severity }) =>
    db.row(sql`
        INSERT INTO damage_reports (club_id, boat_id, reporter_id, description, severity)
        VALUES (${member.clubId}, ${boatId}, ${member.id}, ${description}, ${severity})
        RETURNING id`);

export const markReport = (db, id, status) =>
    db.rows(sql`UPDATE damage_reports SET status = ${status} WHERE id = ${id}`);

export const resolveUnsafeReports = (db, boatId) =>
    db.rows(sql`
        UPDATE damage_reports SET status = 'resolved'
        WHERE boat_id = ${boatId} AND status <> 'resolved' AND severity = 'unsafe' AND photo_key IS NOT NULL`);

export const storePhoto = (db, id, { full, small }) =>
    db.row(sql`
        WITH photo AS (INSERT INTO photos (full_size, small_size) VALUES (${full}, ${small}) RETURNING key)
        UPDATE damage_reports SET photo_key = photo.key FROM photo WHERE id = ${id} RETURNING photo_key`);

export const findPhoto = (db, key, size) =>
    db.row(sql`SELECT ${size === 'small' ? sql`small_size` : sql`full_size`} AS jpeg FROM photos WHERE key = ${key}`);
