import { sql } from '../../database/sql.js';

/** The figures of Club admin. Under `member`, `roleCounts` counts only those with no other role. */
export const readOverview = (db, clubId, today) =>
    db.row(sql`
        WITH active AS (SELECT roles, birth_date FROM members WHERE club_id = ${clubId} AND status = 'active')
        SELECT
            (SELECT count(*) FROM members WHERE club_id = ${clubId} AND status = 'pending') AS waiting_count,
            (SELECT count(*) FROM active WHERE birth_date > ${today}::date - interval '18 years') AS junior_count,
            (
                SELECT json_object_agg(role, count) FROM (
                    SELECT role, count(*) FROM active, unnest(roles) role
                    WHERE role <> 'member' OR cardinality(roles) = 1 GROUP BY role
                ) held
            ) AS role_counts,
            EXISTS (SELECT FROM sessions WHERE club_id = ${clubId}) AS has_sessions,
            EXISTS (SELECT FROM boats WHERE club_id = ${clubId}) AS has_boats`);
