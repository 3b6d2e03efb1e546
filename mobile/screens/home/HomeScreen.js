import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { arrangeHome } from '../../../rules/home';
import Heading from '../../components/Heading';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SessionRow from '../../components/SessionRow';
import { useMembership } from '../../src/context/MembershipContext';
import { useSquads, useUpcomingSessions } from '../../src/hooks/sessions';
import { useNow } from '../../src/hooks/useNow';
import ConditionsTiles from '../conditions/ConditionsTiles';
import UnsentReports from '../fleet/UnsentReports';
import LatestNews from '../news/LatestNews';
import CancelledBanner from './CancelledBanner';
import MoneyStrip from './MoneyStrip';
import NextSession from './NextSession';
import NoSessions from './NoSessions';
import Refusals from './Refusals';

const HomeScreen = ({ navigation }) => {
    const { clubName } = useMembership();
    const upcoming = useUpcomingSessions();
    const { squad } = useSquads();
    const now = useNow();

    // A session that the member answers stays on top until they leave Home.
    const [heldId, setHeldId] = useState(null);
    useFocusEffect(useCallback(() => () => setHeldId(null), []));
    const { top, following, cancelled } = arrangeHome(upcoming.data ?? [], { now, squad, heldId });

    return (
        <Screen title={clubName} refreshedAt={upcoming.dataUpdatedAt}>
            <Refusals />
            <UnsentReports />
            {cancelled.map((session) => (
                <CancelledBanner key={session.id} session={session} />
            ))}
            <Loaded query={upcoming} skeleton={[300]}>
                {() =>
                    top ? (
                        <NextSession key={top.id} session={top} onAnswering={() => setHeldId(top.id)} />
                    ) : (
                        <NoSessions hasDeclined={following.length > 0} squad={squad} />
                    )
                }
            </Loaded>
            <ConditionsTiles />
            <MoneyStrip />
            {following.length > 0 && (
                <Heading
                    title="Coming up"
                    action={{
                        title: 'See all',
                        label: 'See all sessions',
                        onPress: () => navigation.navigate('CalendarTab'),
                    }}
                />
            )}
            {following.map((session) => (
                <SessionRow key={session.id} session={session} withDay />
            ))}
            <LatestNews />
        </Screen>
    );
};

export default HomeScreen;
