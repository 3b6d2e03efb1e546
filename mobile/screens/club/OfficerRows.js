import { useNavigation } from '@react-navigation/native';
import { may } from '../../../rules/permissions';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import { useMembership } from '../../src/context/MembershipContext';
import { useOverview } from '../../src/hooks/club';

const WaitingPill = () => {
    const count = useOverview().data?.waitingCount;
    return count > 0 && <Pill tone="amber" icon="person-add" label={`${count} waiting`} />;
};

const DESKS = [
    {
        needs: 'members.manage',
        screen: 'ClubAdmin',
        row: { icon: 'key-outline', title: 'Club admin', detail: 'People, settings', trailing: <WaitingPill /> },
    },
    {
        needs: 'payments.manage',
        screen: 'Treasury',
        row: { icon: 'cash-outline', tone: 'green', title: 'Treasury', detail: 'Charges, balances and reminders' },
    },
    {
        needs: 'safeguarding.review',
        screen: 'Reports',
        row: { icon: 'flag-outline', tone: 'amber', title: 'Reports', detail: 'Messages that members flagged' },
    },
];

const OfficerRows = () => {
    const navigation = useNavigation();
    const membership = useMembership();
    const desks = DESKS.filter(({ needs }) => may(membership, needs));
    if (desks.length === 0) return null;
    return (
        <>
            <Heading title="Running the club" />
            <RowGroup>
                {desks.map(({ screen, row }) => (
                    <ListRow key={screen} {...row} onPress={() => navigation.navigate(screen)} />
                ))}
            </RowGroup>
        </>
    );
};

export default OfficerRows;
