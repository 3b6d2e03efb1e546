import { changesNothing, decideAnswer } from '../../../rules/answering';
import { useClubScope, useMembership } from '../context/MembershipContext';
import { answerEntry, restoring } from '../services/outbox/answerEntry';
import { isWaiting } from '../services/outbox/openOutbox';
import { showToast } from '../services/toast';
import { sessionLabel } from '../utils/sessionWords';
import { useNow } from './useNow';
import { useOutbox, useOutboxEntries } from './useOutbox';

/** The session's outbox entry, as `pending` while it would change the confirmed answer, or as `refused`. */
export const useAnswerInOutbox = (session) => {
    const [entry] = useOutboxEntries(({ subject }) => subject === session.id);
    if (!entry) return {};
    if (!isWaiting(entry)) return { refused: entry };
    return changesNothing(session.myAnswer, entry.body) ? {} : { pending: entry };
};

export const useAnswering = (session) => {
    const { balancePence, perOutingBilling } = useMembership();
    const { time } = useClubScope();
    const outbox = useOutbox();
    const now = useNow();

    /** What the server would decide, going by what this phone last heard. */
    const foresee = (state) =>
        decideAnswer({
            session,
            answer: session.myAnswer,
            charge: session.myCharge,
            request: { state },
            perOutingBilling,
            balancePence,
            now,
        });

    const answer = (choice) =>
        outbox
            .add(answerEntry(session, choice, sessionLabel(session, time)))
            .catch(() => showToast('Not saved.', 'Free some space on this phone, then answer again.', 'red'));

    return { ...useAnswerInOutbox(session), now, foresee, answer, undo: () => answer(restoring(session.myAnswer)) };
};
