import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Fault from '../../components/Fault';
import InlineNotice from '../../components/InlineNotice';
import Row from '../../components/Row';
import { useChangeErgResult } from '../../src/hooks/erg';
import { useLogbook } from '../../src/hooks/logbook';

const NOTICES = {
    pending: { icon: 'cloud-upload-outline', text: 'On its way to your Concept2 logbook.' },
    sent: { tone: 'green', text: 'In your Concept2 logbook.' },
};

/** Where a result stands with the logbook, and what can be done about it. */
const LogbookStatus = ({ result: { id, syncState, syncError } }) => {
    const navigation = useNavigation();
    const { isAvailable, link } = useLogbook().data ?? {};
    const change = useChangeErgResult();
    const sending = (sendToLogbook) => ({
        kind: 'plain',
        busy: change.isPending && change.variables.sendToLogbook === sendToLogbook,
        onPress: () => change.mutate({ id, sendToLogbook }),
    });

    return (
        <>
            {NOTICES[syncState] && <InlineNotice {...NOTICES[syncState]} />}
            {syncState === 'none' && link && (
                <Button icon="cloud-upload-outline" title="Send to logbook" {...sending(true)} />
            )}
            {syncState === 'failed' && (
                <InlineNotice isNews tone="red" title="Not sent to your logbook" text={syncError}>
                    <Row>
                        {link && <Button fill compact icon="refresh" title="Retry" {...sending(true)} />}
                        {isAvailable && !link && (
                            <Button
                                fill
                                compact
                                kind="plain"
                                title="Connect"
                                onPress={() => navigation.navigate('Logbook')}
                            />
                        )}
                        <Button fill compact title="Don't send" {...sending(false)} />
                    </Row>
                </InlineNotice>
            )}
            <Fault error={change.error} />
        </>
    );
};

export default LogbookStatus;
