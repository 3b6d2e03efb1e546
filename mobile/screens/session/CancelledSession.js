import { arrangeHome } from '../../../rules/home';
import { pounds } from '../../../rules/money';
import { nounFor } from '../../../rules/sessions';
import Heading from '../../components/Heading';
import InlineNotice from '../../components/InlineNotice';
import SessionRow from '../../components/SessionRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { useSquads, useUpcomingSessions } from '../../src/hooks/sessions';
import { useNow } from '../../src/hooks/useNow';
import RefundCard from '../answering/RefundCard';
import SessionFacts from './SessionFacts';

const CancelledSession = ({ session }) => {
    const { time } = useClubScope();
    const { top: next } = arrangeHome(useUpcomingSessions().data ?? [], { now: useNow(), squad: useSquads().squad });
    const { cancelReason, cancelledByName, cancelledAt, myRefund } = session;

    return (
        <>
            <InlineNotice
                tone="red"
                icon="close-circle"
                title={`This ${nounFor(session)} is cancelled`}
                text={`“${cancelReason}”`}
                note={`${cancelledByName} · ${time.dayAndClock(cancelledAt)}`}
            />
            {myRefund && (
                <RefundCard
                    icon="checkmark-circle-outline"
                    title={`${pounds(myRefund.amountPence)} refunded to your balance`}
                    detail={`Paid back on ${time.dayAndClock(myRefund.createdAt)}`}
                    beforePence={myRefund.balanceAfterPence - myRefund.amountPence}
                    afterPence={myRefund.balanceAfterPence}
                />
            )}
            <Heading title="Was planned for" />
            <SessionFacts session={session} />
            {next && <Heading title={next.myAnswer.state === 'signed_up' ? 'Your next session' : 'Next session'} />}
            {next && <SessionRow session={next} withDay />}
        </>
    );
};

export default CancelledSession;
