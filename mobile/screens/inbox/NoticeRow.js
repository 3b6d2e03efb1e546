import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { GAP } from '../../src/theme';

const LOOKS = {
    session_cancelled: { icon: 'close-circle-outline', tone: 'red' },
    session_changed: { icon: 'time-outline', tone: 'amber' },
    session_absences: { icon: 'people-outline', tone: 'blue' },
    seat_assigned: { icon: 'boat-outline', tone: 'green' },
    seat_vacated: { icon: 'person-remove-outline', tone: 'amber' },
    late_withdrawal: { icon: 'wallet-outline', tone: 'amber' },
};

const NoticeRow = ({ notice, isNew }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    return (
        <Card onPress={() => navigation.navigate('Session', { sessionId: notice.sessionId })}>
            <Row top gap={GAP}>
                <IconTile icon="notifications-outline" {...LOOKS[notice.kind]} />
                <Column fill gap={2}>
                    <AppText size="strong">{notice.title}</AppText>
                    <AppText size="small" tone="second">
                        {notice.body}
                    </AppText>
                    <AppText size="tiny" tone="faint">
                        {time.recently(notice.createdAt)}
                    </AppText>
                </Column>
                {isNew && <Pill label="New" tone="blue" />}
            </Row>
        </Card>
    );
};

export default NoticeRow;
