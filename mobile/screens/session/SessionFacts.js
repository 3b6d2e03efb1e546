import { leaderOf } from '../../../rules/sessions';
import FactGrid from '../../components/FactGrid';
import { useClubScope, useMembership } from '../../src/context/MembershipContext';
import { costInWords, zoneNote } from '../../src/utils/sessionWords';

const SessionFacts = ({ session }) => {
    const { time } = useClubScope();
    const { perOutingBilling } = useMembership();
    const { start, end, place, coachName } = session;
    const cost = costInWords(session, perOutingBilling);
    return (
        <FactGrid
            facts={[
                {
                    icon: 'calendar-outline',
                    value: time.shortDay(start),
                    note: time.span(start, end) + zoneNote(start, time),
                },
                { icon: 'location-outline', value: place ?? 'Not set', note: 'Place' },
                { icon: 'person-outline', value: coachName, note: leaderOf(session) },
                { icon: 'wallet-outline', value: cost.amount, note: cost.note },
            ]}
        />
    );
};

export default SessionFacts;
