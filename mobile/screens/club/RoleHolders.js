import { useNavigation } from '@react-navigation/native';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import { useMembers } from '../../src/hooks/club';
import MemberRow from './MemberRow';

const RoleHolders = ({ role }) => {
    const navigation = useNavigation();
    return (
        <>
            <Heading
                title="Held by"
                action={{ title: 'Choose a member', onPress: () => navigation.navigate('Members') }}
            />
            <Loaded query={useMembers({ role })} skeleton={[60]}>
                {(holders) => (
                    <RowGroup>
                        {holders.map((member) => (
                            <MemberRow key={member.id} member={member} />
                        ))}
                        {holders.length === 0 && (
                            <ListRow
                                icon="person-outline"
                                tone="second"
                                title="Nobody yet"
                                detail="Roles are given on a member's profile"
                            />
                        )}
                    </RowGroup>
                )}
            </Loaded>
        </>
    );
};

export default RoleHolders;
