import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useBlocked } from '../../src/hooks/chat';
import UnblockButton from './UnblockButton';

const BlockedMembersScreen = () => {
    const blocked = useBlocked();
    return (
        <Screen title="Blocked" actions={null} scrolls={false} refreshedAt={blocked.dataUpdatedAt}>
            <QueryList
                joined
                query={blocked}
                renderItem={(member) => (
                    <ListRow
                        leading={<Avatar name={member.name} size={36} />}
                        title={member.name}
                        detail="Messages hidden"
                        trailing={<UnblockButton member={member} />}
                    />
                )}
                empty={
                    <EmptyState
                        icon="ban"
                        title="You have blocked nobody"
                        text="To stop seeing someone's messages, open their profile and choose Block."
                    />
                }
            />
        </Screen>
    );
};

export default BlockedMembersScreen;
