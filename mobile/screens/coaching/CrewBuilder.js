import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { v4 as newId } from 'uuid';
import { boatOfCrew } from '../../../rules/crews';
import { inBoat } from '../../../rules/lineUp';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import Column from '../../components/Column';
import DiscardGuard from '../../components/DiscardGuard';
import EmptyState from '../../components/EmptyState';
import Fault from '../../components/Fault';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useClubScope } from '../../src/context/MembershipContext';
import { useSaveLineUp } from '../../src/hooks/sessions';
import { useCrewDraft } from '../../src/hooks/useCrewDraft';
import { useSeating } from '../../src/hooks/useSeating';
import { showToast } from '../../src/services/toast';
import { GAP, GUTTER } from '../../src/theme';
import ClassTile from '../fleet/ClassTile';
import EmptyLane from '../fleet/EmptyLane';
import Bank from './Bank';
import BoatPicker from './BoatPicker';
import CarriedTag from './CarriedTag';
import CrewWarnings from './CrewWarnings';
import SeatingPlan from './SeatingPlan';

const CrewBuilder = ({ session, boats }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const save = useSaveLineUp();
    const draft = useCrewDraft(session);
    const [openId, setOpenId] = useState(null);
    const [needsBoat, setNeedsBoat] = useState(null);

    const { crews, setCrews } = draft;
    // A saved crew's boat may be newer than this phone's copy of the fleet.
    const boatOf = ({ boatId }) => [...boats, ...session.crews.map(boatOfCrew)].find(({ id }) => id === boatId);
    const crew = crews.find(({ id }) => id === openId) ?? crews[0];
    const boat = crew && boatOf(crew);
    const seating = useSeating(draft, crew, boat?.class);
    const besides = ({ id }) => crews.filter((each) => each.id !== id);

    const rework = (next) => {
        setCrews(next);
        seating.letGo();
    };
    const addBoat = () => setNeedsBoat({ id: newId(), places: {} });
    const chooseBoat = (chosen) => {
        rework([...besides(needsBoat), inBoat(needsBoat, chosen)]);
        setOpenId(needsBoat.id);
        setNeedsBoat(null);
    };
    const onSuccess = () => {
        showToast('Line-up saved.');
        navigation.goBack();
    };

    const footer = (Boolean(crew) || draft.isChanged) && (
        <>
            {crew && <Bank people={draft.unseated} signedUpCount={session.signedUpCount} seating={seating} />}
            <Fault error={save.error} />
            <Row>
                {crew && (
                    <Button
                        kind="plain"
                        title="Clear"
                        onPress={() => rework([...besides(crew), { ...crew, places: {} }])}
                        style={styles.clear}
                    />
                )}
                <Button
                    fill
                    title={crews.length === 1 ? 'Save crew' : 'Save crews'}
                    disabled={!draft.isChanged}
                    busy={save.isPending}
                    onPress={() => save.mutate({ id: session.id, ...draft.changes }, { onSuccess })}
                />
            </Row>
        </>
    );

    return (
        <Column fill>
            <Screen
                title="Build crews"
                subtitle={time.dayAndClock(session.start)}
                actions={null}
                scrolls={false}
                footer={footer}
            >
                <ScrollView scrollEnabled={!seating.dragging.isTouched} contentContainerStyle={styles.content}>
                    {crews.length > 1 && (
                        <Chips
                            label="Crew"
                            options={crews.map((each, index) => ({
                                value: each.id,
                                label: `${index + 1}. ${boatOf(each).name}`,
                            }))}
                            value={crew.id}
                            onChange={setOpenId}
                        />
                    )}
                    {crew ? (
                        <>
                            <RowGroup>
                                <ListRow
                                    leading={<ClassTile boatClass={boat.class} />}
                                    title={boat.name}
                                    detail={session.title}
                                    detailLines={1}
                                    trailing={
                                        <AppText size="label" tone="blue">
                                            Change
                                        </AppText>
                                    }
                                    onPress={() => setNeedsBoat(crew)}
                                />
                            </RowGroup>
                            <CrewWarnings {...{ draft, crew, boatOf }} />
                            <SeatingPlan crew={crew} boatClass={boat.class} people={draft.people} seating={seating} />
                            <Row wrap spread style={styles.links}>
                                <Button
                                    kind="link"
                                    compact
                                    icon="add-circle-outline"
                                    title="Add another boat"
                                    onPress={addBoat}
                                />
                                <Button
                                    kind="link"
                                    compact
                                    icon="trash-outline"
                                    title="Remove crew"
                                    onPress={() => rework(besides(crew))}
                                />
                            </Row>
                        </>
                    ) : (
                        <EmptyState
                            picture={<EmptyLane />}
                            title="Start with a boat"
                            text={`Then seat those who have signed up for ${session.title}.`}
                        >
                            <Button title="Choose a boat" onPress={addBoat} />
                        </EmptyState>
                    )}
                </ScrollView>
            </Screen>
            <CarriedTag dragging={seating.dragging} />
            {needsBoat && (
                <BoatPicker
                    {...{ session, boats }}
                    otherCrews={besides(needsBoat)}
                    chosenId={needsBoat.boatId}
                    onChoose={chooseBoat}
                    onClose={() => setNeedsBoat(null)}
                />
            )}
            <DiscardGuard form={{ dirty: draft.isChanged, isSubmitting: save.isPending || save.isSuccess }} />
        </Column>
    );
};

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER, paddingVertical: GAP, gap: 8 },
    links: { marginVertical: -4 },
    clear: { minWidth: 96 },
});

export default CrewBuilder;
