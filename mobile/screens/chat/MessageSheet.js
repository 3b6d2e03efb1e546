import { useNavigation } from '@react-navigation/native';
import { linksIn } from '../../../rules/chat';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useClubScope } from '../../src/context/MembershipContext';
import { openInBrowser } from '../../src/services/browser';
import { copyText } from '../../src/services/clipboard';
import { showToast } from '../../src/services/toast';
import QuotedMessage from './QuotedMessage';

const MessageSheet = ({ message, onClose }) => {
    const navigation = useNavigation();
    const { time, memberId } = useClubScope();
    const isMine = message.authorId === memberId;

    const copy = () => {
        copyText(message.body);
        onClose();
        showToast('Copied.');
    };
    const report = () => {
        onClose();
        navigation.navigate('ReportMessage', { message });
    };

    return (
        <Sheet
            title={isMine ? 'Your message' : message.authorName}
            subtitle={time.dayAndClock(message.createdAt)}
            footer={
                <>
                    <Button kind="plain" icon="copy-outline" title="Copy" onPress={copy} />
                    {!isMine && <Button kind="caution" icon="flag-outline" title="Report" onPress={report} />}
                </>
            }
            onClose={onClose}
        >
            <QuotedMessage body={message.body} lines={4} />
            {linksIn(message.body).map((link) => (
                <ListRow
                    key={link}
                    bare
                    role="link"
                    icon="open-outline"
                    tone="blue"
                    title="Open link"
                    detail={link}
                    detailLines={2}
                    onPress={() => openInBrowser(link)}
                />
            ))}
        </Sheet>
    );
};

export default MessageSheet;
