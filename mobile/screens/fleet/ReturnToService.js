import Button from '../../components/Button';
import Fault from '../../components/Fault';
import InlineNotice from '../../components/InlineNotice';
import { useSaveBoat } from '../../src/hooks/fleet';
import { showToast } from '../../src/services/toast';

/** The offer to a fleet manager, once nothing unsafe is left open on a boat that is out of service. */
const ReturnToService = ({ boat: { id, name, status, isReportedUnsafe } }) => {
    const save = useSaveBoat();
    if (status !== 'out_of_service' || isReportedUnsafe) return null;
    const restore = () =>
        save.mutate({ id, status: 'available' }, { onSuccess: () => showToast(`${name} is back in service.`) });

    return (
        <InlineNotice
            isNews
            title={`Is ${name} ready to row?`}
            text="No unsafe report is open. It stays out of service until you say so."
        >
            <Fault error={save.error} />
            <Button compact title="Return to service" busy={save.isPending} onPress={restore} />
        </InlineNotice>
    );
};

export default ReturnToService;
