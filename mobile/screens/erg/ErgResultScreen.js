import { useState } from 'react';
import { listed } from '../../../rules/words';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useErgResult, useRemoveErgResult } from '../../src/hooks/erg';
import { showToast } from '../../src/services/toast';
import { resultLabel } from '../../src/utils/ergWords';
import LogbookStatus from './LogbookStatus';
import ResultDetail from './ResultDetail';

const ResultActions = ({ result, removal, navigation }) => {
    const { time } = useClubScope();
    const [isAsking, setAsking] = useState(false);
    const holders = [
        'your log',
        result.challengeId && "the club's metres",
        result.logbookId && 'your Concept2 logbook',
    ];

    const remove = async () => {
        await removal.mutateAsync(result.id);
        showToast('Result deleted.');
        navigation.goBack();
    };

    return (
        <>
            <Row>
                <Button
                    fill
                    kind="plain"
                    icon="create-outline"
                    title="Edit"
                    onPress={() => navigation.navigate('ErgEditor', { result })}
                />
                <Button fill kind="caution" icon="trash-outline" title="Delete" onPress={() => setAsking(true)} />
            </Row>
            {isAsking && (
                <ConfirmSheet
                    title="Delete this result?"
                    subtitle={resultLabel(result, time)}
                    text={`It comes out of ${listed(holders.filter(Boolean))}. This cannot be undone.`}
                    confirm="Delete the result"
                    keep="Keep it"
                    onConfirm={remove}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

const ErgResultScreen = ({ navigation, route }) => {
    const removal = useRemoveErgResult();
    // Reading a result that has just been deleted would flash an error as the screen leaves.
    const query = useErgResult(route.params.resultId, { enabled: removal.isIdle || removal.isError });
    return (
        <Screen title="Result" refreshedAt={query.dataUpdatedAt}>
            <Loaded query={query} skeleton={[100, 170]}>
                {(result) => (
                    <>
                        <ResultDetail result={result} />
                        <LogbookStatus result={result} />
                        <ResultActions result={result} removal={removal} navigation={navigation} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default ErgResultScreen;
