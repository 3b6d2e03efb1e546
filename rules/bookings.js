import { z } from 'zod';
import { whyKeptIn, whyUnavailable } from './boats.js';
import { millis } from './clubTime.js';
import { id, instant, oneOf } from './fields.js';
import { checkingEnd, spanFault } from './spans.js';

export const MAX_BOOKING_DAYS = 14;

const EARLY_MINUTES = 30;
const NEXT_STATUSES = { booked: ['out', 'cancelled'], out: ['returned'], returned: [], cancelled: [] };
const WHERE_IT_STANDS = {
    booked: 'This boat has not been taken out yet.',
    out: 'This boat is out. Return it when it is back on its rack.',
    returned: 'This boat has already been returned.',
    cancelled: 'This booking has been cancelled.',
};

export const newBooking = z
    .object({ boatId: id, start: instant, end: instant })
    .refine(...checkingEnd((booking) => spanFault(booking, 'booking', MAX_BOOKING_DAYS)));

export const bookingMove = z.object({ status: oneOf(Object.keys(NEXT_STATUSES)) });

export const isOverdue = (booking, now) => booking.status === 'out' && now > millis(booking.end);

const refusal = (code, message) => (message ? { code, message } : null);

/** The `{code, message}` that stops a boat being booked at any time, or null. */
export const refusalToBook = (boat, { bookingEnabled }) => {
    if (!bookingEnabled) return refusal('booking_disabled', 'Your club has turned boat booking off.');
    return refusal('boat_unavailable', whyUnavailable(boat) ?? (!boat.bookable && `${boat.name} is kept for crews.`));
};

const refusalToGoOut = (booking, boat, now) => {
    if (whyKeptIn(boat)) return refusal('boat_unavailable', whyKeptIn(boat));
    if (now >= millis(booking.end)) return refusal('booking_closed', "This booking's time has passed.");
    if (now < millis(booking.start) - EARLY_MINUTES * 60_000) {
        return refusal('too_early', `${boat.name} can go out from ${EARLY_MINUTES} minutes before the booking.`);
    }
    return refusal('boat_unavailable', boat.outOn && `${boat.name} is still out with ${boat.outOn.memberName}.`);
};

/** The `{code, message}` that stops a booking moving on to `status`, or null. */
export const refusalToMove = (booking, status, boat, now) => {
    if (!NEXT_STATUSES[booking.status].includes(status)) {
        return refusal('booking_closed', WHERE_IT_STANDS[booking.status]);
    }
    return status === 'out' ? refusalToGoOut(booking, boat, now) : null;
};

/** Those entries of a diary that stand in the way of another use. */
export const stillHeld = (entries) => entries.filter((entry) => entry.status !== 'returned');
