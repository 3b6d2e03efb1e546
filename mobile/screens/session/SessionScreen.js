import { isOver } from '../../../rules/sessions';
import Loaded, { shownData } from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useSession } from '../../src/hooks/sessions';
import { useNow } from '../../src/hooks/useNow';
import AnswerBar from './AnswerBar';
import CancelledSession from './CancelledSession';
import PlannedSession from './PlannedSession';
import SessionTitle from './SessionTitle';

const SessionScreen = ({ route }) => {
    const query = useSession(route.params.sessionId);
    const now = useNow();
    const session = shownData(query);

    return (
        <Screen title="Session" refreshedAt={query.dataUpdatedAt} footer={session && <AnswerBar session={session} />}>
            <Loaded query={query} skeleton={[60, 118, 260]}>
                {() => (
                    <>
                        <SessionTitle session={session} />
                        {session.status === 'cancelled' ? (
                            <CancelledSession session={session} />
                        ) : (
                            <PlannedSession session={session} isOver={isOver(session, now)} />
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default SessionScreen;
