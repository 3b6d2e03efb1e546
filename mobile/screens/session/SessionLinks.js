import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import { useClubScope } from '../../src/context/MembershipContext';
import { addToCalendar } from '../../src/services/calendar';
import { sessionLink, shareSession } from '../../src/services/share';
import { showToast } from '../../src/services/toast';

const SessionLinks = ({ session, inBar }) => {
    const { time } = useClubScope();
    const share = () => shareSession(session, time);

    const add = async () => {
        const outcome = await addToCalendar(session, sessionLink(session)).catch(() => null);
        if (outcome === 'added') return showToast('Added to your calendar.');
        if (outcome === 'updated') return showToast('Already in your calendar.', 'It is up to date.');
        showToast('No access to your calendar.', 'Share the session instead.', 'red');
        return share();
    };

    const links = [
        { icon: 'calendar-outline', title: 'Add to calendar', onPress: add },
        { icon: 'share-outline', title: 'Share', onPress: share },
    ].map((link) => <Button key={link.title} kind="link" stacked={inBar} style={!inBar && styles.inPage} {...link} />);

    return inBar ? links : <RowGroup across>{links}</RowGroup>;
};

const styles = StyleSheet.create({
    inPage: { flexGrow: 1, flexShrink: 1, minHeight: 50 },
});

export default SessionLinks;
