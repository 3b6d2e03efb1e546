import { firstName } from '../../../rules/words';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useBlocking } from '../../src/hooks/chat';

const BlockSheet = ({ member, onClose }) => {
    const blocking = useBlocking();
    return (
        <ConfirmSheet
            title={`Block ${member.name}?`}
            subtitle="You can unblock them in Settings"
            confirm={`Block ${firstName(member.name)}`}
            onConfirm={() => blocking.mutateAsync({ memberId: member.id, blocked: true })}
            onClose={onClose}
        >
            <ListRow
                bare
                icon="eye-off-outline"
                tone="red"
                title="Their messages disappear for you"
                detail="In every channel, with no notifications"
            />
            <ListRow
                bare
                icon="chatbubble-outline"
                tone="amber"
                title="Direct messages stop both ways"
                detail="They find out only if they try to send one"
            />
            <ListRow
                bare
                icon="notifications-outline"
                tone="green"
                title="Club notices still reach you"
                detail="Such as an outing that they cancel"
            />
        </ConfirmSheet>
    );
};

export default BlockSheet;
