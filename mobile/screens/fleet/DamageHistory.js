import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Pill from '../../components/Pill';
import RowGroup from '../../components/RowGroup';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { useDamageHistory } from '../../src/hooks/damage';
import { GAP, TOUCH } from '../../src/theme';
import { DAMAGE_STATUSES, SEVERITIES } from '../../src/utils/fleetWords';
import DamagePhoto from './DamagePhoto';

const DamageRow = ({ report }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    return (
        <Tap onPress={() => navigation.navigate('Damage', { damageId: report.id })} style={styles.row}>
            {report.photoKey ? (
                <DamagePhoto damageId={report.id} />
            ) : (
                <IconTile icon="time-outline" tone="second" size={TOUCH} />
            )}
            <Column fill>
                <AppText size="strong" lines={2}>
                    {report.description}
                </AppText>
                <AppText size="small" tone="second">
                    {SEVERITIES[report.severity].label} · {time.shortDay(report.createdAt)}
                </AppText>
            </Column>
            <Pill {...DAMAGE_STATUSES[report.status]} />
        </Tap>
    );
};

const DamageHistory = ({ boatId }) => {
    const history = useDamageHistory(boatId);
    return (
        <>
            <Heading title="Damage history" />
            <Loaded query={history} skeleton={[64]}>
                {(reports) => (
                    <RowGroup>
                        {reports.map((report) => (
                            <DamageRow key={report.id} report={report} />
                        ))}
                        {reports.length === 0 && (
                            <ListRow
                                icon="shield-checkmark-outline"
                                tone="green"
                                title="None reported"
                                detail="Report any that you find, however small"
                            />
                        )}
                    </RowGroup>
                )}
            </Loaded>
            {history.hasNextPage && <Button kind="link" title="Show older reports" onPress={history.fetchNextPage} />}
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: GAP },
});

export default DamageHistory;
