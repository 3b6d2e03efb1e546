import ConfirmSheet from '../../components/ConfirmSheet';
import { useReplaceJoinCode } from '../../src/hooks/club';
import { showToast } from '../../src/services/toast';

const NewLinkSheet = ({ onClose }) => {
    const replace = useReplaceJoinCode();
    return (
        <ConfirmSheet
            title="Replace the joining link?"
            text="The old link, its code and any printed QR codes stop working. Members, and people already waiting, are not affected."
            confirm="Replace the link"
            keep="Keep it"
            onConfirm={async () => {
                const { joinCode } = await replace.mutateAsync();
                showToast('Link replaced.', `The new code is ${joinCode}.`);
            }}
            onClose={onClose}
        />
    );
};

export default NewLinkSheet;
