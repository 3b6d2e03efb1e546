import { useClub } from '../src/hooks/club';
import { useScheduleKeptOffline } from '../src/hooks/sessions';
import ClubTabs from './ClubTabs';
import { OVER_TABS } from './routes';
import ScreenStack from './ScreenStack';

const SCREENS = { Tabs: ClubTabs, ...OVER_TABS };

// A component of its own, so that what it reads does not redraw the navigator.
const KeptOffline = () => {
    useScheduleKeptOffline();
    useClub();
    return null;
};

const ClubNavigator = () => (
    <>
        <ScreenStack screens={SCREENS} />
        <KeptOffline />
    </>
);

export default ClubNavigator;
