import { useState } from 'react';
import Button from '../../components/Button';
import UnavailableSheet from '../answering/UnavailableSheet';

/** For a signed-up member: a withdrawal that also tells the coach why. */
const DeclineButton = ({ session }) => {
    const [isOpen, setOpen] = useState(false);
    return (
        <>
            <Button kind="plain" icon="remove-circle-outline" title="Can't make it" onPress={() => setOpen(true)} />
            {isOpen && <UnavailableSheet session={session} onClose={() => setOpen(false)} />}
        </>
    );
};

export default DeclineButton;
