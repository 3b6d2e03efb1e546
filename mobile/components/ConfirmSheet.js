import { useState } from 'react';
import AppText from './AppText';
import Button from './Button';
import Fault from './Fault';
import Sheet from './Sheet';

/** Says what an action will do, then does it. It closes when `onConfirm` succeeds, and shows why when it throws. */
const ConfirmSheet = ({ text, confirm, keep = 'Not now', kind = 'danger', onConfirm, onClose, children, ...sheet }) => {
    const [error, setError] = useState(null);

    const act = async () => {
        try {
            await onConfirm();
            onClose();
        } catch (failure) {
            setError(failure);
        }
    };

    const footer = (
        <>
            <Fault error={error} />
            <Button kind={kind} title={confirm} onPress={act} />
            <Button kind="plain" title={keep} onPress={onClose} />
        </>
    );
    return (
        <Sheet {...sheet} footer={footer} onClose={onClose}>
            {Boolean(text) && <AppText tone="second">{text}</AppText>}
            {children}
        </Sheet>
    );
};

export default ConfirmSheet;
