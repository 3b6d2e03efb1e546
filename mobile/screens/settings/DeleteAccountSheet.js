import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useDeleteAccount } from '../../src/hooks/account';
import { showToast } from '../../src/services/toast';
import MoneyLeftBehind from './MoneyLeftBehind';

const DeleteAccountSheet = ({ memberships, onClose }) => {
    const deleteAccount = useDeleteAccount();
    return (
        <ConfirmSheet
            title="Delete your account?"
            subtitle="This cannot be undone."
            confirm="Delete my account"
            keep="Keep it"
            onConfirm={() => deleteAccount().then(() => showToast('Your account is deleted.'))}
            onClose={onClose}
        >
            <ListRow
                bare
                icon="trash-outline"
                tone="red"
                title="Your details are erased"
                detail="E-mail address, date of birth, sign-in and erg results"
            />
            <ListRow
                bare
                icon="exit-outline"
                tone="blue"
                title="You leave every club"
                detail='Places and bookings are given up, and others see "Former member"'
            />
            <ListRow
                bare
                icon="shield-checkmark-outline"
                tone="second"
                title="Money and safeguarding records stay"
                detail="Treasurers and officers still see your name on them"
            />
            {memberships.map((membership) => (
                <MoneyLeftBehind key={membership.id} membership={membership} />
            ))}
        </ConfirmSheet>
    );
};

export default DeleteAccountSheet;
