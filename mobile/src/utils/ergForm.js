import { ergClock, roundClock } from '../../../rules/ergTyping';

const NO_EFFORT = { distanceM: '', timeTenths: '' };
const NO_INTERVAL = { ...NO_EFFORT, restTenths: '' };

/** A field's text for a distance or a time that the monitor is set to. */
export const typedTarget = (fixed, target) => (fixed === 'distance' ? String(target) : roundClock(target));

const typedEffort = ({ distanceM, timeTenths }) => ({ distanceM: String(distanceM), timeTenths: ergClock(timeTenths) });

const typedInterval = (interval) => ({
    ...typedEffort(interval),
    restTenths: interval.restTenths ? roundClock(interval.restTenths) : '',
});

/** Only the time is left to type for a 2k today. */
export const blankErgForm = (today, sendToLogbook) => ({
    ...NO_EFFORT,
    kind: 'piece',
    fixed: 'distance',
    distanceM: '2000',
    intervals: [{ ...NO_INTERVAL, distanceM: '500' }],
    strokeRate: '',
    date: today,
    notes: '',
    sendToLogbook,
});

/** The form for a saved result, or for the body of an outbox entry. */
export const ergFormOf = (result) => ({
    ...(result.intervals ? NO_EFFORT : typedEffort(result)),
    kind: result.kind,
    fixed: result.fixed,
    intervals: result.intervals?.map(typedInterval) ?? [NO_INTERVAL],
    strokeRate: String(result.strokeRate ?? ''),
    date: result.date,
    notes: result.notes ?? '',
    sendToLogbook: result.sendToLogbook ?? result.syncState !== 'none',
});
