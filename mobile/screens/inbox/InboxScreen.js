import { useEffect, useState } from 'react';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useMarkNoticesRead, useNotices } from '../../src/hooks/notices';
import NoticeRow from './NoticeRow';

const InboxScreen = ({ navigation }) => {
    const notices = useNotices();
    const { mutate: markRead } = useMarkNoticesRead();

    // Opening the inbox reads everything in it, but what was new stays marked until the member leaves.
    const [newIds, setNewIds] = useState([]);
    useEffect(() => {
        const unread = notices.data?.filter((notice) => !notice.readAt) ?? [];
        if (unread.length === 0) return;
        setNewIds((ids) => [...ids, ...unread.map((notice) => notice.id)]);
        markRead({ upToSeq: unread[0].seq });
    }, [notices.data, markRead]);

    const settings = (
        <IconButton
            icon="options-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NoticeSettings')}
        />
    );

    return (
        <Screen title="Inbox" actions={settings} scrolls={false} refreshedAt={notices.dataUpdatedAt}>
            <QueryList
                query={notices}
                renderItem={(notice) => <NoticeRow notice={notice} isNew={newIds.includes(notice.id)} />}
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title="Nothing yet"
                        text="Cancellations, seats and other word from the club will be kept here."
                    />
                }
            />
        </Screen>
    );
};

export default InboxScreen;
