import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import Fault from '../../components/Fault';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useChangeLogbook, useConnectLogbook, useDisconnectLogbook, useLogbook } from '../../src/hooks/logbook';
import WeightClassChoice from './WeightClassChoice';

const NotConnected = () => {
    const connect = useConnectLogbook();
    const [weightClass, setWeightClass] = useState('H');
    return (
        <EmptyState
            icon="cloud-upload-outline"
            tone="blue"
            title="Connect your Concept2 logbook"
            text="Type a result once, and it goes there too. You sign in on Concept2's own page, so Stakeboat never sees that password."
        >
            <WeightClassChoice value={weightClass} onChange={setWeightClass} />
            <Fault error={connect.error} />
            <Button
                icon="open-outline"
                title="Connect"
                busy={connect.isPending}
                onPress={() => connect.mutate({ weightClass })}
            />
        </EmptyState>
    );
};

const Connected = ({ link }) => {
    const change = useChangeLogbook();
    const disconnect = useDisconnectLogbook();
    const [isAsking, setAsking] = useState(false);
    return (
        <>
            <EmptyState
                icon="cloud-done-outline"
                tone="green"
                title={`Connected as ${link.username}`}
                text="Turn on “Send to logbook” as you save a result. Editing or deleting it here does the same there."
            >
                <WeightClassChoice
                    value={link.weightClass}
                    onChange={(weightClass) => change.mutate({ weightClass })}
                />
                <Fault error={change.error} />
            </EmptyState>
            <Button kind="caution" title="Disconnect" onPress={() => setAsking(true)} />
            {isAsking && (
                <ConfirmSheet
                    title="Disconnect your logbook?"
                    text="No more results will be sent. Those already there stay."
                    confirm="Disconnect the logbook"
                    onConfirm={() => disconnect.mutateAsync()}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

const LogbookScreen = () => {
    const logbook = useLogbook();
    return (
        <Screen title="Logbook" actions={null} refreshedAt={logbook.dataUpdatedAt}>
            <Loaded query={logbook} skeleton={[360]}>
                {({ link }) => (link ? <Connected link={link} /> : <NotConnected />)}
            </Loaded>
        </Screen>
    );
};

export default LogbookScreen;
