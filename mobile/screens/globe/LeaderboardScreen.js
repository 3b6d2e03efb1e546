import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useLeaderboard } from '../../src/hooks/globe';
import StandingRow from './StandingRow';

const LeaderboardScreen = () => {
    const leaderboard = useLeaderboard();
    return (
        <Screen title="Leaderboard" scrolls={false} refreshedAt={leaderboard.dataUpdatedAt}>
            <QueryList
                joined
                query={leaderboard}
                keyExtractor={(standing) => standing.memberId}
                renderItem={(standing) => <StandingRow standing={standing} />}
                empty={
                    <EmptyState
                        icon="podium-outline"
                        title="No metres yet"
                        text="Log a result to take the first strokes."
                    />
                }
            />
        </Screen>
    );
};

export default LeaderboardScreen;
