import InlineNotice from '../../components/InlineNotice';
import { useClubScope } from '../../src/context/MembershipContext';
import { useOutbox, useOutboxEntries } from '../../src/hooks/useOutbox';
import AnswerRefusal from '../answering/AnswerRefusal';

/** Whatever the club turned down after it left the outbox, until the member dismisses it. */
const Refusals = () => {
    const { clubId } = useClubScope();
    const { dismiss } = useOutbox();
    return useOutboxEntries((entry) => entry.refusal && entry.clubId === clubId).map((entry) =>
        entry.kind === 'answer' ? (
            <AnswerRefusal key={entry.key} entry={entry} linksToSession />
        ) : (
            <InlineNotice
                key={entry.key}
                isNews
                tone="red"
                title={`Not saved: ${entry.label}`}
                text={entry.refusal.message}
                onDismiss={() => dismiss(entry)}
            />
        ),
    );
};

export default Refusals;
