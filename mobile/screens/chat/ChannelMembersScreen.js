import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../rules/words';
import Avatar from '../../components/Avatar';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useChannelMembers } from '../../src/hooks/chat';
import { rolesInWords } from '../../src/utils/roleWords';
import ChannelTools from './ChannelTools';
import WithChannel from './WithChannel';

const ChannelMembers = ({ channel }) => {
    const navigation = useNavigation();
    const { memberId } = useClubScope();
    const members = useChannelMembers(channel.id);

    return (
        <Screen title="Members" subtitle={channel.name} actions={null} scrolls={false}>
            <QueryList
                joined
                query={members}
                header={
                    <>
                        <ChannelTools channel={channel} />
                        <Heading
                            title={counted(channel.memberCount, 'member')}
                            note={channel.isGeneral && 'Everyone in the club'}
                        />
                    </>
                }
                renderItem={({ id, name, roles, isJunior }) => (
                    <ListRow
                        leading={<Avatar name={name} isMe={id === memberId} size={36} />}
                        title={name}
                        detail={rolesInWords(roles)}
                        trailing={isJunior && <Pill label="Junior" icon="shield-checkmark" tone="blue" />}
                        onPress={() => navigation.navigate('Member', { memberId: id })}
                    />
                )}
            />
        </Screen>
    );
};

const ChannelMembersScreen = ({ route }) => (
    <WithChannel channelId={route.params.channelId}>{(channel) => <ChannelMembers channel={channel} />}</WithChannel>
);

export default ChannelMembersScreen;
