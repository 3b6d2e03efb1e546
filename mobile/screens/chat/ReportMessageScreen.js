import { newReport } from '../../../rules/chat';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useReporting } from '../../src/hooks/chat';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import QuotedMessage from './QuotedMessage';
import ReportSent from './ReportSent';

const ReportMessageScreen = ({ route }) => {
    const { message } = route.params;
    const { time } = useClubScope();
    const reporting = useReporting();
    const form = useSchemaForm({
        schema: newReport,
        initialValues: { messageId: message.id, reason: '' },
        onSubmit: (report) => reporting.mutateAsync(report),
    });

    if (reporting.data) {
        return <ReportSent outcome={reporting.data} author={{ id: message.authorId, name: message.authorName }} />;
    }
    return (
        <Screen isForm title="Report" footer={<SubmitButton form={form} kind="danger" title="Send the report" />}>
            <Field
                multiline
                label="What is wrong with this message?"
                placeholder="In your own words. A few are enough."
                {...bindField(form, 'reason')}
            />
            <Card>
                <ListRow
                    bare
                    leading={<Avatar name={message.authorName} size={36} />}
                    title={message.authorName}
                    detail={time.dayAndClock(message.createdAt)}
                />
                <QuotedMessage body={message.body} lines={6} />
            </Card>
            <Card flush>
                <ListRow
                    icon="shield-checkmark-outline"
                    tone="blue"
                    title="Only safeguarding officers see this"
                    detail="They get the message, your name and your reason. Its author is not told."
                />
            </Card>
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default ReportMessageScreen;
