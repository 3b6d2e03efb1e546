import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import ViewBar from '../../components/ViewBar';
import { useErgEntries, useErgResults } from '../../src/hooks/erg';
import { useChallenge } from '../../src/hooks/globe';
import Challenge from '../globe/Challenge';
import ErgLog from './ErgLog';
import ErgRefusal from './ErgRefusal';

const VIEWS = [
    { value: 'log', label: 'Log' },
    { value: 'globe', label: 'Globe' },
];

const ErgScreen = ({ navigation, route }) => {
    const results = useErgResults();
    const challenge = useChallenge();
    const refused = useErgEntries().filter((entry) => entry.refusal);
    const view = route.params?.view ?? 'log';

    const header = (
        <>
            <ViewBar
                options={VIEWS}
                value={view}
                onChange={(chosen) => navigation.setParams({ view: chosen })}
                adding={{ label: 'New result', onPress: () => navigation.navigate('ErgEditor') }}
            />
            {refused.map((entry) => (
                <ErgRefusal key={entry.key} entry={entry} />
            ))}
        </>
    );

    return view === 'globe' ? (
        <Screen title="Erg" refreshedAt={challenge.dataUpdatedAt}>
            {header}
            <Loaded query={challenge} skeleton={[410, 150]}>
                {(latest) => <Challenge challenge={latest} />}
            </Loaded>
        </Screen>
    ) : (
        <Screen title="Erg" refreshedAt={results.dataUpdatedAt} scrolls={false}>
            <ErgLog results={results} header={header} />
        </Screen>
    );
};

export default ErgScreen;
