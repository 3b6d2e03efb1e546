import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../rules/money';
import StatStrip from '../../components/StatStrip';
import { useMembership } from '../../src/context/MembershipContext';
import { useTakesCards } from '../../src/hooks/payments';
import { openInTab } from '../../src/utils/openInTab';

const MoneyStrip = () => {
    const navigation = useNavigation();
    const { balancePence, owedPence } = useMembership();
    const onPress = () => openInTab(navigation, 'Club', 'Payments');

    // Read ahead, so that the ways to pay do not shift under a thumb when Payments or a top-up opens.
    useTakesCards();

    return (
        <StatStrip
            stats={[
                { label: 'Credit', value: pounds(balancePence), onPress },
                { label: 'Owed', value: pounds(owedPence), tone: owedPence > 0 ? 'red' : 'ink', onPress },
            ]}
        />
    );
};

export default MoneyStrip;
