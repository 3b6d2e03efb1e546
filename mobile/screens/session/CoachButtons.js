import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useMay } from '../../src/context/MembershipContext';

// An event may be a regatta.
const AFLOAT = ['water', 'event'];

const CoachButtons = ({ session, isOver }) => {
    const navigation = useNavigation();
    const edits = useMay('sessions.manage');
    const builds = useMay('crews.manage') && !isOver && (AFLOAT.includes(session.type) || session.crews?.length > 0);
    const opening = (screen) => () => navigation.navigate(screen, { sessionId: session.id });
    if (!edits && !builds) return null;
    return (
        <Row>
            {edits && (
                <Button
                    fill
                    compact
                    kind="plain"
                    icon="create-outline"
                    title="Edit"
                    onPress={opening('SessionEditor')}
                />
            )}
            {builds && (
                <Button
                    fill
                    compact
                    kind="plain"
                    icon="people-outline"
                    title="Build crews"
                    onPress={opening('CrewBuilder')}
                />
            )}
        </Row>
    );
};

export default CoachButtons;
