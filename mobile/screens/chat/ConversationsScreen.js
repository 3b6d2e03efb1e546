import { useState } from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import { useIsOfficer, useOwnChannels } from '../../src/hooks/chat';
import OversightList from './OversightList';
import OwnConversations from './OwnConversations';

const VIEWS = [
    { value: 'own', label: 'Yours' },
    { value: 'oversight', label: 'Oversight' },
];

const ConversationsScreen = ({ navigation }) => {
    const channels = useOwnChannels();
    const isOfficer = useIsOfficer();
    const [view, setView] = useState('own');
    const header = isOfficer && <Segment label="Conversations" options={VIEWS} value={view} onChange={setView} />;
    const isOverseeing = isOfficer && view === 'oversight';

    return (
        <Screen
            title="Messages"
            actions={null}
            scrolls={false}
            refreshedAt={channels.dataUpdatedAt}
            footer={
                !isOverseeing && (
                    <Button
                        icon="create-outline"
                        title="New message"
                        onPress={() => navigation.navigate('NewMessage')}
                    />
                )
            }
        >
            {isOverseeing ? <OversightList header={header} /> : <OwnConversations query={channels} header={header} />}
        </Screen>
    );
};

export default ConversationsScreen;
