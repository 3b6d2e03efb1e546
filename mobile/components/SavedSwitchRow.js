import { useState } from 'react';
import { showToast } from '../src/services/toast';
import SwitchRow from './SwitchRow';

/** A switch whose `value` is the server's. It moves at once, stays dim until that agrees, and goes back on failure. */
const SavedSwitchRow = ({ value, disabled, onSave, ...row }) => {
    const [wanted, setWanted] = useState(null);
    if (wanted === value) setWanted(null);

    const change = (next) => {
        setWanted(next);
        onSave(next).catch((error) => {
            setWanted(null);
            showToast('Not saved.', error.message, 'red');
        });
    };

    return <SwitchRow {...row} value={wanted ?? value} disabled={disabled || wanted !== null} onChange={change} />;
};

export default SavedSwitchRow;
