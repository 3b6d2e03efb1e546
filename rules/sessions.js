import { z } from 'zod';
import { millis } from './clubTime.js';
import { day, id, instant, oneOf, optionalText, pence, text, whole } from './fields.js';
import { checkingEnd, spanFault } from './spans.js';

export const SESSION_TYPES = ['water', 'land', 'erg', 'event'];
export const MAX_SESSION_DAYS = 31;

export const capacity = whole(1, 100_000);

/** Whether a change is to "this one" or to "this and later". */
export const scope = oneOf(['one', 'later']).default('one');

export const sessionFields = z.object({
    title: text(120, 'Give the session a title.'),
    type: oneOf(SESSION_TYPES),
    start: instant,
    end: instant,
    place: optionalText(120),
    squad: optionalText(60),
    coachId: id.optional(),
    capacity: capacity.nullish(),
    feePence: pence(0).optional(),
});

/** What is wrong with a session's end, given its start, or null. */
export const endFault = (session) => spanFault(session, 'session', MAX_SESSION_DAYS);

export const newSession = sessionFields.extend({ repeatUntil: day.nullish() }).refine(...checkingEnd(endFault));

export const sessionChanges = sessionFields.partial().extend({ scope });

export const changesTime = (changes) => 'start' in changes || 'end' in changes;

/** Those who are signed up hear of a new time or place, and of nothing else. */
export const isWorthTelling = (changes) => changesTime(changes) || 'place' in changes;

export const cancellation = z.object({ reason: text(500, 'Say why, so that your rowers know.'), scope });

export const hasStarted = (session, now) => now >= millis(session.start);

export const isOver = (session, now) => now >= millis(session.end);

/** What a club calls it in a sentence. */
export const nounFor = (session) => ({ water: 'outing', event: 'event' })[session.type] ?? 'session';

/** A session with no squad is for the whole club. */
export const isForSquad = (session, squad) => !squad || !session.squad || session.squad === squad;

export const leaderOf = (session) => (session.type === 'event' ? 'Organiser' : 'Coach');
