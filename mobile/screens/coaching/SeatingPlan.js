import { View } from 'react-native';
import { BOAT_CLASSES } from '../../../rules/boats';
import { seatName } from '../../../rules/crews';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import Tap from '../../components/Tap';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';
import { GAP, themedStyles, tint } from '../../src/theme';
import { SHELL_HEIGHT, SHELL_WIDTH, shellGeometry } from '../../src/utils/shellGeometry';
import Draggable from './Draggable';
import NameTag, { TAG_HEIGHT } from './NameTag';

// A sweep oar's blade lies a little astern of its seat.
const OAR_SWEEP = 8;

const Place = ({ spot, name, person, seating: { dragging, isHeld, tap }, style }) => {
    const isOver = dragging.over === spot.seat;
    const button = (
        <Tap accessibilityHint="Choose a person and a seat to put them together" onPress={() => tap(spot)}>
            <NameTag
                label={`${name}: ${person?.name ?? 'empty'}${isHeld(spot) ? ', chosen' : ''}`}
                person={person}
                title={isOver ? (person ? 'Swap' : 'Drop') : undefined}
                note={name}
                isLit={isOver || isHeld(spot)}
                isFaded={Boolean(person) && dragging.carried?.id === person.id}
            />
        </Tap>
    );
    return (
        <View ref={dragging.refFor(spot.seat)} collapsable={false} style={style}>
            {person ? (
                <Draggable item={person} dragging={dragging}>
                    {button}
                </Draggable>
            ) : (
                button
            )}
        </View>
    );
};

/** The shell with its bow at the top, and each name at the end of its oar. */
const SeatingPlan = ({ crew, boatClass, people, seating }) => {
    const styles = useStyles();
    const scale = useIsNarrow() ? 0.96 : 1.06;
    const { sculling } = BOAT_CLASSES[boatClass];
    const { dragging, held } = seating;

    const side = (title, parity) => (
        <View style={styles.side}>
            {!sculling && (
                <AppText size="caps" tone="faint" centred maxFontSizeMultiplier={1.2} style={styles.title}>
                    {title}
                </AppText>
            )}
            {shellGeometry(boatClass)
                .places.filter((_, index) => index % 2 === parity)
                .map(({ seat, x }) => (
                    <Place
                        key={seat}
                        spot={{ crewId: crew.id, seat, memberId: crew.places[seat] }}
                        name={seatName(boatClass, seat)}
                        person={people[crew.places[seat]]}
                        seating={seating}
                        style={[styles.place, { top: (x + OAR_SWEEP) * scale - TAG_HEIGHT / 2 }]}
                    />
                ))}
        </View>
    );

    return (
        <Card flush>
            <Row gap={0} style={[styles.plan, { height: SHELL_WIDTH * scale }]}>
                {side('Stroke side', 1)}
                <Shell
                    upright
                    boatClass={boatClass}
                    seated={Object.keys(crew.places).map(Number)}
                    mySeat={dragging.over ?? (held?.crewId === crew.id ? held.seat : undefined)}
                    style={[styles.lane, { width: SHELL_HEIGHT * scale }]}
                />
                {side('Bow side', 0)}
            </Row>
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    plan: { alignItems: 'stretch', paddingHorizontal: 8 },
    lane: { backgroundColor: tint(colours.violet, 0.04) },
    side: { flex: 1 },
    title: { marginTop: GAP },
    place: { position: 'absolute', left: 0, right: 0 },
}));

export default SeatingPlan;
