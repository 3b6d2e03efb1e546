import { useNavigation } from '@react-navigation/native';
import Loaded, { shownData } from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useAllChannelMembers, useChangeChannel, useOpenChannel } from '../../src/hooks/chat';
import ChannelForm from './ChannelForm';
import WithChannel from './WithChannel';

const without = (ids, others) => ids.filter((id) => !others.includes(id));

const NewChannel = () => {
    const navigation = useNavigation();
    const opening = useOpenChannel();
    const create = async (details) => {
        const { id } = await opening.mutateAsync({ kind: 'channel', ...details });
        navigation.replace('Thread', { channelId: id });
    };
    return (
        <ChannelForm
            title="New channel"
            action="Create channel"
            details={{ name: '', memberIds: [] }}
            onSave={create}
        />
    );
};

const EditChannel = ({ channel }) => {
    const navigation = useNavigation();
    const { memberId } = useClubScope();
    const members = useAllChannelMembers(channel.id);
    const changing = useChangeChannel();

    // Only the differences are sent, so that two people editing at once do not undo each other.
    const save = async ({ name, memberIds }, before) => {
        await changing.mutateAsync({
            id: channel.id,
            name: name === before.name ? undefined : name,
            addMemberIds: without(memberIds, before.memberIds),
            removeMemberIds: without(before.memberIds, memberIds),
        });
        navigation.goBack();
    };

    if (!shownData(members)) {
        return (
            <Screen isForm title="Edit channel">
                <Loaded query={members} />
            </Screen>
        );
    }
    const memberIds = members.data.map(({ id }) => id).filter((id) => id !== memberId);
    return <ChannelForm title="Edit channel" action="Save" details={{ name: channel.name, memberIds }} onSave={save} />;
};

const ChannelEditorScreen = ({ route: { params } }) =>
    params ? (
        <WithChannel channelId={params.channelId}>{(channel) => <EditChannel channel={channel} />}</WithChannel>
    ) : (
        <NewChannel />
    );

export default ChannelEditorScreen;
