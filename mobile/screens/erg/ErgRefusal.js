import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import InlineNotice from '../../components/InlineNotice';
import { useOutbox } from '../../src/hooks/useOutbox';

/** A refused result is the only copy of what was typed, so it can be corrected, and is not dropped unasked. */
const ErgRefusal = ({ entry }) => {
    const navigation = useNavigation();
    const { dismiss } = useOutbox();
    const [isAsking, setAsking] = useState(false);
    const correct = () => navigation.navigate('ErgEditor', { refused: entry });

    return (
        <>
            <InlineNotice
                isNews
                tone="red"
                title={`Not saved: ${entry.label}`}
                text={entry.refusal.message}
                action={<Button kind="link" compact title="Edit and send again" onPress={correct} />}
                onDismiss={() => setAsking(true)}
            />
            {isAsking && (
                <ConfirmSheet
                    title="Discard this result?"
                    subtitle={entry.label}
                    text="It is not in your log, so it will be lost."
                    confirm="Discard"
                    keep="Keep it"
                    onConfirm={() => dismiss(entry)}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default ErgRefusal;
