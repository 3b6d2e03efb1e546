import { useSession } from '../../src/hooks/sessions';
import ChangeSession from './ChangeSession';
import PlanSession from './PlanSession';
import WaitingScreen from './WaitingScreen';

const ExistingSession = ({ sessionId }) => {
    const query = useSession(sessionId);
    if (!query.data?.attendance) return <WaitingScreen title="Edit session" query={query} />;
    return <ChangeSession session={query.data} />;
};

const SessionEditorScreen = ({ route: { params: { sessionId, day } = {} } }) =>
    sessionId ? <ExistingSession sessionId={sessionId} /> : <PlanSession day={day} />;

export default SessionEditorScreen;
