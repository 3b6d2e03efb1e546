import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useMay } from '../../src/context/MembershipContext';

const CoachButtons = ({ session }) => {
    const navigation = useNavigation();
    const edits = useMay('sessions.manage');
    const opening = (screen) => () => navigation.navigate(screen, { sessionId: session.id });
    if (!edits) return null;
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
        </Row>
    );
};

export default CoachButtons;
