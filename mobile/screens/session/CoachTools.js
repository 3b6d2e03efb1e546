import { useState } from 'react';
import { nounFor } from '../../../rules/sessions';
import Button from '../../components/Button';
import CancelSheet from './CancelSheet';
import Replies from './Replies';

const CoachTools = ({ session }) => {
    const [isCancelling, setCancelling] = useState(false);
    return (
        <>
            <Replies session={session} />
            <Button
                kind="caution"
                icon="close-circle-outline"
                title={`Cancel this ${nounFor(session)}`}
                onPress={() => setCancelling(true)}
            />
            {isCancelling && <CancelSheet session={session} onClose={() => setCancelling(false)} />}
        </>
    );
};

export default CoachTools;
