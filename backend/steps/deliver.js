// Mail and pushes are queued in the caller's transaction, so they leave only if it commits and slow no request.

const MEMBERS_A_PUSH = 500;

/** Each message is `{to, subject, text}`. */
export const sendMail = (db, messages) => db.enqueue('mail', messages);

const asJobs = ({ memberIds, topic, kind = topic, title, body, subject }) =>
    Array.from({ length: Math.ceil(memberIds.length / MEMBERS_A_PUSH) }, (_, part) => ({
        memberIds: memberIds.slice(part * MEMBERS_A_PUSH, (part + 1) * MEMBERS_A_PUSH),
        topic,
        kind,
        title,
        body,
        subject,
    }));

/** Each is `{memberIds, topic, title, body, subject}`, for members of one club. Those who muted the topic are skipped. */
export const sendPushes = (db, pushes) => db.enqueue('push', pushes.flatMap(asJobs));

export const sendPush = (db, push) => sendPushes(db, [push]);
