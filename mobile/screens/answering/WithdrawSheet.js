import { nounFor } from '../../../rules/sessions';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { useAnswering } from '../../src/hooks/answering';
import { sessionLabel } from '../../src/utils/sessionWords';
import LeavingEffects from './LeavingEffects';

const WithdrawSheet = ({ session, onClose }) => {
    const { time } = useClubScope();
    const { answer } = useAnswering(session);
    return (
        <ConfirmSheet
            title={`Withdraw from this ${nounFor(session)}?`}
            subtitle={sessionLabel(session, time)}
            confirm="Withdraw"
            keep={session.mySeat ? 'Keep my seat' : 'Keep my place'}
            onConfirm={() => answer({ state: 'withdrawn' })}
            onClose={onClose}
        >
            <LeavingEffects session={session} />
            {session.mySeat && (
                <ListRow
                    bare
                    icon="notifications-outline"
                    tone="blue"
                    title="Your coach is told"
                    detail={`So ${session.coachName} can fill the seat`}
                />
            )}
        </ConfirmSheet>
    );
};

export default WithdrawSheet;
