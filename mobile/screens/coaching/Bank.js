import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import Tap from '../../components/Tap';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { BANK } from '../../src/hooks/useSeating';
import { GUTTER } from '../../src/theme';
import Draggable from './Draggable';
import NameTag, { TAG_HEIGHT, TAG_WIDTH } from './NameTag';

const SPACE = 6;
const ROOM_FOR_TWO_ROWS = 740;

const hintFor = ({ held, dragging }, people) => {
    if (dragging.over === BANK) return 'Drop to unseat';
    if (held) return held.memberId ? 'Now tap a seat' : 'Now tap a name';
    return people.length > 0 ? 'Drag or tap' : null;
};

/** Those who are signed up and have no seat. It stays in view, so that any seat can be reached from it. */
const Bank = ({ people, signedUpCount, seating }) => {
    const { dragging, held, isHeld, tap, unseat } = seating;
    const rows = useWindowDimensions().height >= ROOM_FOR_TWO_ROWS && people.length > 3 ? 2 : 1;
    const columns = Array.from({ length: Math.ceil(people.length / rows) }, (_, index) =>
        people.slice(index * rows, (index + 1) * rows),
    );
    const canUnseat = Boolean(held?.memberId && held.crewId);
    const hint = hintFor(seating, people);
    useAnnouncement(held && hint);

    const renderPerson = (person) => {
        const spot = { memberId: person.id };
        return (
            <Draggable key={person.id} inRow item={person} dragging={dragging}>
                <Tap onPress={() => tap(spot)}>
                    <NameTag
                        label={`${person.name}${isHeld(spot) ? ', chosen' : ''}`}
                        person={person}
                        isLit={isHeld(spot)}
                        isFaded={dragging.carried?.id === person.id}
                    />
                </Tap>
            </Draggable>
        );
    };

    return (
        <View ref={dragging.refFor(BANK)} collapsable={false} style={styles.bank}>
            <Heading
                title={`Not seated · ${people.length}`}
                note={!canUnseat && hint}
                action={canUnseat && { title: 'Take out of the boat', onPress: unseat }}
            />
            <FlatList
                horizontal
                data={columns}
                keyExtractor={(_, index) => String(index)}
                renderItem={({ item }) => (
                    <Column gap={SPACE} style={styles.column}>
                        {item.map(renderPerson)}
                    </Column>
                )}
                scrollEnabled={!dragging.carried}
                style={styles.scroller}
                contentContainerStyle={styles.columns}
                ListEmptyComponent={
                    <AppText size="small" tone="second" style={styles.nobody}>
                        {signedUpCount === 0 ? 'Nobody has signed up yet.' : 'Everyone has a seat.'}
                    </AppText>
                }
            />
        </View>
    );
};

const styles = StyleSheet.create({
    bank: { gap: 12, marginTop: -6 },
    scroller: { marginHorizontal: -GUTTER },
    columns: { minHeight: TAG_HEIGHT, paddingHorizontal: GUTTER, gap: SPACE },
    column: { width: TAG_WIDTH - SPACE },
    nobody: { alignSelf: 'center', paddingHorizontal: 4 },
});

export default Bank;
