import { useState } from 'react';
import Button from '../../components/Button';
import InlineNotice from '../../components/InlineNotice';
import Loaded, { shownData } from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useBoat, useCurrentBookings } from '../../src/hooks/fleet';
import { useNow } from '../../src/hooks/useNow';
import BoatActions from './BoatActions';
import BoatDiary from './BoatDiary';
import BoatHero from './BoatHero';
import BookingList from './BookingList';
import DamageHistory from './DamageHistory';
import MinorDamageNotice from './MinorDamageNotice';
import OverdueNotice from './OverdueNotice';
import ReturnToService from './ReturnToService';
import UnsentReports from './UnsentReports';

const BoatScreen = ({ navigation, route }) => {
    const { boatId } = route.params;
    const { time, memberId } = useClubScope();
    const manages = useMay('fleet.manage');
    const now = useNow();
    const [day, setDay] = useState(time.day);
    const query = useBoat(boatId);
    const bookings = useCurrentBookings({ boatId });
    const boat = shownData(query);

    return (
        <Screen
            title="Boat"
            refreshedAt={query.dataUpdatedAt}
            footer={boat && <BoatActions boat={boat} day={day} onBooked={setDay} />}
        >
            <Loaded query={query} skeleton={[124, 300, 120]}>
                {() => (
                    <>
                        <BoatHero boat={boat} now={now} />
                        <UnsentReports boatId={boatId} />
                        {boat.isReportedUnsafe && (
                            <InlineNotice
                                tone="red"
                                title={`Do not take ${boat.name} out`}
                                text="It has been reported unsafe, and stays in until a fleet manager clears it."
                            />
                        )}
                        <OverdueNotice boat={boat} now={now} />
                        <MinorDamageNotice boat={boat} />
                        {manages && <ReturnToService boat={boat} />}
                        <BoatDiary boatId={boatId} day={day} now={now} onChooseDay={setDay} />
                        <BookingList
                            title="Bookings"
                            bookings={bookings.data}
                            titleOf={(booking) => (booking.memberId === memberId ? 'You' : booking.memberName)}
                        />
                        <DamageHistory boatId={boatId} />
                        {manages && (
                            <Button
                                kind="plain"
                                icon="create-outline"
                                title="Edit or retire"
                                onPress={() => navigation.navigate('BoatEditor', { boatId })}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default BoatScreen;
