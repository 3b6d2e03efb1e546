import { BOAT_CLASSES } from '../../../rules/boats';
import { isOverdue } from '../../../rules/bookings';
import { zoneNote } from './sessionWords';

export const BOAT_STATUSES = {
    available: { label: 'Available', icon: 'checkmark-circle', tone: 'green' },
    damaged: { label: 'Damaged', icon: 'warning', tone: 'amber' },
    out_of_service: { label: 'Out of service', icon: 'close-circle', tone: 'red' },
    retired: { label: 'Retired', icon: 'archive', tone: 'second' },
};

const REPORTED_UNSAFE = { label: 'Reported unsafe', icon: 'close-circle', tone: 'red' };

const BOOKING_STATUSES = {
    booked: { label: 'Booked', icon: 'calendar', tone: 'blue' },
    out: { label: 'On the water', icon: 'water', tone: 'blue' },
    returned: { label: 'Returned', icon: 'checkmark', tone: 'second' },
    crewed: { label: 'Crew', icon: 'people', tone: 'violet' },
};

const OVERDUE = { label: 'Overdue', icon: 'alarm', tone: 'red' };

export const DAMAGE_STATUSES = {
    open: { label: 'Open', icon: 'alert-circle', tone: 'amber' },
    in_repair: { label: 'In repair', icon: 'construct', tone: 'blue' },
    resolved: { label: 'Resolved', icon: 'checkmark-circle', tone: 'green' },
};

export const SEVERITIES = {
    minor: { label: 'Minor', icon: 'bandage', tone: 'amber' },
    unsafe: { label: 'Unsafe', icon: 'warning', tone: 'red' },
};

/** A booking, or any entry in a boat's diary, as a pill. */
export const bookingStanding = (booking, now) => (isOverdue(booking, now) ? OVERDUE : BOOKING_STATUSES[booking.status]);

/** Whether a boat can go out, as a pill. */
export const boatStanding = ({ status, isReportedUnsafe }) =>
    status === 'available' && isReportedUnsafe ? REPORTED_UNSAFE : BOAT_STATUSES[status];

/** The pills of a boat: whether it can go out, and whether it is out now. "Available" gives way to the second. */
export const boatPills = (boat, now) => {
    const standing = boatStanding(boat);
    if (!boat.outOn) return [standing];
    const outing = bookingStanding(boat.outOn, now);
    return standing === BOAT_STATUSES.available ? [outing] : [standing, outing];
};

export const classInWords = (boatClass) => `${BOAT_CLASSES[boatClass].name} · ${boatClass}`;

export const spanInWords = ({ start, end }, time) =>
    `${time.shortDay(start)}, ${time.span(start, end)}${zoneNote(start, time)}`;
