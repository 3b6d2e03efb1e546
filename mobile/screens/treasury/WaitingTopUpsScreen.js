import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import InlineNotice from '../../components/InlineNotice';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useWaitingTopUps } from '../../src/hooks/treasury';
import { chargeInWords } from '../../src/utils/chargeWords';
import ChargeSheet from './ChargeSheet';
import DecisionCard from './DecisionCard';

const WaitingTopUpsScreen = () => {
    const { time } = useClubScope();
    const topUps = useWaitingTopUps();
    const [declining, setDeclining] = useState(null);

    return (
        <Screen title="Bank top-ups" scrolls={false} refreshedAt={topUps.dataUpdatedAt}>
            <QueryList
                query={topUps}
                header={
                    topUps.data?.length > 0 && (
                        <InlineNotice text="Confirm each one that shows on the club's bank statement. That adds it to the member's credit." />
                    )
                }
                renderItem={(topUp) => (
                    <DecisionCard
                        charge={topUp}
                        detail={`${topUp.paymentReference}\n${chargeInWords(topUp, time)}`}
                        no="void"
                        yes="pay"
                        onNo={() => setDeclining(topUp)}
                    />
                )}
                empty={
                    <EmptyState
                        icon="checkmark-done"
                        tone="green"
                        title="Nothing to confirm"
                        text="A top-up waits here once a member says that they have sent it by bank."
                    />
                }
            />
            {declining && (
                <ChargeSheet
                    charge={declining}
                    name={declining.name}
                    opensOn="void"
                    onClose={() => setDeclining(null)}
                />
            )}
        </Screen>
    );
};

export default WaitingTopUpsScreen;
