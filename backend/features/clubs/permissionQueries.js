import { ACTIONS, roleHolds, ROLES } from '../../../rules/permissions.js';
import { wholeList } from '../../database/paging.js';
import { sql } from '../../database/sql.js';

/** Every role against every action, whether by default or by the club's choice. */
export const listPermissions = async (db, clubId) => {
    const overrides = await db.rows(sql`SELECT * FROM permissions WHERE club_id = ${clubId}`);
    const ofRole = (role) =>
        ACTIONS.map((action) => ({ clubId, role, action, allowed: roleHolds(role, action, overrides) }));
    return wholeList(ROLES.flatMap(ofRole));
};

export const savePermission = (db, clubId, { role, action, allowed }) =>
    db.rows(sql`
        INSERT INTO permissions (club_id, role, action, allowed) VALUES (${clubId}, ${role}, ${action}, ${allowed})
        ON CONFLICT (club_id, role, action) DO UPDATE SET allowed = excluded.allowed`);
