import { useNavigation } from '@react-navigation/native';
import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import { useClubScope } from '../../src/context/MembershipContext';
import { useMembers } from '../../src/hooks/club';

const RoleHolders = ({ role }) => {
    const navigation = useNavigation();
    const { memberId } = useClubScope();
    return (
        <>
            <Heading
                title="Held by"
                action={{ title: 'Choose a member', onPress: () => navigation.navigate('Members') }}
            />
            <Loaded query={useMembers({ role })} skeleton={[60]}>
                {(holders) => (
                    <RowGroup>
                        {holders.map(({ id, name }) => (
                            <ListRow
                                key={id}
                                leading={<Avatar name={name} isMe={id === memberId} size={36} />}
                                title={name}
                                onPress={() => navigation.navigate('Member', { memberId: id })}
                            />
                        ))}
                        {holders.length === 0 && (
                            <ListRow
                                icon="person-outline"
                                tone="second"
                                title="Nobody yet"
                                detail="Roles are given on a member’s profile"
                            />
                        )}
                    </RowGroup>
                )}
            </Loaded>
        </>
    );
};

export default RoleHolders;
