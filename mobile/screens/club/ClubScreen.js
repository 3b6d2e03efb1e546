import { pounds } from '../../../rules/money';
import { counted } from '../../../rules/words';
import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMembership } from '../../src/context/MembershipContext';
import { useClub } from '../../src/hooks/club';
import { useNews } from '../../src/hooks/news';
import { rolesInWords } from '../../src/utils/roleWords';
import JoiningCard from './JoiningCard';
import OfficerRows from './OfficerRows';

const ClubScreen = ({ navigation }) => {
    const { id, name, roles, clubName, balancePence, owedPence } = useMembership();
    const club = useClub();
    const latestPost = useNews().data?.[0];

    return (
        <Screen title="Club" subtitle={clubName} refreshedAt={club.dataUpdatedAt}>
            <RowGroup>
                <ListRow
                    icon="wallet-outline"
                    tone="green"
                    title="Payments"
                    detail={`${pounds(balancePence)} credit`}
                    trailing={
                        owedPence > 0 && <Pill tone="red" icon="alert-circle" label={`${pounds(owedPence)} owed`} />
                    }
                    onPress={() => navigation.navigate('Payments')}
                />
                <ListRow
                    icon="megaphone-outline"
                    title="Club news"
                    detail={latestPost?.title ?? 'Word from the committee'}
                    detailLines={1}
                    onPress={() => navigation.navigate('News')}
                />
                <ListRow
                    icon="people-outline"
                    tone="blue"
                    title="Members"
                    detail={club.data && counted(club.data.memberCount, 'person', 'people')}
                    onPress={() => navigation.navigate('Members')}
                />
                <ListRow
                    leading={<Avatar isMe name={name} size={36} />}
                    title="Your profile"
                    detail={rolesInWords(roles)}
                    onPress={() => navigation.navigate('Member', { memberId: id })}
                />
            </RowGroup>
            <OfficerRows />
            <Heading title="Invite someone" />
            <Loaded query={club} skeleton={[148]}>
                {(data) => <JoiningCard club={data} />}
            </Loaded>
        </Screen>
    );
};

export default ClubScreen;
