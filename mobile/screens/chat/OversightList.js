import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import CountBadge from '../../components/CountBadge';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import { useOversight, useReports } from '../../src/hooks/chat';
import ConversationRow from './ConversationRow';

const OversightList = ({ header }) => {
    const navigation = useNavigation();
    const conversations = useOversight();
    const { data: openReports = [] } = useReports('open');

    return (
        <QueryList
            query={conversations}
            header={
                <>
                    {header}
                    <Card flush>
                        <ListRow
                            icon="flag-outline"
                            tone="red"
                            title="Reports queue"
                            detail="Reported messages"
                            trailing={<CountBadge count={openReports.length} tone="red" />}
                            onPress={() => navigation.navigate('Reports')}
                        />
                    </Card>
                    <Heading title="Conversations with juniors" note="Read only" />
                </>
            }
            renderItem={(channel) => <ConversationRow channel={channel} />}
            empty={
                <EmptyState
                    icon="shield-checkmark-outline"
                    tone="blue"
                    title="Nothing to oversee"
                    text="A conversation appears here when it has a junior in it and you are not a member."
                />
            }
        />
    );
};

export default OversightList;
