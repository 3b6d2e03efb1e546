import { bookBoat, moveBooking, readBoats, readBookings, readDiary, saveBoat } from '../api/fleet';
import { useClubScope } from '../context/MembershipContext';
import { useUnsentReports } from './damage';
import { useClubQuery } from './useClubQuery';
import { useSave } from './useSave';

const TOPICS = ['fleet', 'diary'];

/** The fleet as the club knows it, and with the unsafe reports that have yet to leave this phone. */
export const useBoats = () => {
    const unsent = useUnsentReports();
    const isUnsafeHere = ({ id }) => unsent.some(({ body }) => body.boatId === id && body.severity === 'unsafe');
    const select = (boats) => boats.map((boat) => (isUnsafeHere(boat) ? { ...boat, isReportedUnsafe: true } : boat));
    return useClubQuery(['fleet', 'boats'], readBoats, { select });
};

/** A boat comes from the fleet's list, so each one opens with no signal. */
export const useBoat = (id) => {
    const boats = useBoats();
    return { ...boats, data: boats.data?.find((boat) => boat.id === id) };
};

export const useSaveBoat = () => useSave(saveBoat, TOPICS);

/** The bookings and crews between `from` and `to`, of one `boatId` or of every boat. */
export const useDiary = (params) => useClubQuery(['diary'], readDiary, { params });

export const useDayOfBoat = (boatId, day) => {
    const { time } = useClubScope();
    return useDiary({ boatId, from: time.at(day).toISOString(), to: time.at(day).add(1, 'day').toISOString() });
};

/** The bookings of a `boatId` or a `memberId` that are out or still to come. */
export const useCurrentBookings = (whose) =>
    useClubQuery(['fleet', 'bookings'], readBookings, { params: { ...whose, current: true } });

export const useBookBoat = () => useSave(bookBoat, TOPICS);

export const useMoveBooking = () => useSave(moveBooking, TOPICS);
