import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { gainInWords, PB, scoreInWords, workoutInWords } from '../../src/utils/ergWords';
import Caption from './Caption';
import TrendChart from './TrendChart';

const MOST_CHIPS = 20;

/** The member's best at one workout, and how they came to it. */
const Progress = ({ bests }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const [workout, setWorkout] = useState(null);
    const best = bests.find((each) => each.workout === workout) ?? bests[0];
    const [first] = best.trend;
    const options = bests.slice(0, MOST_CHIPS).map((each) => ({ value: each.workout, label: workoutInWords(each) }));

    return (
        <>
            <Chips label="Workout on the chart" options={options} value={best.workout} onChange={setWorkout} />
            <Card style={styles.card}>
                <Row spread>
                    <Caption tone="faint" lines={1}>{`Best ${workoutInWords(best)}`}</Caption>
                    <Button
                        kind="link"
                        compact
                        title="All bests"
                        onPress={() => navigation.navigate('ErgBests')}
                        style={styles.all}
                    />
                </Row>
                <Row spread wrap rowGap={2}>
                    <Row>
                        <AppText size="display">{scoreInWords(best.score)}</AppText>
                        {best.isPB && <Pill {...PB} />}
                    </Row>
                    {best.score < first.score && best.date >= first.date && (
                        <Column accessible>
                            <Row gap={4}>
                                <Icon
                                    name={best.fixed === 'time' ? 'trending-up' : 'trending-down'}
                                    size={16}
                                    tone="green"
                                />
                                <AppText size="label" tone="green">
                                    {gainInWords(best.score, first.score)}
                                </AppText>
                            </Row>
                            <AppText size="small" tone="second">
                                since {time.shortDay(first.date).replace(/^\w+ /, '')}
                            </AppText>
                        </Column>
                    )}
                </Row>
                {best.trend.length > 1 ? (
                    <TrendChart trend={best.trend} />
                ) : (
                    <AppText size="small" tone="second">
                        Your first one. Beat it to earn a PB and start the chart.
                    </AppText>
                )}
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 6, paddingBottom: 12 },
    all: { marginVertical: -15, zIndex: 1 },
});

export default Progress;
