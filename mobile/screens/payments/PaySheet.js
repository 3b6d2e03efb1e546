import { useState } from 'react';
import { purposeOf, totalPence } from '../../../rules/charges';
import { pounds } from '../../../rules/money';
import Button from '../../components/Button';
import Fault from '../../components/Fault';
import { useMembership } from '../../src/context/MembershipContext';
import { usePayCharges } from '../../src/hooks/payments';
import { usePaying } from '../../src/hooks/usePaying';
import { showToast } from '../../src/services/toast';
import CheckoutSheet from './CheckoutSheet';
import WayToPay from './WayToPay';

const PaySheet = ({ charges, onClose }) => {
    const chargeIds = charges.map(({ id }) => id);
    const amount = pounds(totalPence(charges));
    const paying = usePaying({ creditCovers: useMembership().balancePence >= totalPence(charges) });
    const pay = usePayCharges();
    const [error, setError] = useState(null);

    const payFromCredit = async () => {
        await pay.mutateAsync({ chargeIds, method: 'balance' });
        showToast(`${amount} paid from credit.`);
        onClose();
    };
    const button = {
        card: {
            title: `Pay ${amount} by card`,
            icon: 'card-outline',
            onPress: () => paying.payByCard(chargeIds).catch(setError),
        },
        balance: { title: `Pay ${amount} from credit`, onPress: () => payFromCredit().catch(setError) },
        bank: { title: 'Done', kind: 'plain', onPress: onClose },
    }[paying.method];

    return (
        <CheckoutSheet
            title={`Pay ${amount}`}
            subtitle={purposeOf(charges)}
            checkout={paying.checkout}
            footer={
                <>
                    {paying.method !== 'bank' && <Fault error={error} />}
                    <Button {...button} />
                </>
            }
            onClose={onClose}
        >
            <WayToPay paying={paying} />
        </CheckoutSheet>
    );
};

export default PaySheet;
