import { useClubScope } from '../../src/context/MembershipContext';
import { useOutboxEntries } from '../../src/hooks/useOutbox';
import AnswerRefusal from '../answering/AnswerRefusal';
import ErgRefusal from '../erg/ErgRefusal';

/** The answers and results that the club turned down after they left the outbox, until the member dismisses them. */
const Refusals = () => {
    const { clubId } = useClubScope();
    return useOutboxEntries((entry) => entry.refusal && entry.clubId === clubId).map((entry) => {
        if (entry.kind === 'answer') return <AnswerRefusal key={entry.key} entry={entry} linksToSession />;
        return entry.kind === 'erg' && <ErgRefusal key={entry.key} entry={entry} />;
    });
};

export default Refusals;
