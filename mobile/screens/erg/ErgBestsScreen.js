import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useErgBests } from '../../src/hooks/erg';
import ResultRow from './ResultRow';

const ErgBestsScreen = () => {
    const bests = useErgBests();
    return (
        <Screen title="Your bests" scrolls={false} refreshedAt={bests.dataUpdatedAt}>
            <QueryList
                joined
                query={bests}
                renderItem={(best) => <ResultRow result={best} />}
                empty={
                    <EmptyState
                        icon="trophy-outline"
                        title="No bests yet"
                        text="Log a result, and it becomes the one to beat."
                    />
                }
            />
        </Screen>
    );
};

export default ErgBestsScreen;
