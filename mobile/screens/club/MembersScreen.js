import { counted } from '../../../rules/words';
import ListRow from '../../components/ListRow';
import MemberList from '../../components/MemberList';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import { useClub } from '../../src/hooks/club';

const MembersScreen = ({ navigation }) => {
    const { data: club, dataUpdatedAt } = useClub();
    return (
        <Screen
            title="Members"
            subtitle={club && counted(club.memberCount, 'person', 'people')}
            scrolls={false}
            refreshedAt={dataUpdatedAt}
        >
            <MemberList
                renderMember={(member, row) => (
                    <ListRow
                        {...row}
                        trailing={member.isJunior && <Pill tone="blue" icon="shield-checkmark" label="Junior" />}
                        onPress={() => navigation.navigate('Member', { memberId: member.id })}
                    />
                )}
            />
        </Screen>
    );
};

export default MembersScreen;
