import { useState } from 'react';
import { useOutbox } from '../src/hooks/useOutbox';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';
import InlineNotice from './InlineNotice';

/** A refused outbox entry is the only copy of what was typed, so it has a `remedy` and is not dropped unasked. */
const RefusedEntry = ({ entry, noun, remedy, whyLost, ...notice }) => {
    const { dismiss } = useOutbox();
    const [isAsking, setAsking] = useState(false);

    return (
        <>
            <InlineNotice
                isNews
                tone="red"
                text={entry.refusal.message}
                action={<Button kind="link" compact {...remedy} />}
                onDismiss={() => setAsking(true)}
                {...notice}
            />
            {isAsking && (
                <ConfirmSheet
                    title={`Discard this ${noun}?`}
                    subtitle={entry.label}
                    text={whyLost}
                    confirm="Discard"
                    keep="Keep it"
                    onConfirm={() => dismiss(entry)}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default RefusedEntry;
