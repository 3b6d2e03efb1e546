import { pounds } from '../../../rules/money';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useClubScope } from '../../src/context/MembershipContext';
import { useCancelTopUp } from '../../src/hooks/payments';
import { chargeInWords } from '../../src/utils/chargeWords';
import BankDetails from './BankDetails';

const SentTopUpSheet = ({ topUp, onClose }) => {
    const cancel = useCancelTopUp();
    return (
        <ConfirmSheet
            title={`${pounds(topUp.amountPence)} top-up`}
            subtitle={chargeInWords(topUp, useClubScope().time)}
            text="Your credit goes up when the treasurer confirms the transfer. Cancel this only if you did not send it."
            kind="caution"
            confirm="Cancel the top-up"
            keep="Keep waiting"
            onConfirm={() => cancel.mutateAsync(topUp.id)}
            onClose={onClose}
        >
            <BankDetails />
        </ConfirmSheet>
    );
};

export default SentTopUpSheet;
