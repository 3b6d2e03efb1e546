import { counted } from '../../../rules/words';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useRemindDebtors } from '../../src/hooks/treasury';
import { showToast } from '../../src/services/toast';

const RemindSheet = ({ count, onClose }) => {
    const remind = useRemindDebtors();
    return (
        <ConfirmSheet
            title="Remind all overdue?"
            text="Each gets one notice and one e-mail, with their total and how to pay. Anyone already reminded today is left out."
            kind="main"
            confirm={`Remind ${counted(count, 'member')}`}
            onConfirm={async () => showToast(`${counted((await remind.mutateAsync()).reminded, 'member')} reminded.`)}
            onClose={onClose}
        />
    );
};

export default RemindSheet;
