import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { counted } from '../../../rules/words';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useMarkingRead, useThread } from '../../src/hooks/thread';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import MessageList from './MessageList';
import SafeguardingBanner from './SafeguardingBanner';
import ThreadFooter from './ThreadFooter';
import WithChannel from './WithChannel';

const PeopleButton = ({ channel: { id, name, partner } }) => {
    const navigation = useNavigation();
    if (partner?.hasLeft) return null;
    return partner ? (
        <IconButton
            icon="person-outline"
            label={`Profile of ${name}`}
            size={24}
            onPress={() => navigation.navigate('Member', { memberId: partner.id })}
        />
    ) : (
        <IconButton
            icon="people-outline"
            label="Members"
            onPress={() => navigation.navigate('ChannelMembers', { channelId: id })}
        />
    );
};

const Thread = ({ channel, view }) => {
    const list = useRef(null);
    const thread = useThread(channel.id, view);
    useMarkingRead(channel, thread.query.data?.upToSeq);
    const [newest] = thread.messages;
    useAnnouncement(useIsFocused() && newest?.authorName && `${newest.authorName}: ${newest.body}`);

    const send = (body) => {
        thread.send(body);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    };

    return (
        <Screen
            title={channel.name}
            subtitle={channel.kind === 'dm' ? 'Direct message' : `Channel · ${counted(channel.memberCount, 'member')}`}
            actions={<PeopleButton channel={channel} />}
            scrolls={false}
            footer={<ThreadFooter channel={channel} view={view} onSend={send} />}
        >
            <SafeguardingBanner channel={channel} />
            <MessageList ref={list} channel={channel} thread={thread} />
        </Screen>
    );
};

const ThreadScreen = ({ route: { params } }) => (
    <WithChannel channelId={params.channelId}>
        {(channel) => (
            <Thread
                key={channel.id}
                channel={channel}
                view={channel.oversight ? 'oversight' : (params.view ?? 'own')}
            />
        )}
    </WithChannel>
);

export default ThreadScreen;
