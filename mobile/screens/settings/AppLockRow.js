import SwitchRow from '../../components/SwitchRow';
import { useAppLock } from '../../src/hooks/useAppLock';
import { turnLockOff, turnLockOn } from '../../src/services/appLock';
import { showToast } from '../../src/services/toast';

const change = async (isWanted) => {
    if (!isWanted) await turnLockOff();
    else if (!(await turnLockOn())) {
        showToast('App lock is still off.', "Your phone did not confirm that it's you.", 'red');
    }
};

const AppLockRow = () => {
    const { isOn, biometry } = useAppLock();
    return (
        <SwitchRow
            icon="finger-print"
            title="App lock"
            detail={
                biometry
                    ? `Ask for ${biometry} on opening, and after a minute away`
                    : 'This phone has no face or fingerprint recognition set up'
            }
            value={isOn}
            disabled={!biometry && !isOn}
            onChange={change}
        />
    );
};

export default AppLockRow;
