import { useState } from 'react';
import { isDebt } from '../../../rules/charges';
import { firstName } from '../../../rules/words';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useUnpaidCharges } from '../../src/hooks/payments';
import { useBalance } from '../../src/hooks/treasury';
import CreditAndOwed from '../payments/CreditAndOwed';
import RecentStatement from '../payments/RecentStatement';
import UnpaidCharges from '../payments/UnpaidCharges';
import AdjustSheet from './AdjustSheet';
import ChargeSheet from './ChargeSheet';
import MarkPaidSheet from './MarkPaidSheet';

const MemberMoneyScreen = ({ navigation, route: { params: holder } }) => {
    const { memberId, name } = holder;
    const balance = useBalance(memberId);
    const unpaid = useUnpaidCharges(memberId);
    const [sheet, setSheet] = useState({});
    const onClose = () => setSheet({});
    const debts = unpaid.data?.filter(isDebt) ?? [];

    return (
        <Screen title="Payments" subtitle={name} refreshedAt={balance.dataUpdatedAt}>
            <Loaded query={balance} skeleton={[64, 122, 118]}>
                {({ status, paymentReference, balancePence, owedPence }) => (
                    <>
                        <RowGroup>
                            <ListRow
                                leading={<Avatar name={name} size={40} />}
                                title={name}
                                detail={`${status === 'active' ? 'Reference' : 'Past member, reference'} ${paymentReference}`}
                            />
                            {status === 'active' && (
                                <Button
                                    kind="link"
                                    compact
                                    icon="add"
                                    title={`Charge ${firstName(name)}`}
                                    onPress={() =>
                                        navigation.navigate('NewCharge', { members: [{ id: memberId, name }] })
                                    }
                                />
                            )}
                        </RowGroup>
                        <CreditAndOwed
                            balancePence={balancePence}
                            owedPence={owedPence}
                            creditAction={{ title: 'Money in or out', onPress: () => setSheet({ isAdjusting: true }) }}
                            owedAction={
                                debts.length > 0 && { title: 'Mark all paid', onPress: () => setSheet({ debts }) }
                            }
                        />
                        <UnpaidCharges query={unpaid} holder={holder} onOpen={(charge) => setSheet({ charge })} />
                        <RecentStatement holder={holder} />
                    </>
                )}
            </Loaded>

            {sheet.isAdjusting && balance.data && <AdjustSheet balance={balance.data} onClose={onClose} />}
            {sheet.debts && <MarkPaidSheet charges={sheet.debts} name={name} onClose={onClose} />}
            {sheet.charge && <ChargeSheet charge={sheet.charge} name={name} onClose={onClose} />}
        </Screen>
    );
};

export default MemberMoneyScreen;
