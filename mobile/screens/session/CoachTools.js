import { useState } from 'react';
import { nounFor } from '../../../rules/sessions';
import Button from '../../components/Button';
import CancelSheet from './CancelSheet';
import Replies from './Replies';
import ScrapSheet from './ScrapSheet';

const CoachTools = ({ session }) => {
    const [sheet, setSheet] = useState(null);
    const close = () => setSheet(null);
    return (
        <>
            <Replies session={session} />
            <Button
                kind="caution"
                icon="close-circle-outline"
                title={`Cancel this ${nounFor(session)}`}
                onPress={() => setSheet('cancel')}
            />
            {session.attendance.length === 0 && (
                <Button
                    kind="plain"
                    icon="trash-outline"
                    title={`Delete this ${nounFor(session)}`}
                    onPress={() => setSheet('scrap')}
                />
            )}
            {sheet === 'cancel' && <CancelSheet session={session} onClose={close} />}
            {sheet === 'scrap' && <ScrapSheet session={session} onClose={close} />}
        </>
    );
};

export default CoachTools;
