import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import { shownData } from '../../components/Loaded';
import QueryList from '../../components/QueryList';
import { useMay } from '../../src/context/MembershipContext';
import ConversationRow from './ConversationRow';

const NO_DMS = (
    <Card flush>
        <ListRow
            icon="chatbubble-outline"
            tone="blue"
            title="No direct messages yet"
            detail="Start one with anyone in the club"
        />
    </Card>
);

const OwnConversations = ({ query, header }) => {
    const navigation = useNavigation();
    const newChannel = useMay('channels.manage') && {
        title: 'New channel',
        onPress: () => navigation.navigate('ChannelEditor'),
    };

    const inSections = (channels) => {
        const dms = channels.filter((channel) => channel.kind === 'dm' && channel.lastMessage);
        return [
            { id: 'channels', part: <Heading title="Channels" action={newChannel} /> },
            ...channels.filter((channel) => channel.kind === 'channel'),
            { id: 'dms', part: <Heading title="Direct messages" /> },
            ...(dms.length > 0 ? dms : [{ id: 'no-dms', part: NO_DMS }]),
        ];
    };

    return (
        <QueryList
            query={query}
            items={shownData(query) && inSections(query.data)}
            header={header}
            renderItem={(item) => item.part ?? <ConversationRow channel={item} />}
        />
    );
};

export default OwnConversations;
