import { useState } from 'react';
import { isDebt } from '../../../rules/charges';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useMay, useMembership } from '../../src/context/MembershipContext';
import { useTakesCards, useUnpaidCharges } from '../../src/hooks/payments';
import BankDetails from './BankDetails';
import CreditAndOwed from './CreditAndOwed';
import PaySheet from './PaySheet';
import RecentStatement from './RecentStatement';
import SentTopUpSheet from './SentTopUpSheet';
import TopUpSheet from './TopUpSheet';
import UnpaidCharges from './UnpaidCharges';

const PaymentsScreen = ({ navigation }) => {
    const { balancePence, owedPence, perOutingBilling } = useMembership();
    const isTreasurer = useMay('payments.manage');
    const takesCards = useTakesCards();
    const unpaid = useUnpaidCharges();
    const [sheet, setSheet] = useState({});
    const onClose = () => setSheet({});

    const debts = unpaid.data?.filter(isDebt) ?? [];
    const paysInApp = debts.length > 0 && (takesCards || balancePence >= owedPence);
    const payAll = takesCards
        ? { title: 'Pay by card', icon: 'card-outline' }
        : { title: 'Use credit', icon: 'wallet-outline' };
    const bank = (
        <>
            <Heading title="Bank details" note="Tap to copy" />
            <BankDetails />
        </>
    );

    return (
        <Screen title="Payments" refreshedAt={unpaid.dataUpdatedAt}>
            <CreditAndOwed
                balancePence={balancePence}
                owedPence={owedPence}
                creditAction={
                    perOutingBilling && { title: 'Top up', icon: 'add', onPress: () => setSheet({ isToppingUp: true }) }
                }
                owedAction={paysInApp && { ...payAll, onPress: () => setSheet({ debts }) }}
            />
            {isTreasurer && (
                <RowGroup>
                    <ListRow
                        icon="cash-outline"
                        title="Treasury"
                        detail="Raise charges and see who owes what"
                        onPress={() => navigation.navigate('Treasury')}
                    />
                </RowGroup>
            )}
            {!takesCards && bank}
            <UnpaidCharges
                query={unpaid}
                onOpen={(charge) => setSheet(isDebt(charge) ? { debts: [charge] } : { topUp: charge })}
            />
            {takesCards && bank}
            <RecentStatement />

            {sheet.isToppingUp && <TopUpSheet onClose={onClose} />}
            {sheet.debts && <PaySheet charges={sheet.debts} onClose={onClose} />}
            {sheet.topUp && <SentTopUpSheet topUp={sheet.topUp} onClose={onClose} />}
        </Screen>
    );
};

export default PaymentsScreen;
