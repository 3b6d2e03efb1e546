import { useNavigation } from '@react-navigation/native';
import { nounFor } from '../../../rules/sessions';
import { counted } from '../../../rules/words';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { useScrapSession } from '../../src/hooks/sessions';
import { useScope } from '../../src/hooks/useScope';
import { showToast } from '../../src/services/toast';
import { sessionLabel } from '../../src/utils/sessionWords';
import ScopeChoice from '../coaching/ScopeChoice';

const ScrapSheet = ({ session, onClose }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const scrap = useScrapSession();
    const scope = useScope(session);

    const confirm = async () => {
        await scrap.mutateAsync({ id: session.id, scope: scope.value });
        showToast('Deleted from the calendar.');
        navigation.goBack();
    };

    return (
        <ConfirmSheet
            title={`Delete this ${nounFor(session)}?`}
            subtitle={sessionLabel(session, time)}
            confirm={scope.value === 'later' ? 'Delete this and later' : `Delete the ${nounFor(session)}`}
            onConfirm={confirm}
            onClose={onClose}
        >
            <ScopeChoice session={session} scope={scope}>
                {({ sessionCount, answeredCount }) => (
                    <ListRow
                        bare
                        icon="trash-outline"
                        tone="red"
                        title={`${counted(sessionCount - answeredCount, 'session leaves', 'sessions leave')} the calendar for good`}
                        detail={
                            answeredCount > 0
                                ? `${counted(answeredCount, 'has', 'have')} been answered, and can only be cancelled`
                                : 'Nobody has answered, so nobody is told'
                        }
                    />
                )}
            </ScopeChoice>
        </ConfirmSheet>
    );
};

export default ScrapSheet;
