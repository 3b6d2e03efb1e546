import { clubTime } from '../../../rules/clubTime.js';
import { pounds } from '../../../rules/money.js';
import { announceSessions } from '../../live/announce.js';
import { listAnswers } from '../attendance/queries.js';
import { lockMembers } from '../clubs/memberQueries.js';
import { freeCrewBoats } from '../fleet/diaryQueries.js';
import { notify } from '../notices/queries.js';
import { giveBack, listLiveFees } from '../payments/queries.js';
import { describeSession } from './describeSession.js';
import { markCancelled } from './queries.js';
import { lockScope } from './scope.js';

const aboutTheFee = (charge) => {
    if (!charge) return '';
    const amount = pounds(charge.amountPence);
    return charge.status === 'refunded' ? ` ${amount} is back in your balance.` : ` You no longer owe the ${amount}.`;
};

const callOff = async (db, sessions, { reason, member }) => {
    const ids = sessions.map((session) => session.id);
    const answers = await listAnswers(db, ids);
    await markCancelled(db, ids, { reason, memberId: member.id });
    await freeCrewBoats(db, ids);
    await lockMembers(
        db,
        member.clubId,
        answers.map((answer) => answer.memberId),
    );
    const givenBack = await giveBack(db, await listLiveFees(db, answers));
    const chargesByAnswer = new Map(givenBack.map((charge) => [charge.sessionId + charge.memberId, charge]));

    const notices = sessions.flatMap((session) => {
        const start = clubTime(session.timeZone).dayAndClock(session.start);
        return answers
            .filter((answer) => answer.sessionId === session.id)
            .map((answer) => ({ ...answer, charge: chargesByAnswer.get(session.id + answer.memberId) }))
            .filter(({ state, charge }) => state === 'signed_up' || charge)
            .map(({ memberId, charge }) => ({
                memberId,
                kind: 'session_cancelled',
                title: `Cancelled: ${session.title}`,
                body: `${start} is off: “${reason}”${aboutTheFee(charge)}`,
                subject: { sessionId: session.id },
            }));
    });
    await notify(db, notices);
    announceSessions(db, sessions);
};

export const cancelSession = async (call) => {
    const { db, club, member, params, body } = call;
    const reached = await lockScope(db, club.id, params.id, body.scope);
    const standing = reached.filter((session) => session.status !== 'cancelled');
    if (standing.length > 0) await callOff(db, standing, { reason: body.reason, member });
    return describeSession(call);
};
