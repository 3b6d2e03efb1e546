import { pounds } from '../../../rules/money';
import StatStrip from '../../components/StatStrip';
import { useMembership } from '../../src/context/MembershipContext';

const MoneyStrip = () => {
    const { balancePence, owedPence } = useMembership();
    return (
        <StatStrip
            stats={[
                { label: 'Credit', value: pounds(balancePence) },
                { label: 'Owed', value: pounds(owedPence), tone: owedPence > 0 ? 'red' : 'ink' },
            ]}
        />
    );
};

export default MoneyStrip;
