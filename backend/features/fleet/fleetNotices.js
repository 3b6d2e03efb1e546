import { whyUnavailable } from '../../../rules/boats.js';
import { clubTime } from '../../../rules/clubTime.js';

export const cancellationNotice = ({ timeZone }, { memberId, boatId, boatName, start }, why) => ({
    memberId,
    kind: 'booking_cancelled',
    title: `Booking cancelled: ${boatName}`,
    body: `Your booking for ${clubTime(timeZone).dayAndClock(start)} is off. ${why}`,
    subject: { boatId },
});

export const recallNotice = (boat, memberId) => ({
    memberId,
    kind: 'boat_recalled',
    title: `Bring ${boat.name} in`,
    body: `${whyUnavailable(boat)} Come ashore as soon as it is safe to.`,
    subject: { boatId: boat.id },
});

export const strandedCrewNotice = ({ timeZone }, boat, { id, coachId, title, start }) => ({
    memberId: coachId,
    kind: 'crew_boat_unavailable',
    title: 'A crew needs another boat',
    body: `${whyUnavailable(boat)} It is crewed for ${title}, ${clubTime(timeZone).dayAndClock(start)}.`,
    subject: { sessionId: id, boatId: boat.id },
});

export const damageNotice = (boat, { id, photoKey, severity, description, reporterName }, memberId) => ({
    memberId,
    kind: 'damage_reported',
    title: severity === 'unsafe' ? `${boat.name} is reported unsafe` : `Minor damage to ${boat.name}`,
    body: `${reporterName}: “${description}”`,
    subject: { boatId: boat.id, damageId: id, photoKey, severity },
});
