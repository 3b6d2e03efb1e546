import ListRow from '../../components/ListRow';
import { useHasBlocked } from '../../src/hooks/chat';
import Composer from './Composer';
import UnblockButton from './UnblockButton';

/** The composer, or why there is none. */
const ThreadFooter = ({ channel, view, onSend }) => {
    const { name, partner } = channel;
    const hasBlocked = useHasBlocked(partner?.id);

    if (view === 'oversight') {
        return (
            <ListRow
                bare
                icon="eye-outline"
                tone="blue"
                title="Reading as an officer"
                detail="Nothing is saved on this phone"
            />
        );
    }
    if (partner?.hasLeft) {
        return (
            <ListRow
                bare
                icon="exit-outline"
                tone="second"
                title="They have left the club"
                detail="You can no longer reply"
            />
        );
    }
    if (hasBlocked) {
        return (
            <ListRow
                bare
                icon="ban"
                tone="amber"
                title="You blocked this member"
                trailing={<UnblockButton member={{ id: partner.id, name }} />}
            />
        );
    }
    return <Composer channel={channel} onSend={onSend} />;
};

export default ThreadFooter;
