import { useNavigation } from '@react-navigation/native';
import { useUnreadMessages } from '../src/hooks/chat';
import { useUnreadNoticeCount } from '../src/hooks/notices';
import IconButton from './IconButton';

const UnreadButtons = () => {
    const navigation = useNavigation();
    const messages = useUnreadMessages();
    const notices = useUnreadNoticeCount();
    return (
        <>
            <IconButton
                icon="chatbubble-ellipses-outline"
                label="Messages"
                count={messages}
                countTone="red"
                onPress={() => navigation.navigate('Messages')}
            />
            <IconButton
                icon="notifications-outline"
                label="Inbox"
                count={notices}
                onPress={() => navigation.navigate('Inbox')}
            />
        </>
    );
};

export default UnreadButtons;
