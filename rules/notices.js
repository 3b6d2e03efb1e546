import { z } from 'zod';
import { flag, oneOf, text } from './fields.js';

// Messages have a place of their own, so they are pushed without a notice.
const KINDS_BY_TOPIC = {
    sessions: ['session_cancelled', 'session_changed'],
    crews: ['seat_assigned'],
    coaching: ['session_absences', 'seat_vacated', 'crew_boat_unavailable'],
    messages: [],
    news: ['news'],
    fleet: ['damage_reported', 'booking_cancelled', 'boat_recalled'],
    payments: ['charge_raised', 'payment_update', 'payment_reminder', 'late_withdrawal', 'topup_waiting'],
    challenges: ['challenge_complete'],
    membership: ['member_waiting', 'name_changed', 'birth_date_changed'],
    safeguarding: ['report_filed', 'junior_conversation', 'junior_changed'],
};

const MAILED_KINDS = [
    'session_cancelled',
    'session_changed',
    'seat_vacated',
    'crew_boat_unavailable',
    'booking_cancelled',
    'boat_recalled',
    'report_filed',
    'payment_reminder',
];

export const TOPICS = Object.keys(KINDS_BY_TOPIC);

export const topicOf = (kind) => TOPICS.find((topic) => KINDS_BY_TOPIC[topic].includes(kind));

/** Whether a notice cannot wait for the app to be opened. */
export const isMailed = ({ kind, subject }) =>
    MAILED_KINDS.includes(kind) || (kind === 'damage_reported' && subject.severity === 'unsafe');

export const topicChoice = z.object({ topic: oneOf(TOPICS), muted: flag });

export const pushDevice = z.object({
    pushToken: text(512, "Give the phone's push token."),
    platform: oneOf(['ios', 'android']),
});
