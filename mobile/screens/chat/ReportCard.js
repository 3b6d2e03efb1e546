import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import InlineNotice from '../../components/InlineNotice';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { useReviewReport } from '../../src/hooks/chat';
import { showToast } from '../../src/services/toast';
import QuotedMessage from './QuotedMessage';

const OUTCOMES = { open: 'Reopened', actioned: 'Actioned', dismissed: 'Dismissed' };

const ReportCard = ({ report, onAction }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const review = useReviewReport();
    const moveTo = (status) =>
        review.mutateAsync({ id: report.id, status }).then(
            () => showToast(`${OUTCOMES[status]}.`),
            (error) => showToast('Not saved.', error.message, 'red'),
        );

    return (
        <Card>
            <ListRow
                bare
                leading={<Avatar name={report.authorName} size={36} />}
                title={report.authorName}
                detail={`${report.channelName ?? 'Direct message'} · ${time.dayAndClock(report.sentAt)}`}
                {...(report.overseen && {
                    accessibilityHint: 'Opens the conversation',
                    onPress: () => navigation.navigate('Thread', { channelId: report.channelId, view: 'oversight' }),
                })}
            />
            <QuotedMessage body={report.body} />
            {report.messageRemoved && (
                <Row>
                    <Pill label="Removed from the thread" icon="trash-outline" tone="red" />
                </Row>
            )}
            <InlineNotice
                tone="amber"
                icon="flag"
                title={`Reported by ${report.reporterName}`}
                text={report.reason}
                note={time.recently(report.createdAt)}
            />
            {report.status === 'open' ? (
                <Row>
                    <Button fill kind="plain" title="Dismiss" onPress={() => moveTo('dismissed')} />
                    <Button fill title="Take action" onPress={onAction} />
                </Row>
            ) : (
                <Row spread>
                    <AppText size="small" tone="second">
                        {OUTCOMES[report.status]} by {report.officerName} · {time.recently(report.reviewedAt)}
                    </AppText>
                    <Button kind="link" compact title="Reopen" onPress={() => moveTo('open')} />
                </Row>
            )}
        </Card>
    );
};

export default ReportCard;
