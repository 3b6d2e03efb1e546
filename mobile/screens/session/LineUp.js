import { useWindowDimensions, View } from 'react-native';
import { BOAT_CLASSES, whyKeptIn } from '../../../rules/boats';
import { boatOfCrew, COX, occupantsOf, seatName } from '../../../rules/crews';
import { firstName } from '../../../rules/words';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import InlineNotice from '../../components/InlineNotice';
import Lane from '../../components/Lane';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import { useClubScope } from '../../src/context/MembershipContext';
import { themedStyles } from '../../src/theme';
import { classInWords } from '../../src/utils/fleetWords';
import { SHELL_WIDTH, shellGeometry } from '../../src/utils/shellGeometry';

const LONG_NAME = 7;

const percent = (units) => `${(units / SHELL_WIDTH) * 100}%`;

const Names = ({ places, room }) => {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    if (places.length === 0) return null;
    return (
        <View style={[styles.names, { height: 36 * Math.min(fontScale, 1.3) }]}>
            {places.map(({ seat, x, name, place, isMe }) => (
                <View
                    key={seat}
                    accessible
                    role="group"
                    aria-label={`${place}: ${name ?? 'empty'}`}
                    style={[styles.name, { left: percent(x - room / 2), width: percent(room) }, isMe && styles.mine]}
                >
                    <AppText
                        size={isMe || firstName(name ?? '').length < LONG_NAME ? 'label' : 'tiny'}
                        tone={isMe ? 'onColour' : name ? 'ink' : 'amber'}
                        centred
                        lines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={1.3}
                    >
                        {isMe ? 'You' : firstName(name ?? 'Empty')}
                    </AppText>
                    <AppText
                        size="tiny"
                        tone={isMe ? 'onColour' : 'faint'}
                        centred
                        lines={1}
                        maxFontSizeMultiplier={1.3}
                    >
                        {place}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

/** A crew drawn in its boat, each name at the end of its oar. */
const LineUp = ({ crew, isOver }) => {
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
            <Row wrap spread>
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
                        label={
                            mine.seat === COX
                                ? "You're coxing"
                                : `You're ${mine.place.toLowerCase().replace('seat', 'in seat').replace('sculler', 'sculling')}`
                        }
                    />
                )}
            </Row>
            {unavailable && <InlineNotice tone="red" text={`${unavailable} This crew needs another boat.`} />}
            <Column gap={6}>
                <Names places={named.filter((place) => place.isAbove)} room={room} />
                <Lane>
                    <Shell
                        boatClass={boatClass}
                        seated={occupants.map((occupant) => occupant.seat)}
                        mySeat={mine?.seat}
                    />
                </Lane>
                <Names places={named.filter((place) => !place.isAbove)} room={room} />
            </Column>
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    names: { width: '100%', maxWidth: 416, alignSelf: 'center' },
    name: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', borderRadius: 10 },
    mine: { backgroundColor: colours.violet },
}));

export default LineUp;
