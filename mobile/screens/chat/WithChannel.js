import Loaded, { shownData } from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useChannel } from '../../src/hooks/chat';

/** Calls `children` with a conversation, or stands in for their screen while it is loading or out of reach. */
const WithChannel = ({ channelId, children }) => {
    const query = useChannel(channelId);
    if (shownData(query)) return children(query.data);
    return (
        <Screen title="Conversation" actions={null}>
            <Loaded query={query} />
        </Screen>
    );
};

export default WithChannel;
