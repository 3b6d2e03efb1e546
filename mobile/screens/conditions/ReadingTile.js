import { StyleSheet } from 'react-native';
import { isStale } from '../../../rules/conditions';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { useNow } from '../../src/hooks/useNow';
import { useShare } from '../../src/hooks/useShare';
import { GAP } from '../../src/theme';

/** One reading and when it was taken. The phone judges its age, so that a cached one goes stale too. */
const ReadingTile = ({ title, reading, value, details, icon, tone, isAlone }) => {
    const { time } = useClubScope();
    const now = useNow();
    const isOld = isStale(reading, now);
    const readAt = time.at(reading.readAt);

    return (
        <Card accessible style={[useShare()(132), styles.tile]}>
            <Row spread wrap gap={2}>
                <AppText size="caps" tone="faint">
                    {title}
                </AppText>
                <AppText size="tiny" tone="faint">
                    {isOld && time.day(readAt) !== time.day(now) ? readAt.from(now) : `at ${time.clock(readAt)}`}
                </AppText>
            </Row>
            <Row spread wrap={isOld} gap={2}>
                <AppText size="heading" tone={isOld ? 'second' : 'ink'}>
                    {value}
                </AppText>
                {isOld ? (
                    <Pill label="Stale" icon="time-outline" tone="amber" />
                ) : (
                    icon && <Icon name={icon} size={24} tone={tone} />
                )}
            </Row>
            <AppText size="small" tone="second">
                {details.filter(Boolean).join(isAlone ? ' · ' : '\n')}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    tile: { gap: 2, padding: GAP, paddingLeft: 14, paddingRight: 10 },
});

export default ReadingTile;
