import { placesLeft } from '../../../rules/answering';
import { seatName } from '../../../rules/crews';
import { isLiveCharge, pounds } from '../../../rules/money';
import { isOver } from '../../../rules/sessions';
import { counted } from '../../../rules/words';

export const SESSION_LOOKS = {
    water: { label: 'Water', icon: 'water' },
    land: { label: 'Land', icon: 'barbell' },
    erg: { label: 'Erg', icon: 'speedometer' },
    event: { label: 'Event', icon: 'flag' },
};

export const PENDING = { label: 'Pending', icon: 'time-outline', tone: 'second' };

export const sessionLabel = (session, time) => `${session.title} · ${time.dayAndClock(session.start)}`;

/** Where the member stands with a session, as a pill. */
export const standingIn = (session, isPending) => {
    const { state } = session.myAnswer;
    if (session.status === 'cancelled') return { label: 'Cancelled', icon: 'close-circle', tone: 'red' };
    if (isPending) return PENDING;
    if (state === 'signed_up') return { label: 'Signed up', icon: 'checkmark-circle', tone: 'green' };
    if (state === 'unavailable') return { label: "Can't make it", icon: 'remove-circle', tone: 'second' };
    if (state === 'withdrawn') return { label: 'Withdrawn', icon: 'exit-outline', tone: 'second' };
    if (isOver(session, Date.now())) return { label: 'Finished', icon: 'flag-outline', tone: 'second' };
    if (placesLeft(session) === 0) return { label: 'Full', icon: 'people', tone: 'amber' };
    return { label: 'Not answered', icon: 'help-circle-outline', tone: 'second', isOpen: true };
};

export const placesInWords = (session) => {
    const left = placesLeft(session);
    if (left === null) return 'Room for all';
    return left === 0 ? 'No places left' : `${counted(left, 'place')} left`;
};

export const headcount = ({ signedUpCount, capacity }) =>
    capacity === null ? `${signedUpCount} signed up` : `${signedUpCount} of ${capacity} signed up`;

export const seatInWords = ({ boatClass, boatName, seat }) => `${seatName(boatClass, seat)} in ${boatName}`;

const PAID_BY = { balance: 'Paid from credit', card: 'Paid by card', bank: 'Paid by bank' };

/** What the session costs or has cost this member: `{amount, note}`. */
export const costInWords = ({ myCharge, feePence, myAnswer, status }, perOutingBilling) => {
    const amount = myCharge && pounds(myCharge.amountPence);
    if (isLiveCharge(myCharge)) {
        return { amount, note: myCharge.status === 'paid' ? PAID_BY[myCharge.method] : 'To pay' };
    }
    const isSettled = status === 'cancelled' || myAnswer.state === 'signed_up';
    if (isSettled && myCharge?.status === 'refunded') return { amount, note: 'Refunded' };
    if (feePence === 0) return { amount: 'Free', note: 'No fee', isFree: true };
    if (isSettled) return { amount: pounds(feePence), note: 'Not charged' };
    return { amount: pounds(feePence), note: perOutingBilling ? 'From credit' : 'Due on the day' };
};

/** The zone's short name, where the phone's clock reads differently from the club's. */
export const zoneNote = (instant, time) =>
    time.at(instant).utcOffset() === -new Date(instant).getTimezoneOffset() ? '' : ` ${time.at(instant).format('z')}`;
