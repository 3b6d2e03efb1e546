import EmptyState from '../../components/EmptyState';
import InlineNotice from '../../components/InlineNotice';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useLateWithdrawals } from '../../src/hooks/treasury';
import LateWithdrawal from './LateWithdrawal';

const LateWithdrawalsScreen = () => {
    const fees = useLateWithdrawals();
    return (
        <Screen title="Withdrawals" subtitle="After the start" scrolls={false} refreshedAt={fees.dataUpdatedAt}>
            <QueryList
                query={fees}
                header={
                    fees.data?.length > 0 && (
                        <InlineNotice text="These reached the club after the start, so each fee stays unless you give it back." />
                    )
                }
                renderItem={(fee) => <LateWithdrawal fee={fee} />}
                empty={
                    <EmptyState
                        icon="checkmark-done"
                        tone="green"
                        title="No late withdrawals"
                        text="A withdrawal that reaches the club after the start waits here, with when it was tapped."
                    />
                }
            />
        </Screen>
    );
};

export default LateWithdrawalsScreen;
