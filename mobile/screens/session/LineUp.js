import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BOAT_CLASSES, whyKeptIn } from '../../../rules/boats';
import { boatOfCrew, occupantsOf, seatName } from '../../../rules/crews';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import InlineNotice from '../../components/InlineNotice';
import Lane from '../../components/Lane';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { classInWords } from '../../src/utils/fleetWords';
import { shellGeometry } from '../../src/utils/shellGeometry';
import PeopleSheet from './PeopleSheet';
import SeatNames from './SeatNames';

const MY_PLACES = { Bow: 'bow', Stroke: 'stroke', Cox: 'coxing', Sculler: 'sculling' };

/** A crew drawn in its boat, each name at the end of its oar. */
const LineUp = ({ session, crew, isOver }) => {
    const [isListing, setListing] = useState(false);
    const { memberId } = useClubScope();
    const { boatClass, boatName } = crew;
    const { sculling } = BOAT_CLASSES[boatClass];
    const { places, pitch } = shellGeometry(boatClass);
    const occupants = occupantsOf(crew);
    const unavailable = !isOver && whyKeptIn(boatOfCrew(crew));

    const named = places.map(({ seat, x, oars }) => {
        const occupant = occupants.find((each) => each.seat === seat);
        return {
            seat,
            x: sculling ? x : x + 20,
            memberId: occupant?.memberId,
            name: occupant?.name,
            place: seatName(boatClass, seat),
            isMe: occupant?.memberId === memberId,
            isAbove: !oars.includes(1),
        };
    });
    const mine = named.find((place) => place.isMe);
    const room = sculling ? pitch : pitch * 2;

    return (
        <Card>
            <Tap accessibilityHint="Lists the crew" onPress={() => setListing(true)} style={styles.head}>
                <Row fill wrap spread>
                    <AppText size="subheading">
                        {boatName}
                        {'  '}
                        <AppText size="small" tone="second">
                            {classInWords(boatClass)}
                        </AppText>
                    </AppText>
                    {mine && (
                        <Pill
                            tone="violet"
                            icon="person"
                            label={`You're ${MY_PLACES[mine.place] ?? `in ${mine.place.toLowerCase()}`}`}
                        />
                    )}
                </Row>
                <Icon name="chevron-forward" size={18} tone="faint" />
            </Tap>
            {unavailable && <InlineNotice tone="red" text={`${unavailable} This crew needs another boat.`} />}
            <Column gap={6}>
                <SeatNames places={named.filter((place) => place.isAbove)} room={room} />
                <Lane>
                    <Shell
                        boatClass={boatClass}
                        seated={occupants.map((occupant) => occupant.seat)}
                        mySeat={mine?.seat}
                    />
                </Lane>
                <SeatNames places={named.filter((place) => !place.isAbove)} room={room} />
            </Column>
            {isListing && (
                <PeopleSheet
                    title={boatName}
                    session={session}
                    query={{ data: named.filter((place) => place.memberId) }}
                    onClose={() => setListing(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    head: { flexDirection: 'row', alignItems: 'center', gap: 4, marginVertical: -10 },
});

export default LineUp;
