import { useEffect } from 'react';
import { useBoats } from '../../src/hooks/fleet';
import { useSession } from '../../src/hooks/sessions';
import CrewBuilder from './CrewBuilder';
import WaitingScreen from './WaitingScreen';

const CrewBuilderScreen = ({ navigation, route }) => {
    const session = useSession(route.params.sessionId);
    const boats = useBoats();
    // A drag that starts on stroke side would otherwise swipe the screen away.
    useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

    if (session.data?.crews && boats.data) return <CrewBuilder session={session.data} boats={boats.data} />;
    return <WaitingScreen title="Build crews" query={boats.data ? session : boats} />;
};

export default CrewBuilderScreen;
