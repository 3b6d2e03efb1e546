import { counted } from '../../../rules/words';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { shownData } from '../../components/Loaded';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import StatStrip from '../../components/StatStrip';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useBoats, useCurrentBookings } from '../../src/hooks/fleet';
import { useNow } from '../../src/hooks/useNow';
import { BOAT_STATUSES, boatStanding } from '../../src/utils/fleetWords';
import BoatRow from './BoatRow';
import BookingList from './BookingList';
import EmptyLane from './EmptyLane';
import OverdueNotice from './OverdueNotice';
import UnsentReports from './UnsentReports';

const COUNTED = [BOAT_STATUSES.available, BOAT_STATUSES.damaged, BOAT_STATUSES.out_of_service];

const isRetired = (boat) => boat.status === 'retired';

const countsOf = (boats) =>
    COUNTED.map(({ label, tone }) => ({
        label,
        tone,
        value: boats.filter((boat) => boatStanding(boat).tone === tone).length,
    }));

const FleetScreen = ({ navigation }) => {
    const { memberId } = useClubScope();
    const manages = useMay('fleet.manage');
    const now = useNow();
    const query = useBoats();
    const mine = useCurrentBookings({ memberId });
    const boats = [...(shownData(query) ?? [])].sort((a, b) => isRetired(a) - isRetired(b));
    const adding = manages && { title: 'Add a boat', icon: 'add', onPress: () => navigation.navigate('BoatEditor') };

    const header = boats.length > 0 && (
        <>
            <UnsentReports />
            {boats.map((boat) => (
                <OverdueNotice key={boat.id} boat={boat} now={now} />
            ))}
            <StatStrip stats={countsOf(boats)} />
            <BookingList title="Your bookings" bookings={mine.data} titleOf={(booking) => booking.boatName} />
            <Heading title={counted(boats.length, 'boat')} action={adding} />
        </>
    );

    return (
        <Screen title="Fleet" scrolls={false} refreshedAt={query.dataUpdatedAt}>
            <QueryList
                query={query}
                items={boats}
                header={header}
                skeleton={[66, 80, 80, 80]}
                renderItem={(boat) => <BoatRow boat={boat} now={now} />}
                empty={
                    <EmptyState
                        picture={<EmptyLane />}
                        title="No boats yet"
                        text={
                            manages
                                ? "Add the club's boats, so that coaches can crew them and members can book them."
                                : "When a captain adds the club's boats, you can book them and report damage here."
                        }
                    >
                        {adding && <Button {...adding} />}
                    </EmptyState>
                }
            />
        </Screen>
    );
};

export default FleetScreen;
