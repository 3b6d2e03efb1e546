import { counted } from '../../../rules/words';
import MemberList from '../../components/MemberList';
import Screen from '../../components/Screen';
import { useClub } from '../../src/hooks/club';
import MemberRow from './MemberRow';

const MembersScreen = () => {
    const { data: club, dataUpdatedAt } = useClub();
    return (
        <Screen
            title="Members"
            subtitle={club && counted(club.memberCount, 'person', 'people')}
            scrolls={false}
            refreshedAt={dataUpdatedAt}
        >
            <MemberList renderMember={(member) => <MemberRow member={member} />} />
        </Screen>
    );
};

export default MembersScreen;
