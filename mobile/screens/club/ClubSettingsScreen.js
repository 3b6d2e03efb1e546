import { hasPosition, positionInWords } from '../../../rules/position';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import SavedSwitchRow from '../../components/SavedSwitchRow';
import Screen from '../../components/Screen';
import { useChangeClub, useClub, useOverview } from '../../src/hooks/club';
import { useConditions } from '../../src/hooks/conditions';
import { cityOf } from '../../src/utils/timeZones';
import BankSheet from './BankSheet';
import ClubNameSheet from './ClubNameSheet';
import NewLinkSheet from './NewLinkSheet';
import PositionSheet from './PositionSheet';
import TimeZoneSheet from './TimeZoneSheet';

const SHEETS = {
    name: ClubNameSheet,
    link: NewLinkSheet,
    bank: BankSheet,
    position: PositionSheet,
    timeZone: TimeZoneSheet,
};

const offOnServer = (subject) => ({
    tone: 'second',
    detail: `${subject} off on your club's server`,
    onPress: undefined,
});

const ClubSettingsScreen = ({ navigation, route }) => {
    const query = useClub();
    const change = useChangeClub();
    const gaugeName = useConditions().data?.river?.stationName ?? 'No level from it yet';
    const { hasRiver = true, hasWeather = true } = useOverview().data ?? {};
    const OpenSheet = SHEETS[route.params?.sheet];
    const opening = (sheet) => () => navigation.setParams({ sheet });

    return (
        <Screen title="Club settings" refreshedAt={query.dataUpdatedAt}>
            <Loaded query={query} skeleton={[176, 136, 176]}>
                {(club) => (
                    <>
                        <Heading title="The club" />
                        <RowGroup>
                            <ListRow icon="flag-outline" title="Name" detail={club.name} onPress={opening('name')} />
                            <ListRow
                                icon="time-outline"
                                title="Time zone"
                                detail={cityOf(club.timeZone)}
                                onPress={opening('timeZone')}
                            />
                            <ListRow
                                icon="link-outline"
                                title="Replace the joining link"
                                detail={`Its code is ${club.joinCode}`}
                                onPress={opening('link')}
                            />
                        </RowGroup>
                        <Heading title="Money" />
                        <RowGroup>
                            <SavedSwitchRow
                                icon="wallet-outline"
                                tone="green"
                                title="Charge per outing"
                                detail="Fees come out of members' credit as they sign up"
                                value={club.perOutingBilling}
                                onSave={(perOutingBilling) => change.mutateAsync({ perOutingBilling })}
                            />
                            <ListRow
                                icon="card-outline"
                                tone="green"
                                title="Bank details"
                                detail={
                                    club.sortCode && club.accountNo ? `${club.sortCode} · ${club.accountNo}` : 'Not set'
                                }
                                onPress={opening('bank')}
                            />
                        </RowGroup>
                        <Heading title="On the water" />
                        <RowGroup>
                            <SavedSwitchRow
                                icon="boat-outline"
                                tone="blue"
                                title="Boat booking"
                                detail="Members can reserve boats"
                                value={club.bookingEnabled}
                                onSave={(bookingEnabled) => change.mutateAsync({ bookingEnabled })}
                            />
                            <ListRow
                                icon="location-outline"
                                tone="blue"
                                title="Location"
                                detail={hasPosition(club) ? positionInWords(club) : 'Not set'}
                                onPress={opening('position')}
                                {...(!hasWeather && offOnServer('Weather is'))}
                            />
                            <ListRow
                                icon="water-outline"
                                tone="blue"
                                title="River gauge"
                                detail={club.gaugeStationId ? gaugeName : 'Not set'}
                                onPress={() => navigation.navigate('Gauge')}
                                {...(!hasRiver && offOnServer('River levels are'))}
                            />
                        </RowGroup>
                        {OpenSheet && <OpenSheet club={club} onClose={opening(null)} />}
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default ClubSettingsScreen;
