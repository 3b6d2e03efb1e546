import { pounds } from '../../../rules/money';
import ListRow from '../../components/ListRow';

const MoneyLeftBehind = ({ membership: { clubName, balancePence, owedPence } }) => (
    <>
        {balancePence > 0 && (
            <ListRow
                bare
                icon="wallet-outline"
                tone="amber"
                title={`${clubName} holds ${pounds(balancePence)} of yours`}
                detail="Ask the treasurer to pay it back"
            />
        )}
        {owedPence > 0 && (
            <ListRow
                bare
                icon="receipt-outline"
                tone="amber"
                title={`You owe ${clubName} ${pounds(owedPence)}`}
                detail="Only fees for sessions still to come are dropped"
            />
        )}
    </>
);

export default MoneyLeftBehind;
