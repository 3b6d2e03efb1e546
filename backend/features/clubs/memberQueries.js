import { clubTime } from '../../../rules/clubTime.js';
import { may, roleHolds, ROLES, standingOf } from '../../../rules/permissions.js';
import { readByName } from '../../database/paging.js';
import { assignments, given, sql, when } from '../../database/sql.js';

const OVERRIDES = sql`(SELECT coalesce(json_agg(permissions), '[]') FROM permissions WHERE club_id = clubs.id)`;

const MEMBERSHIPS = sql`
    SELECT members.id, members.club_id, members.user_id, members.name, members.status, members.roles,
        members.birth_date, members.balance_pence, members.payment_reference,
        clubs.name AS club_name, clubs.time_zone, clubs.per_outing_billing, clubs.booking_enabled,
        ${OVERRIDES} AS overrides
    FROM members JOIN clubs ON clubs.id = members.club_id`;

const COLUMNS = sql`
    *, (SELECT email FROM users WHERE id = user_id),
    ARRAY(SELECT blocked_id FROM blocks WHERE member_id = members.id) AS blocked_ids`;

const withStanding = ({ overrides, ...member }) => ({
    ...member,
    ...standingOf(member, overrides, clubTime(member.timeZone).day()),
});

export const listMemberships = async (db, userId) => {
    const rows = await db.rows(sql`
        ${MEMBERSHIPS} WHERE members.user_id = ${userId} AND members.status <> 'removed' ORDER BY members.joined_at`);
    return rows.map(withStanding);
};

/** An active member with their permissions, and the settings of their club that most requests need. */
export const findMembership = async (db, userId, clubId) => {
    const row = await db.row(sql`
        ${MEMBERSHIPS} WHERE members.user_id = ${userId} AND members.club_id = ${clubId} AND members.status = 'active'`);
    if (!row) return null;
    const { clubName: name, timeZone, perOutingBilling, bookingEnabled } = row;
    return { member: withStanding(row), club: { id: clubId, name, timeZone, perOutingBilling, bookingEnabled } };
};

/** The active members who hold an action, such as the treasurers for 'payments.manage'. */
export const listHolders = async (db, clubId, action) => {
    const { overrides } = await db.row(sql`SELECT ${OVERRIDES} AS overrides FROM clubs WHERE id = ${clubId}`);
    const roles = ROLES.filter((role) => roleHolds(role, action, overrides));
    const rows = await db.rows(sql`
        ${MEMBERSHIPS} WHERE members.club_id = ${clubId} AND members.status = 'active' AND members.roles && ${roles}`);
    return rows.map(withStanding).filter((member) => may(member, action));
};

export const findMember = (db, clubId, id) =>
    db.row(sql`SELECT ${COLUMNS} FROM members WHERE club_id = ${clubId} AND id = ${id}`);

export const findMemberByAccount = (db, clubId, userId) =>
    db.row(sql`SELECT * FROM members WHERE club_id = ${clubId} AND user_id = ${userId}`);

/** A member's lock guards their status, their balance and all of their charges. */
export const lockMembers = (db, clubId, ids) =>
    db.rows(sql`SELECT * FROM members WHERE club_id = ${clubId} AND id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`);

/** Locks the active member behind each `{userId, sessionId}`. */
export const lockAnsweringMembers = (db, askers) =>
    db.rows(sql`
        SELECT id, club_id, user_id, name, balance_pence FROM members
        WHERE status = 'active' AND id = ANY(ARRAY(SELECT member_id FROM (${membersBehind(askers)}) asker))
        ORDER BY id FOR NO KEY UPDATE`);

/** A subquery of `session_id` and `member_id` for each `{userId, sessionId}`. */
export const membersBehind = (askers) => sql`
    SELECT given.session_id, (
        SELECT id FROM members
        WHERE user_id = given.user_id AND club_id = (SELECT club_id FROM sessions WHERE id = given.session_id)
    ) AS member_id
    FROM ${given(askers, { userId: 'uuid', sessionId: 'uuid' })} OFFSET 0`;

export const listMembers = (db, clubId, { status, role, search, ...page }) =>
    readByName(
        db,
        sql`SELECT ${COLUMNS} FROM members WHERE club_id = ${clubId}
            ${status ? sql`AND status = ${status}` : sql`AND status <> 'removed'`}
            ${when(role, role === 'any' ? sql`AND cardinality(roles) > 1` : sql`AND ${role} = ANY(roles)`)}
            ${when(search, sql`AND strpos(lower(name), lower(${search})) > 0`)}`,
        page,
    );

export const listActiveIds = async (db, clubId) => {
    const members = await db.rows(sql`SELECT id FROM members WHERE club_id = ${clubId} AND status = 'active'`);
    return members.map((member) => member.id);
};

/** The slot of the notices that ask managers to decide on an applicant. */
export const waitingSlotOf = (member) => `waiting:${member.id}`;

export const countOwners = async (db, clubId) => {
    const { count } = await db.row(sql`
        SELECT count(*) FROM members WHERE club_id = ${clubId} AND status = 'active' AND 'owner' = ANY(roles)`);
    return count;
};

/** Someone who comes back keeps their balance, and their birth date, which only a manager may change. */
export const enrolMember = (db, { clubId, userId, name, birthDate, status, roles, paymentReference }) =>
    db.row(sql`
        INSERT INTO members (club_id, user_id, name, birth_date, status, roles, payment_reference)
        VALUES (${clubId}, ${userId}, ${name}, ${birthDate}, ${status}, ${roles}, ${paymentReference})
        ON CONFLICT (user_id, club_id) DO UPDATE SET status = excluded.status, roles = excluded.roles,
            joined_at = CASE WHEN members.status = 'active' THEN members.joined_at ELSE now() END
        RETURNING *`);

export const saveMember = (db, member) =>
    db.row(sql`
        UPDATE members SET ${assignments(member, ['status', 'roles', 'name', 'birthDate'])}
        WHERE id = ${member.id} RETURNING ${COLUMNS}`);

export const forgetMembers = (db, userId) =>
    db.rows(sql`
        UPDATE members SET kept_name = name, name = 'Former member', birth_date = NULL WHERE user_id = ${userId}`);
