import { scoreOf, workoutOf } from '../../../rules/erg.js';
import { readPage } from '../../database/paging.js';
import { assignments, constant, sql, when } from '../../database/sql.js';

const MOST_BESTS = 200;
const TREND_LENGTH = 20;

const EDITABLE = [
    'kind',
    'fixed',
    'distanceM',
    'timeTenths',
    'intervals',
    'strokeRate',
    'date',
    'notes',
    'workout',
    'score',
    'syncState',
];

const asStored = (result) => ({
    ...result,
    intervals: result.intervals && JSON.stringify(result.intervals),
    workout: workoutOf(result),
    score: scoreOf(result),
});

export const insertResult = (db, member, result) => {
    const row = asStored(result);
    return db.row(sql`
        INSERT INTO erg_results (
            member_id, user_id, challenge_id, request_key, kind, fixed, distance_m, time_tenths, intervals,
            stroke_rate, date, notes, workout, score, sync_state
        ) VALUES (
            ${member.id}, ${member.userId}, ${row.challengeId}, ${row.requestKey}, ${row.kind}, ${row.fixed},
            ${row.distanceM}, ${row.timeTenths}, ${row.intervals}, ${row.strokeRate}, ${row.date}, ${row.notes},
            ${row.workout}, ${row.score}, ${row.syncState}
        ) RETURNING *`);
};

export const saveResult = (db, result) =>
    db.row(sql`
        UPDATE erg_results SET ${assignments(asStored(result), EDITABLE)}, sync_error = NULL, version = version + 1
        WHERE id = ${result.id} RETURNING *`);

export const eraseResult = (db, id) => db.row(sql`DELETE FROM erg_results WHERE id = ${id} RETURNING *`);

export const findResult = (db, memberId, id) =>
    db.row(sql`SELECT * FROM erg_results WHERE id = ${id} AND member_id = ${memberId}`);

export const listResults = (db, memberId, { cursor, limit }) =>
    readPage(
        db,
        sql`SELECT * FROM erg_results WHERE member_id = ${memberId}
            ${when(cursor, sql`AND (date, seq) < (${cursor?.[0]}, ${cursor?.[1]})`)}
            ORDER BY date DESC, seq DESC`,
        { limit },
        (result) => [result.date, result.seq],
    );

/** Works out one workout's badges again, and writes only those that change. Needs the member's lock. */
export const markPBs = (db, memberId, workout) =>
    db.rows(sql`
        UPDATE erg_results SET is_pb = NOT is_pb WHERE id = ANY(ARRAY(
            SELECT id FROM (
                SELECT id, is_pb, coalesce(score < min(score) OVER earlier, false) AS beats_earlier
                FROM erg_results WHERE member_id = ${memberId} AND workout = ${workout}
                WINDOW earlier AS (ORDER BY date, seq ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
            ) judged WHERE is_pb <> beats_earlier
        ))`);

/** The best result of each workout, the most rowed first, with the `trend` of its latest scores. */
export const listBests = (db, memberId) => {
    const ofWorkout = sql`erg_results WHERE member_id = ${memberId} AND workout = rowed.workout`;
    return db.rows(sql`
        SELECT best.*, (
            SELECT json_agg(json_build_object('date', date, 'score', score) ORDER BY date, seq)
            FROM (SELECT date, seq, score FROM ${ofWorkout} ORDER BY date DESC, seq DESC LIMIT ${constant(TREND_LENGTH)}) latest
        ) AS trend
        FROM (
            SELECT workout, count(*) AS times, max(seq) AS last_seq FROM erg_results WHERE member_id = ${memberId}
            GROUP BY workout ORDER BY times DESC, last_seq DESC LIMIT ${constant(MOST_BESTS)}
        ) rowed, LATERAL (SELECT * FROM ${ofWorkout} ORDER BY score, date, seq LIMIT 1) best
        ORDER BY rowed.times DESC, rowed.last_seq DESC`);
};

/** Gives nothing when the result has been deleted. */
export const saveLogbookId = (db, id, logbookId) =>
    db.row(sql`UPDATE erg_results SET logbook_id = ${logbookId} WHERE id = ${id} RETURNING id`);

/** An outcome speaks only for the version that was sent. A later edit has a job of its own. */
export const saveSyncOutcome = (db, { id, version }, syncError) =>
    db.rows(sql`
        UPDATE erg_results SET sync_state = ${syncError ? 'failed' : 'sent'}, sync_error = ${syncError}
        WHERE id = ${id} AND version = ${version} AND sync_state <> 'sent'`);
