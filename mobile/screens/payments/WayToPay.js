import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import Segment from '../../components/Segment';
import { useMembership } from '../../src/context/MembershipContext';
import BankDetails from './BankDetails';

const LABELS = { card: 'Card', balance: 'Credit', bank: 'Bank' };

/** The choice among the `methods` of usePaying, and what the chosen one involves. */
const WayToPay = ({ paying: { methods, method, chooseMethod } }) => {
    const { balancePence } = useMembership();
    return (
        <>
            {methods.length > 1 && (
                <Segment
                    label="Way to pay"
                    options={methods.map((value) => ({ value, label: LABELS[value] }))}
                    value={method}
                    onChange={chooseMethod}
                />
            )}
            {method === 'card' && (
                <ListRow
                    bare
                    icon="lock-closed-outline"
                    tone="green"
                    title="A payment page opens"
                    detail="It counts at once, and the club never sees your card number"
                />
            )}
            {method === 'balance' && (
                <ListRow
                    bare
                    icon="wallet-outline"
                    tone="green"
                    title={`You have ${pounds(balancePence)} of credit`}
                    detail="The payment is taken from it at once"
                />
            )}
            {method === 'bank' && (
                <>
                    <BankDetails />
                    <AppText size="small" tone="second">
                        Send it from your bank with this reference. It counts when the treasurer confirms it.
                    </AppText>
                </>
            )}
        </>
    );
};

export default WayToPay;
