import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import { useClubScope } from '../../src/context/MembershipContext';
import { useSwitchClub } from '../../src/hooks/memberships';
import { rolesInWords } from '../../src/utils/roleWords';

const MembershipRow = ({ membership: { clubId, clubName, status, roles } }) => {
    const switchClub = useSwitchClub();
    const isOpen = useClubScope()?.clubId === clubId;

    if (status === 'pending') {
        return <ListRow icon="hourglass-outline" tone="amber" title={clubName} detail="Waiting for approval" />;
    }
    return (
        <ListRow
            leading={<Avatar name={clubName} size={36} />}
            title={clubName}
            detail={rolesInWords(roles)}
            {...(isOpen
                ? { trailing: <Pill icon="checkmark-circle" tone="blue" label="Current" /> }
                : { accessibilityHint: 'Opens this club', onPress: () => switchClub(clubId) })}
        />
    );
};

/** The account's clubs, each of which opens when pressed, and the way to join another. */
const MyClubs = ({ memberships }) => {
    const navigation = useNavigation();
    return (
        <RowGroup>
            {memberships.map((membership) => (
                <MembershipRow key={membership.id} membership={membership} />
            ))}
            <ListRow icon="add" tone="blue" title="Join another club" onPress={() => navigation.navigate('JoinClub')} />
        </RowGroup>
    );
};

export default MyClubs;
