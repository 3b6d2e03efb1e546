import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Fault from '../../components/Fault';
import InlineNotice from '../../components/InlineNotice';
import ListRow from '../../components/ListRow';
import Loaded, { shownData } from '../../components/Loaded';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useDamageReport, useMoveDamageReport } from '../../src/hooks/damage';
import { useBoat } from '../../src/hooks/fleet';
import { boatStanding, DAMAGE_STATUSES, SEVERITIES } from '../../src/utils/fleetWords';
import ClassTile from './ClassTile';
import DamagePhoto from './DamagePhoto';
import ReturnToService from './ReturnToService';

const STAGES = Object.entries(DAMAGE_STATUSES).map(([value, { label }]) => ({ value, label }));

const Progress = ({ report, boat }) => {
    const move = useMoveDamageReport();
    return (
        <>
            {boat && report.severity === 'unsafe' && <ReturnToService boat={boat} />}
            <Fault error={move.error} />
            <AppText size="label" tone="second" aria-live="polite">
                {move.isPending ? 'Saving…' : 'Where the repair stands'}
            </AppText>
            <Segment
                label="Where the repair stands"
                options={STAGES}
                value={report.status}
                onChange={(status) => move.mutate({ id: report.id, status })}
            />
        </>
    );
};

const DamageScreen = ({ navigation, route }) => {
    const { time } = useClubScope();
    const manages = useMay('fleet.manage');
    const query = useDamageReport(route.params.damageId);
    const report = shownData(query);
    const boat = useBoat(report?.boatId).data;

    return (
        <Screen
            title="Damage"
            refreshedAt={query.dataUpdatedAt}
            footer={manages && report && <Progress report={report} boat={boat} />}
        >
            <Loaded query={query} skeleton={[260, 110, 60]}>
                {({ id, boatId, photoKey, severity, status, description, reporterName, createdAt }) => (
                    <>
                        {photoKey ? (
                            <DamagePhoto whole damageId={id} />
                        ) : (
                            <InlineNotice
                                tone="amber"
                                icon="time-outline"
                                title="No photo yet"
                                text="The words have reached the club, but the photo has not."
                            />
                        )}
                        <Card>
                            <Row wrap gap={6}>
                                <Pill {...SEVERITIES[severity]} />
                                <Pill {...DAMAGE_STATUSES[status]} />
                            </Row>
                            <AppText selectable>{description}</AppText>
                            <AppText size="small" tone="second">
                                {reporterName} · {time.dayAndClock(createdAt)}
                            </AppText>
                        </Card>
                        {boat && (
                            <RowGroup>
                                <ListRow
                                    leading={<ClassTile boatClass={boat.class} />}
                                    title={boat.name}
                                    trailing={<Pill {...boatStanding(boat)} />}
                                    onPress={() => navigation.navigate('Boat', { boatId }, { pop: true })}
                                />
                            </RowGroup>
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

export default DamageScreen;
