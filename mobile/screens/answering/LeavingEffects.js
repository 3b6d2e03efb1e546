import { COX, seatName } from '../../../rules/crews';
import { givingBack, pounds } from '../../../rules/money';
import { hasStarted, nounFor } from '../../../rules/sessions';
import ListRow from '../../components/ListRow';
import { useClubScope, useMembership } from '../../src/context/MembershipContext';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { useNow } from '../../src/hooks/useNow';
import RefundCard from './RefundCard';

const FeeEffect = ({ session }) => {
    const { balancePence } = useMembership();
    const { time } = useClubScope();
    const isLate = hasStarted(session, useNow());
    const timing = useIsOffline()
        ? `Only if this reaches the club before ${time.dayAndClock(session.start)}`
        : 'As soon as the club hears from you';

    const givenBack = givingBack(session.myCharge);
    if (!givenBack) return null;
    const amount = pounds(session.myCharge.amountPence);
    if (isLate) {
        return (
            <ListRow
                bare
                icon="wallet-outline"
                tone="amber"
                title={`The ${amount} fee stays`}
                detail={`This ${nounFor(session)} has already started`}
            />
        );
    }
    if (givenBack.creditPence === 0) {
        return (
            <ListRow bare icon="wallet-outline" tone="green" title={`You won't owe the ${amount}`} detail={timing} />
        );
    }
    return (
        <RefundCard
            icon="wallet-outline"
            title={`${amount} returns to your balance`}
            detail={timing}
            beforePence={balancePence}
            afterPence={balancePence + givenBack.creditPence}
        />
    );
};

const seatPhrase = ({ boatClass, seat }) => {
    const name = seatName(boatClass, seat).toLowerCase();
    if (name.startsWith('seat')) return name;
    return seat === COX || boatClass === '1x' ? `the ${name}'s seat` : `the ${name} seat`;
};

/** What giving up a place will do to the member's money and their seat. */
const LeavingEffects = ({ session }) => (
    <>
        <FeeEffect session={session} />
        <ListRow
            bare
            icon="remove-circle-outline"
            title={`You give up ${session.mySeat ? seatPhrase(session.mySeat) : 'your place'}`}
            detail={
                session.mySeat
                    ? `In ${session.mySeat.boatName}. Signing up again won't restore it`
                    : 'You can sign up again while there is room'
            }
        />
    </>
);

export default LeavingEffects;
