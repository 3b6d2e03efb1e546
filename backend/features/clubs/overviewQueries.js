import { sql } from '../../database/sql.js';

const activeIn = (clubId) => sql`FROM members WHERE club_id = ${clubId} AND status = 'active'`;

/** The figures of Club admin. Under `member`, `roleCounts` counts only those with no other role. */
export const readOverview = (db, clubId, today) =>
    db.row(sql`
        SELECT
            (SELECT count(*) FROM members WHERE club_id = ${clubId} AND status = 'pending') AS waiting_count,
            (
                SELECT count(*) ${activeIn(clubId)} AND birth_date > (SELECT (${today}::date - interval '18 years')::date)
            ) AS junior_count,
            (
                WITH holders AS (SELECT roles ${activeIn(clubId)} AND cardinality(roles) > 1)
                SELECT json_object_agg(role, count) FROM (
                    SELECT role, count(*) FROM holders, unnest(roles) role WHERE role <> 'member' GROUP BY role
                    UNION ALL SELECT 'member', count(*) - (SELECT count(*) FROM holders) ${activeIn(clubId)}
                ) held WHERE count > 0
            ) AS role_counts,
            EXISTS (SELECT FROM sessions WHERE club_id = ${clubId}) AS has_sessions,
            EXISTS (SELECT FROM boats WHERE club_id = ${clubId}) AS has_boats`);
