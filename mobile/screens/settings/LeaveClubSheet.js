import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useLeaveClub } from '../../src/hooks/memberships';
import { showToast } from '../../src/services/toast';
import MoneyLeftBehind from './MoneyLeftBehind';

const LeaveClubSheet = ({ membership, onClose }) => {
    const leave = useLeaveClub();
    return (
        <ConfirmSheet
            title={`Leave ${membership.clubName}?`}
            text="To come back, you would need to ask to join again."
            confirm="Leave the club"
            keep="Stay"
            onConfirm={() => leave.mutateAsync().then(() => showToast(`You have left ${membership.clubName}.`))}
            onClose={onClose}
        >
            <ListRow
                bare
                icon="calendar-outline"
                tone="blue"
                title="Your places and bookings are given up"
                detail="Fees for sessions still to come are given back"
            />
            <MoneyLeftBehind membership={membership} />
        </ConfirmSheet>
    );
};

export default LeaveClubSheet;
