import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import SwitchRow from '../../components/SwitchRow';
import { useReviewReport } from '../../src/hooks/chat';
import QuotedMessage from './QuotedMessage';

const ActionReportSheet = ({ report, onClose }) => {
    const review = useReviewReport();
    const [removeMessage, setRemoveMessage] = useState(false);

    return (
        <ConfirmSheet
            title="Action this report?"
            subtitle={`About a message from ${report.authorName}`}
            kind={removeMessage ? 'danger' : 'main'}
            confirm={removeMessage ? 'Remove it and mark as actioned' : 'Mark as actioned'}
            onConfirm={() => review.mutateAsync({ id: report.id, status: 'actioned', removeMessage })}
            onClose={onClose}
        >
            <QuotedMessage body={report.body} lines={4} />
            {!report.messageRemoved && (
                <SwitchRow
                    bare
                    title="Remove the message"
                    detail="It leaves the thread for everyone, for good. The report keeps a copy."
                    value={removeMessage}
                    onChange={setRemoveMessage}
                />
            )}
        </ConfirmSheet>
    );
};

export default ActionReportSheet;
