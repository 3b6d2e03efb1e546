import { pounds } from '../../../rules/money';
import { counted } from '../../../rules/words';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMembership } from '../../src/context/MembershipContext';
import { useClub } from '../../src/hooks/club';
import { useNews } from '../../src/hooks/news';
import JoiningCard from './JoiningCard';
import MemberRow from './MemberRow';
import OfficerRows from './OfficerRows';
import Officials from './Officials';

const ClubScreen = ({ navigation }) => {
    const membership = useMembership();
    const { clubName, balancePence, owedPence } = membership;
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
                <MemberRow member={membership} title="Your profile" />
            </RowGroup>
            <OfficerRows />
            <Heading title="Invite someone" />
            <Loaded query={club} skeleton={[148]}>
                {(data) => <JoiningCard club={data} />}
            </Loaded>
            <Officials />
        </Screen>
    );
};

export default ClubScreen;
