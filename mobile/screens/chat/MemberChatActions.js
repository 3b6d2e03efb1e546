import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { firstName } from '../../../rules/words';
import Button from '../../components/Button';
import Fault from '../../components/Fault';
import InlineNotice from '../../components/InlineNotice';
import Row from '../../components/Row';
import { useFindDm, useHasBlocked } from '../../src/hooks/chat';
import BlockSheet from './BlockSheet';
import UnblockButton from './UnblockButton';

const MemberChatActions = ({ member }) => {
    const navigation = useNavigation();
    const hasBlocked = useHasBlocked(member.id);
    const { mutate: findDm, isPending, error } = useFindDm();
    const [isAsking, setAsking] = useState(false);
    const onSuccess = (channel) => navigation.push('Thread', { channelId: channel.id });

    return (
        <>
            {hasBlocked ? (
                <InlineNotice
                    tone="amber"
                    icon="ban"
                    title={`You have blocked ${firstName(member.name)}`}
                    text="You do not see their messages, and neither of you can message the other."
                    action={<UnblockButton kind="link" member={member} />}
                />
            ) : (
                <Row>
                    <Button
                        fill
                        icon="chatbubble-outline"
                        title="Message"
                        busy={isPending}
                        onPress={() => findDm(member.id, { onSuccess })}
                    />
                    <Button fill kind="plain" icon="ban" title="Block" onPress={() => setAsking(true)} />
                </Row>
            )}
            <Fault error={error} />
            {isAsking && <BlockSheet member={member} onClose={() => setAsking(false)} />}
        </>
    );
};

export default MemberChatActions;
