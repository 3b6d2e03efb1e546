import { refusalToMove } from '../../../rules/bookings';
import { firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Fault from '../../components/Fault';
import InlineNotice from '../../components/InlineNotice';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Sheet from '../../components/Sheet';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useBoat, useMoveBooking } from '../../src/hooks/fleet';
import { useNow } from '../../src/hooks/useNow';
import { showToast } from '../../src/services/toast';
import { bookingStanding, spanInWords } from '../../src/utils/fleetWords';
import MinorDamageNotice from './MinorDamageNotice';

const CONFIRMATIONS = {
    out: ['Signed out.', 'Return it here when it is back.'],
    returned: ['Returned.', 'Report any damage that you found.'],
    cancelled: ['Booking cancelled.'],
};

const BookingSheet = ({ booking, onClose }) => {
    const { time, memberId } = useClubScope();
    const isOwn = booking.memberId === memberId;
    const mayAct = useMay('fleet.manage') || isOwn;
    const now = useNow();
    const boat = useBoat(booking.boatId).data;
    const move = useMoveBooking();
    if (!boat) return null;

    const isWaiting = mayAct && booking.status === 'booked';
    const hindrance = isWaiting && refusalToMove(booking, 'out', boat, now);
    const moving = (status) => ({
        disabled: move.isPending && move.variables.status !== status,
        onPress: async () => {
            // A failure is shown from `move.error`.
            if (!(await move.mutateAsync({ id: booking.id, status }).catch(() => null))) return;
            showToast(...CONFIRMATIONS[status]);
            onClose();
        },
    });

    const footer = (
        <>
            <Fault error={move.error} />
            {isWaiting && !hindrance && <Button icon="water-outline" title="Take out" {...moving('out')} />}
            {isWaiting && <Button kind="caution" title="Cancel the booking" {...moving('cancelled')} />}
            {mayAct && booking.status === 'out' && <Button icon="checkmark" title="Return" {...moving('returned')} />}
        </>
    );
    return (
        <Sheet title={boat.name} subtitle={spanInWords(booking, time)} footer={footer} onClose={onClose}>
            <ListRow
                bare
                leading={<Avatar name={booking.memberName} isMe={isOwn} size={36} />}
                title={isOwn ? 'Your booking' : booking.memberName}
                trailing={<Pill {...bookingStanding(booking, now)} />}
            />
            {hindrance && (
                <InlineNotice tone={hindrance.code === 'too_early' ? 'blue' : 'amber'} text={hindrance.message} />
            )}
            {isWaiting && <MinorDamageNotice boat={boat} />}
            {isWaiting && (
                <AppText size="small" tone="second">
                    Cancelling frees the time for others{isOwn ? '' : `, and ${firstName(booking.memberName)} is told`}.
                </AppText>
            )}
        </Sheet>
    );
};

export default BookingSheet;
