import { totalPence } from '../../../rules/charges';
import { pounds } from '../../../rules/money';
import ConfirmSheet from '../../components/ConfirmSheet';
import RowGroup from '../../components/RowGroup';
import { usePayCharges } from '../../src/hooks/payments';
import { showToast } from '../../src/services/toast';
import ChargeRow from '../payments/ChargeRow';

const MarkPaidSheet = ({ charges, name, onClose }) => {
    const pay = usePayCharges();
    const amount = pounds(totalPence(charges));

    const markPaid = async () => {
        await pay.mutateAsync({ chargeIds: charges.map(({ id }) => id), method: 'bank' });
        showToast(`${amount} marked paid.`);
    };

    return (
        <ConfirmSheet
            title={`${amount} received?`}
            subtitle={`By bank, from ${name}`}
            kind="main"
            confirm={`Mark ${amount} paid`}
            onConfirm={markPaid}
            onClose={onClose}
        >
            <RowGroup>
                {charges.map((charge) => (
                    <ChargeRow key={charge.id} charge={charge} />
                ))}
            </RowGroup>
        </ConfirmSheet>
    );
};

export default MarkPaidSheet;
