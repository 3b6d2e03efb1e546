import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useClub } from '../../src/hooks/club';
import Credits from './Credits';
import CurrentGauge from './CurrentGauge';
import GaugeSearch from './GaugeSearch';

const GaugeScreen = () => {
    const query = useClub();
    return (
        <Screen title="River gauge" actions={null} refreshedAt={query.dataUpdatedAt}>
            <Loaded query={query}>
                {(club) => (
                    <>
                        <CurrentGauge stationId={club.gaugeStationId} />
                        <GaugeSearch club={club} />
                        <Credits hasRiver />
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default GaugeScreen;
