import { sql } from '../../database/sql.js';

/** The figures of Club admin. Under `member`, `roleCounts` counts only those with no other role. */
export const readOverview = (db, clubId, today) =>
    db.row(sql`
        WITH alike AS (
            SELECT status, roles, count(*) AS people,
                count(*) FILTER (WHERE birth_date > (SELECT (${today}::date - interval '18 years')::date)) AS juniors
            FROM members WHERE club_id = ${clubId} GROUP BY status, roles
        )
        SELECT
            (SELECT coalesce(sum(people), 0)::int FROM alike WHERE status = 'pending') AS waiting_count,
            (SELECT sum(juniors)::int FROM alike WHERE status = 'active') AS junior_count,
            (
                SELECT json_object_agg(role, sum) FROM (
                    SELECT role, sum(people) FROM alike, unnest(roles) role
                    WHERE status = 'active' AND (role <> 'member' OR cardinality(roles) = 1) GROUP BY role
                ) held
            ) AS role_counts,
            EXISTS (SELECT FROM sessions WHERE club_id = ${clubId}) AS has_sessions,
            EXISTS (SELECT FROM boats WHERE club_id = ${clubId}) AS has_boats`);
