import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import ConfirmSheet from '../../components/ConfirmSheet';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useIsConnected } from '../../src/hooks/useIsConnected';

const NotSent = ({ reason, onResend, onDiscard }) => {
    const isConnected = useIsConnected();
    const [isAsking, setAsking] = useState(false);

    return (
        <Column style={styles.note}>
            <Row wrap gap={12}>
                <Pill label="Not sent" icon="alert-circle" tone="red" />
                <Button kind="link" compact title="Delete" onPress={() => setAsking(true)} />
                <Button kind="link" compact title="Send again" disabled={!isConnected} onPress={onResend} />
            </Row>
            {Boolean(reason) && (
                <AppText size="small" tone="red" style={styles.reason}>
                    {reason}
                </AppText>
            )}
            {isAsking && (
                <ConfirmSheet
                    title="Delete this message?"
                    text="It has not been sent, and what you typed will be lost."
                    confirm="Delete it"
                    keep="Keep it"
                    onConfirm={onDiscard}
                    onClose={() => setAsking(false)}
                />
            )}
        </Column>
    );
};

const styles = StyleSheet.create({
    note: { alignItems: 'flex-end' },
    reason: { textAlign: 'right' },
});

export default NotSent;
