import Heading from '../../components/Heading';
import InlineNotice from '../../components/InlineNotice';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMay } from '../../src/context/MembershipContext';
import { useClub, useOverview } from '../../src/hooks/club';
import Applicants from './Applicants';
import JoiningCard from './JoiningCard';
import MemberCount from './MemberCount';
import RoleCounts from './RoleCounts';
import SetupList from './SetupList';

const ClubAdminScreen = ({ navigation }) => {
    const overview = useOverview();
    const club = useClub().data;
    const isOwner = useMay('owner');

    return (
        <Screen title="Club admin" refreshedAt={overview.dataUpdatedAt}>
            <Loaded query={overview} skeleton={[140, 96, 148, 190]}>
                {({ waitingCount, hasMail, roleCounts, juniorCount }) => (
                    <>
                        {waitingCount > 0 && <Applicants count={waitingCount} />}
                        {isOwner && <SetupList />}
                        {isOwner && !hasMail && (
                            <InlineNotice
                                tone="amber"
                                icon="mail-unread"
                                title="E-mail is off"
                                text="Nobody can reset a password, and cancellations are not e-mailed. Ask whoever runs your server to connect a mail service."
                            />
                        )}
                        {club && <MemberCount club={club} onPress={() => navigation.navigate('Members')} />}
                        {club && <JoiningCard club={club} />}
                        {isOwner && <Heading title="Running the club" />}
                        {isOwner && (
                            <RowGroup>
                                <RoleCounts
                                    {...{ roleCounts, juniorCount }}
                                    onPress={() => navigation.navigate('Permissions')}
                                />
                                <ListRow
                                    icon="options-outline"
                                    tone="blue"
                                    title="Club settings"
                                    detail="Booking, fees, bank details, gauge"
                                    onPress={() => navigation.navigate('ClubSettings')}
                                />
                            </RowGroup>
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default ClubAdminScreen;
