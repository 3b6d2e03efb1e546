import { ActivityIndicator } from 'react-native';
import Fault from '../../components/Fault';
import ListRow from '../../components/ListRow';
import MemberList from '../../components/MemberList';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useFindDm } from '../../src/hooks/chat';
import { useColours } from '../../src/theme';

const NewMessageScreen = ({ navigation }) => {
    const { memberId } = useClubScope();
    const { violet } = useColours();
    const { mutate: findDm, isPending, variables: chosenId, error } = useFindDm();
    const onSuccess = (channel) => navigation.replace('Thread', { channelId: channel.id });

    return (
        <Screen isForm title="New message" scrolls={false} footer={error && <Fault error={error} />}>
            <MemberList
                matches={({ id }) => id !== memberId}
                renderMember={({ id }, row) => (
                    <ListRow
                        {...row}
                        accessibilityHint="Opens your direct messages"
                        disabled={isPending}
                        trailing={isPending && id === chosenId && <ActivityIndicator color={violet} aria-hidden />}
                        onPress={() => findDm(id, { onSuccess })}
                    />
                )}
            />
        </Screen>
    );
};

export default NewMessageScreen;
