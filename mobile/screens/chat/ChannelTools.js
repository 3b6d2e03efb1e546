import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hasChosenMembers } from '../../../rules/chat';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useMay } from '../../src/context/MembershipContext';
import { useIsOfficer, useLeaveChannel } from '../../src/hooks/chat';

const ChannelTools = ({ channel }) => {
    const navigation = useNavigation();
    const leaving = useLeaveChannel();
    const [isAsking, setAsking] = useState(false);
    const mayLeave = hasChosenMembers(channel);
    const mayEdit = useMay('channels.manage') && mayLeave;
    const mayOversee = useIsOfficer() && channel.overseen;
    const channelId = channel.id;

    if (channel.oversight || !(mayLeave || mayOversee)) return null;
    return (
        <>
            <RowGroup>
                {mayEdit && (
                    <ListRow
                        icon="create-outline"
                        title="Edit name and members"
                        onPress={() => navigation.navigate('ChannelEditor', { channelId })}
                    />
                )}
                {mayOversee && (
                    <ListRow
                        icon="eye-outline"
                        tone="blue"
                        title="Read as an officer"
                        detail="Includes members you have blocked"
                        onPress={() => navigation.push('Thread', { channelId, view: 'oversight' })}
                    />
                )}
                {mayLeave && (
                    <ListRow icon="exit-outline" tone="red" title="Leave channel" onPress={() => setAsking(true)} />
                )}
            </RowGroup>
            {isAsking && (
                <ConfirmSheet
                    title={`Leave ${channel.name}?`}
                    text="You will no longer see its messages. If you are added again, you will see only new ones."
                    confirm="Leave"
                    onConfirm={() => leaving.mutateAsync(channelId).then(() => navigation.pop(2))}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
};

export default ChannelTools;
