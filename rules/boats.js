import { z } from 'zod';
import { flag, oneOf, text } from './fields.js';

export const BOAT_CLASSES = {
    '1x': { name: 'Single scull', seats: 1, sculling: true, hasCox: false },
    '2x': { name: 'Double scull', seats: 2, sculling: true, hasCox: false },
    '2-': { name: 'Pair', seats: 2, sculling: false, hasCox: false },
    '2+': { name: 'Coxed pair', seats: 2, sculling: false, hasCox: true },
    '4x': { name: 'Quad', seats: 4, sculling: true, hasCox: false },
    '4x+': { name: 'Coxed quad', seats: 4, sculling: true, hasCox: true },
    '4-': { name: 'Four', seats: 4, sculling: false, hasCox: false },
    '4+': { name: 'Coxed four', seats: 4, sculling: false, hasCox: true },
    '8+': { name: 'Eight', seats: 8, sculling: false, hasCox: true },
};

export const newBoat = z.object({
    name: text(60, 'Give the boat a name.'),
    class: oneOf(Object.keys(BOAT_CLASSES)),
    bookable: flag.optional(),
    status: oneOf(['available', 'damaged', 'out_of_service', 'retired']).optional(),
});

export const boatChanges = newBoat.partial();

/** Why a boat cannot be booked, taken out or crewed, or null when it can. */
export const whyUnavailable = ({ name, status }) =>
    status === 'available' ? null : `${name} is ${status.replace(/_/g, ' ')}.`;

/** Why a boat must not go afloat, or null. An unsafe report counts here even before its photo has arrived. */
export const whyKeptIn = (boat) =>
    whyUnavailable(boat) ?? (boat.isReportedUnsafe ? `${boat.name} has been reported unsafe.` : null);
