import { counted } from '../../../rules/words';
import Heading from '../../components/Heading';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useChannelMembers } from '../../src/hooks/chat';
import MemberRow from '../club/MemberRow';
import ChannelTools from './ChannelTools';
import WithChannel from './WithChannel';

const ChannelMembers = ({ channel }) => {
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
                renderItem={(member) => <MemberRow member={member} />}
            />
        </Screen>
    );
};

const ChannelMembersScreen = ({ route }) => (
    <WithChannel channelId={route.params.channelId}>{(channel) => <ChannelMembers channel={channel} />}</WithChannel>
);

export default ChannelMembersScreen;
