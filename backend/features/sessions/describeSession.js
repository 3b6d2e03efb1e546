import { may } from '../../../rules/permissions.js';
import { found } from '../../support/refusal.js';
import { countUnanswered, listAnswers } from '../attendance/queries.js';
import { listCrews } from '../crews/queries.js';
import { findSessionRefund, sumSessionFees } from '../payments/queries.js';
import { findSeries } from './seriesQueries.js';
import { viewSessions } from './viewQueries.js';

/** Members see who is coming and their own answer. Those who manage sessions see every answer and its reason. */
const visibleAnswers = (answers, viewer) =>
    answers.flatMap(({ memberId, name, state, late, reason }) => {
        const seesAll = memberId === viewer.id || may(viewer, 'sessions.manage');
        if (!seesAll && state !== 'signed_up') return [];
        return { memberId, name, state, late, ...(reason !== null && { reason }) };
    });

export const describeSession = async ({ db, member, params: { id } }) => {
    const session = found((await viewSessions(db, member, [id]))[0], 'session');
    const manages = may(member, 'sessions.manage');
    const [answers, crews, series, myRefund, unansweredCount, fees] = await Promise.all([
        listAnswers(db, [id]),
        listCrews(db, id),
        session.seriesId && findSeries(db, session.seriesId),
        session.myCharge?.status === 'refunded' ? findSessionRefund(db, id, member.id) : null,
        manages ? countUnanswered(db, session) : undefined,
        manages ? sumSessionFees(db, [id]) : undefined,
    ]);
    return { ...session, attendance: visibleAnswers(answers, member), crews, series, myRefund, unansweredCount, fees };
};
