import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreOf } from '../../../rules/erg';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { GUTTER } from '../../src/theme';
import { effortInWords, PB, scoreInWords, workoutInWords } from '../../src/utils/ergWords';
import { PENDING } from '../../src/utils/sessionWords';

const SYNC_NOTES = { pending: 'not in logbook yet', sent: 'sent to logbook' };
const NOT_SENT = { label: 'Not in logbook', icon: 'alert-circle', tone: 'red' };

const noteOn = (result, isBeaten) => {
    if (result.isPending) return 'kept on this phone';
    return result.isPB && isBeaten ? 'previous PB' : SYNC_NOTES[result.syncState];
};

/** A result in a list. One that `isPending` is still in the outbox, and so has no detail to open. */
const ResultRow = ({ result, isBeaten }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const pills = [
        result.isPB && !isBeaten && PB,
        result.isPending && PENDING,
        result.syncState === 'failed' && NOT_SENT,
    ].filter(Boolean);
    const [title, score, effort] = [workoutInWords(result), scoreInWords(scoreOf(result)), effortInWords(result)];
    const detail = [time.nearDay(result.date), noteOn(result, isBeaten)].filter(Boolean).join(' · ');
    const Surface = result.isPending ? View : Tap;

    return (
        <Surface
            accessible
            role={result.isPending ? 'group' : 'button'}
            aria-label={[title, ...pills.map((pill) => pill.label), detail, score, effort].join(', ')}
            onPress={result.isPending ? undefined : () => navigation.navigate('ErgResult', { resultId: result.id })}
            style={styles.row}
        >
            <Column fill>
                <Row wrap gap={6} rowGap={2} style={styles.title}>
                    <AppText size="strong" lines={2}>
                        {title}
                    </AppText>
                    {pills.map((pill) => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                </Row>
                <AppText size="small" tone="second">
                    {detail}
                </AppText>
            </Column>
            <Column style={styles.figures}>
                <AppText size="subheading">{score}</AppText>
                <AppText size="small" tone="second">
                    {effort}
                </AppText>
            </Column>
        </Surface>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
    title: { minHeight: 24 },
    figures: { alignItems: 'flex-end' },
});

export default memo(ResultRow);
