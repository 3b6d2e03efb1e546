import { useNavigation } from '@react-navigation/native';
import { isOver, nounFor } from '../../../rules/sessions';
import { firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useAnswering } from '../../src/hooks/answering';
import { openInTab } from '../../src/utils/openInTab';
import AnswerButtons from '../answering/AnswerButtons';
import AnswerRefusal from '../answering/AnswerRefusal';
import SessionLinks from './SessionLinks';

const whyFull = ({ capacity, coachName, myAnswer }) => {
    const taken = capacity === 1 ? 'The only place is taken.' : `All ${capacity} places are taken.`;
    return myAnswer.state === 'unavailable'
        ? taken
        : `${taken} You can still tell ${firstName(coachName)} you're away.`;
};

const AnswerBar = ({ session }) => {
    const navigation = useNavigation();
    const { pending, refused, foresee, now } = useAnswering(session);
    const isCancelled = session.status === 'cancelled';
    const hasFinished = !isCancelled && !pending && isOver(session, now);
    const isFull = !pending && !refused && foresee('signed_up').refusal?.code === 'session_full';

    return (
        <>
            {refused && <AnswerRefusal entry={refused} />}
            {(isFull || hasFinished) && (
                <AppText size="small" tone="second" centred>
                    {isFull ? whyFull(session) : `This ${nounFor(session)} has finished.`}
                </AppText>
            )}
            {isCancelled || hasFinished ? (
                <Button
                    kind="plain"
                    icon="calendar-outline"
                    title="See other sessions"
                    onPress={() => openInTab(navigation, 'Calendar')}
                />
            ) : (
                <AnswerButtons session={session}>
                    {session.myAnswer.state === 'signed_up' && <SessionLinks inBar session={session} />}
                </AnswerButtons>
            )}
        </>
    );
};

export default AnswerBar;
