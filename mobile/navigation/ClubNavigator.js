import { useClub } from '../src/hooks/club';
import { useErgBests, useErgResults } from '../src/hooks/erg';
import { useBoats } from '../src/hooks/fleet';
import { useLogbook } from '../src/hooks/logbook';
import { useTakesCards } from '../src/hooks/payments';
import { useScheduleKeptOffline } from '../src/hooks/sessions';
import ClubTabs from './ClubTabs';
import { OVER_TABS } from './routes';
import ScreenStack from './ScreenStack';

const SCREENS = { Tabs: ClubTabs, ...OVER_TABS };

// A component of its own, so that what it reads does not redraw the navigator.
const KeptOffline = () => {
    useScheduleKeptOffline();
    useClub();
    useTakesCards();
    useErgResults();
    useErgBests();
    useLogbook();
    useBoats();
    return null;
};

const ClubNavigator = () => (
    <>
        <ScreenStack screens={SCREENS} />
        <KeptOffline />
    </>
);

export default ClubNavigator;
