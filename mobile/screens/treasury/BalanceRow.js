import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import Tap from '../../components/Tap';
import { pillOfDebt } from '../../src/utils/chargeWords';
import Amount from '../payments/Amount';

const BalanceRow = ({ balance: { id, name, status, paymentReference, balancePence, owedPence, overduePence } }) => {
    const navigation = useNavigation();
    return (
        <Tap onPress={() => navigation.navigate('MemberMoney', { memberId: id, name })}>
            <ListRow
                leading={<Avatar name={name} size={36} />}
                title={name}
                detail={status === 'active' ? paymentReference : `${paymentReference} · Past member`}
                trailing={
                    owedPence > 0 ? (
                        <Amount stacked pence={owedPence} pill={pillOfDebt(owedPence, overduePence)} />
                    ) : (
                        <AppText size="small" tone="second">
                            {balancePence > 0 ? `${pounds(balancePence)} credit` : 'Paid up'}
                        </AppText>
                    )
                }
            />
        </Tap>
    );
};

export default BalanceRow;
