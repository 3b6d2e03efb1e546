import { readNewest } from '../../database/paging.js';
import { sql, when } from '../../database/sql.js';

const keptName = (column) => sql`(SELECT coalesce(kept_name, name) FROM members WHERE id = ${column})`;

// A message's author never sees its report, even as an officer.
const reportsFor = (officer) => sql`
    SELECT message_reports.*, message_id AS message_ref, message.*, ${keptName(sql`author_id`)} AS author_name,
        ${keptName(sql`reporter_id`)} AS reporter_name, ${keptName(sql`officer_id`)} AS officer_name
    FROM message_reports,
    LATERAL (
        SELECT channel_id, channels.name AS channel_name, messages.created_at AS sent_at, overseen,
            removed AS message_removed
        FROM messages JOIN channels ON channels.id = channel_id WHERE messages.id = message_id
    ) message
    WHERE club_id = ${officer.clubId} AND author_id <> ${officer.id}`;

export const findReport = (db, officer, id) => db.row(sql`${reportsFor(officer)} AND id = ${id}`);

export const listReports = (db, officer, { status, ...page }) =>
    readNewest(db, sql`${reportsFor(officer)} ${when(status, sql`AND status = ${status}`)}`, page);

export const countReportsThisHour = (db, reporterId) =>
    db.row(sql`
        SELECT count(*) FROM message_reports WHERE reporter_id = ${reporterId} AND created_at > now() - interval '1 hour'`);

/** The same report sent again keeps the first one's id. */
export const insertReport = (db, { id, message, reporterId, reason }) =>
    db.row(sql`
        INSERT INTO message_reports (id, club_id, message_id, author_id, body, reporter_id, reason)
        VALUES (${id}, ${message.clubId}, ${message.id}, ${message.authorId}, ${message.body}, ${reporterId}, ${reason})
        ON CONFLICT (reporter_id, message_id, reason) DO UPDATE SET body = excluded.body RETURNING id`);

export const saveReportStatus = (db, id, status, officerId) =>
    db.rows(sql`
        UPDATE message_reports SET status = ${status}, officer_id = ${officerId}, reviewed_at = now() WHERE id = ${id}`);
