import { sessionPath } from '../../../rules/links.js';
import { isMailed, topicOf } from '../../../rules/notices.js';
import { sendMail, sendPushes } from '../../steps/deliver.js';
import { forgetDevices, listAddressees, listDevices } from './deliveryQueries.js';

const asMail = ({ title, body, subject: { sessionId } }, { email, clubId, clubName }, publicUrl) => ({
    to: email,
    subject: `${title} (${clubName})`,
    text: [
        body,
        sessionId ? `Open the session: ${publicUrl}/${sessionPath(clubId, sessionId)}` : 'There is more in the app.',
        `Sent by Stakeboat for ${clubName}. Choose what you are told under Settings, Notifications.`,
    ].join('\n\n'),
});

const mailNotices = async (db, notices, publicUrl) => {
    const letters = notices.flatMap(({ memberIds, ...notice }) =>
        memberIds.map((memberId) => ({ ...notice, memberId })),
    );
    const addressees = await listAddressees(db, letters);
    await sendMail(
        db,
        addressees.map((addressee) => asMail(letters[addressee.position - 1], addressee, publicUrl)),
    );
};

/** Turns stored notices into push and mail jobs, so that one that fails is retried without repeating the rest. */
export const deliverNotices = async ({ db, gateways, settings, data }) => {
    const notices = data.notices.map((notice) => ({ ...notice, topic: topicOf(notice.kind) }));
    const toPush = gateways.push ? notices : [];
    const toMail = gateways.mail ? notices.filter(isMailed) : [];
    if (toPush.length + toMail.length === 0) return;
    await db.transaction((transaction) =>
        Promise.all([sendPushes(transaction, toPush), mailNotices(transaction, toMail, settings.publicUrl)]),
    );
};

/** Phones are looked up only now, so a retry never reaches one that has since signed out. */
export const pushToPhones = async ({ db, gateways, data: { memberIds, topic, kind, title, body, subject } }) => {
    const devices = await listDevices(db, memberIds, topic);
    if (devices.length === 0) return;
    const outcome = await gateways.push.send({
        devices: devices.map(({ pushToken, platform }) => ({ pushToken, platform })),
        title,
        body,
        data: { ...subject, kind, topic, clubId: devices[0].clubId },
    });
    if (outcome?.deadTokens?.length > 0) await forgetDevices(db, outcome.deadTokens);
};
