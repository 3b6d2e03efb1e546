import { useNavigation } from '@react-navigation/native';
import { useUnreadNoticeCount } from '../src/hooks/notices';
import IconButton from './IconButton';

const UnreadButtons = () => {
    const navigation = useNavigation();
    const notices = useUnreadNoticeCount();
    return (
        <IconButton
            icon="notifications-outline"
            label="Inbox"
            count={notices}
            onPress={() => navigation.navigate('Inbox')}
        />
    );
};

export default UnreadButtons;
