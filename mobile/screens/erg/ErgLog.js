import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { shownData } from '../../components/Loaded';
import QueryList from '../../components/QueryList';
import { useErgBests, useErgEntries } from '../../src/hooks/erg';
import { isWaiting } from '../../src/services/outbox/openOutbox';
import Progress from './Progress';
import ResultRow from './ResultRow';

const ErgLog = ({ results, header }) => {
    const navigation = useNavigation();
    const bests = shownData(useErgBests()) ?? [];
    const saved = shownData(results) ?? [];

    // After a lost reply, a result is in the log while its entry is still in the outbox.
    const pending = useErgEntries()
        .filter((entry) => isWaiting(entry) && !saved.some(({ requestKey }) => requestKey === entry.key))
        .map(({ key, body }) => ({ ...body, id: key, isPending: true }))
        .reverse();
    const items = [...pending, ...saved];

    const isBeaten = ({ workout, score }) => bests.some((best) => best.workout === workout && best.score < score);

    return (
        <QueryList
            joined
            query={results}
            items={items}
            skeleton={[200, 58, 58, 58]}
            header={
                <>
                    {header}
                    {bests.length > 0 && <Progress bests={bests} />}
                    {items.length > 0 && <Heading title="Recent results" note="Pace per 500 m · watts" />}
                </>
            }
            renderItem={(result) => <ResultRow result={result} isBeaten={isBeaten(result)} />}
            empty={
                <EmptyState
                    icon="speedometer-outline"
                    title="No results yet"
                    text="Log a piece, and see your pace, watts and bests here."
                >
                    <Button
                        kind="plain"
                        icon="add"
                        title="Log your first result"
                        onPress={() => navigation.navigate('ErgEditor')}
                    />
                </EmptyState>
            }
        />
    );
};

export default ErgLog;
