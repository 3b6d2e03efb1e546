import { sql } from '../../database/sql.js';

export const insertCheckout = (db, memberId, chargeIds) =>
    db.row(sql`INSERT INTO checkouts (member_id, charge_ids) VALUES (${memberId}, ${chargeIds}) RETURNING id`);

export const findCheckout = (db, id) =>
    db.row(sql`
        SELECT charge_ids, json_build_object('id', clubs.id, 'timeZone', time_zone) AS club
        FROM checkouts JOIN members ON members.id = member_id JOIN clubs ON clubs.id = club_id
        WHERE checkouts.id = ${id}`);

export const viewCheckout = (db, memberId, id) =>
    db.row(sql`
        SELECT id, (SELECT coalesce(sum(amount_pence), 0) FROM card_payments WHERE checkout_id = checkouts.id) AS paid_pence
        FROM checkouts WHERE id = ${id} AND member_id = ${memberId}`);

/** Gives nothing when the payment was recorded before. */
export const recordCardPayment = (db, { paymentId, reference, amountPence }) =>
    db.row(sql`
        INSERT INTO card_payments (id, checkout_id, amount_pence) VALUES (${paymentId}, ${reference}, ${amountPence})
        ON CONFLICT DO NOTHING RETURNING id`);
