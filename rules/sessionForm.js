// The session editor's values: a session's fields as they are typed and picked, in the club's time.
import { z } from 'zod';
import { day, typed, typedPounds } from './fields.js';
import { pounds } from './money.js';
import { planRepeat } from './repeats.js';
import { capacity, endFault, sessionFields } from './sessions.js';
import { checkingEnd, pickedSpan, spanAsPicked } from './spans.js';

const readCount = (text) => (/^\d+(,\d{3})*$/.test(text) ? Number(text.replace(/,/g, '')) : null);

const typedFields = sessionFields
    .extend({
        capacity: typed(readCount, 'Enter a whole number.').pipe(capacity).nullable(),
        feePence: typedPounds(0),
        repeatUntil: day.optional(),
    })
    .refine(...checkingEnd(endFault));

/** Reads the values into the body that makes a session. */
export const sessionForm = (time) =>
    z.preprocess(
        (values) => ({
            ...values,
            ...pickedSpan(time, values),
            capacity: values.capacity.trim() || null,
            feePence: values.feePence.trim() || '0',
            repeatUntil: values.repeatUntil ?? undefined,
        }),
        typedFields.superRefine(({ start, repeatUntil }, context) => {
            const refusal = repeatUntil && planRepeat(time.day(start), repeatUntil).refusal;
            if (refusal) context.addIssue({ code: 'custom', path: ['repeatUntil'], message: refusal.message });
        }),
    );

export const sessionAsTyped = (time, session) => ({
    title: session.title ?? '',
    type: session.type,
    ...spanAsPicked(time, session),
    place: session.place ?? '',
    squad: session.squad ?? '',
    coachId: session.coachId,
    coachName: session.coachName,
    capacity: String(session.capacity ?? ''),
    feePence: session.feePence ? pounds(session.feePence) : '',
    repeatUntil: null,
});
