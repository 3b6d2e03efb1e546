import { useState } from 'react';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import { useClubScope } from '../../src/context/MembershipContext';
import { useNow } from '../../src/hooks/useNow';
import { bookingStanding, spanInWords } from '../../src/utils/fleetWords';
import BookingSheet from './BookingSheet';

const FIRST_FEW = 3;

const BookingList = ({ title, bookings = [], titleOf }) => {
    const { time } = useClubScope();
    const now = useNow();
    const [showsAll, setShowsAll] = useState(false);
    const [openId, setOpenId] = useState(null);
    if (bookings.length === 0) return null;

    const open = bookings.find((booking) => booking.id === openId);
    const more = bookings.length > FIRST_FEW && {
        title: showsAll ? 'Show fewer' : `Show all ${bookings.length}`,
        onPress: () => setShowsAll(!showsAll),
    };
    return (
        <>
            <Heading title={title} action={more} />
            <RowGroup>
                {bookings.slice(0, showsAll ? undefined : FIRST_FEW).map((booking) => (
                    <ListRow
                        key={booking.id}
                        title={titleOf(booking)}
                        detail={spanInWords(booking, time)}
                        trailing={<Pill {...bookingStanding(booking, now)} />}
                        onPress={() => setOpenId(booking.id)}
                    />
                ))}
            </RowGroup>
            {open && <BookingSheet booking={open} onClose={() => setOpenId(null)} />}
        </>
    );
};

export default BookingList;
