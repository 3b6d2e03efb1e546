import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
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
            <Row>
                <Segment
                    fill
                    label="View"
                    options={VIEWS}
                    value={view}
                    onChange={(chosen) => navigation.setParams({ view: chosen })}
                />
                <Button
                    icon="add"
                    title="New"
                    label="New result"
                    onPress={() => navigation.navigate('ErgEditor')}
                    style={styles.add}
                />
            </Row>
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

const styles = StyleSheet.create({
    add: { minHeight: 46, paddingRight: 16 },
});

export default ErgScreen;
