import { isOverdue } from '../../../rules/bookings';
import InlineNotice from '../../components/InlineNotice';
import { useClubScope } from '../../src/context/MembershipContext';

const OverdueNotice = ({ boat: { name, outOn }, now }) => {
    const { time } = useClubScope();
    if (!outOn || !isOverdue(outOn, now)) return null;
    return (
        <InlineNotice
            tone="red"
            icon="alarm"
            title={`${name} is overdue`}
            text={`${outOn.memberName} was due back on ${time.dayAndClock(outOn.end)}. Check that they are ashore.`}
        />
    );
};

export default OverdueNotice;
