import { randomUUID } from 'node:crypto';
import { isOfficer } from '../../../rules/chat.js';
import { announceStale, rooms } from '../../live/announce.js';
import { found, notFound, Refusal } from '../../support/refusal.js';
import { notify } from '../notices/queries.js';
import { callerIn } from './callerIn.js';
import { findMessage, markRemoved } from './messageQueries.js';
import { listParticipants } from './participantQueries.js';
import { findAccess } from './queries.js';
import { countReportsThisHour, findReport, insertReport, saveReportStatus } from './reportQueries.js';
import { idsOf, listOfficersBut } from './safeguards.js';

// Each report is e-mailed to every officer.
const REPORTS_AN_HOUR = 60;

const OFFICERS_TOLD = "The club's safeguarding officers have been told.";
const NOBODY_TO_TELL =
    'Your report is kept, but the club has no safeguarding officer who may read it. Please contact your governing body.';

const mayRead = async (db, member, message) => {
    if (message.overseen && isOfficer(member)) return true;
    const channel = await findAccess(db, member, message.channelId);
    return channel?.oversight === false && message.seq > channel.fromSeq;
};

export const reportMessage = async (call) => {
    const { db, body } = call;
    const message = await findMessage(db, body.messageId);
    const reporter = await callerIn(call, message, 'message');
    if (!(await mayRead(db, reporter, message))) throw notFound('message');
    if ((await countReportsThisHour(db, reporter.id)).count >= REPORTS_AN_HOUR) {
        throw new Refusal('slow_down', `You can send ${REPORTS_AN_HOUR} reports an hour. Those so far are kept.`);
    }

    const id = randomUUID();
    const report = await insertReport(db, { id, message, reporterId: reporter.id, reason: body.reason });
    const officerIds = idsOf(await listOfficersBut(db, message.clubId, [message.authorId]));
    if (report.id === id) {
        await notify(
            db,
            officerIds.map((memberId) => ({
                memberId,
                kind: 'report_filed',
                title: 'A message has been reported',
                body: 'It is waiting in the Reports queue.',
                subject: { reportId: id },
            })),
        );
        announceStale(db, officerIds.map(rooms.member), ['reports']);
    }
    const officersTold = officerIds.length > 0;
    return { id: report.id, officersTold, message: officersTold ? OFFICERS_TOLD : NOBODY_TO_TELL };
};

export const reviewReport = async ({ db, club, member, params, body }) => {
    const report = found(await findReport(db, member, params.id), 'report');
    const officers = await listOfficersBut(db, club.id, [report.authorId]);
    await saveReportStatus(db, report.id, body.status, member.id);
    announceStale(db, idsOf(officers).map(rooms.member), ['reports']);

    if (body.removeMessage) {
        await markRemoved(db, report.messageId);
        const people = await listParticipants(db, report.channelId, club.timeZone);
        announceStale(db, idsOf([...people, ...officers]).map(rooms.member), ['channels', 'thread']);
    }
    return findReport(db, member, report.id);
};
