import Button from '../../components/Button';
import { useBlocking } from '../../src/hooks/chat';
import { showToast } from '../../src/services/toast';

const UnblockButton = ({ member, kind = 'plain' }) => {
    const blocking = useBlocking();
    const unblock = () =>
        blocking.mutateAsync({ memberId: member.id, blocked: false }).then(
            () => showToast('Unblocked.', `You will see messages from ${member.name} again.`),
            (error) => showToast('Not unblocked.', error.message, 'red'),
        );
    return <Button compact kind={kind} title="Unblock" label={`Unblock ${member.name}`} onPress={unblock} />;
};

export default UnblockButton;
