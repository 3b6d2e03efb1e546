import { scoreOf } from '../../../rules/erg';
import { ergClock, metres, roundClock } from '../../../rules/ergTyping';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useClubScope } from '../../src/context/MembershipContext';
import { effortInWords, PB, scoreInWords, workoutInWords } from '../../src/utils/ergWords';
import Monitor from './Monitor';

const ResultDetail = ({ result }) => {
    const { time } = useClubScope();
    const { date, isPB, strokeRate, intervals, notes } = result;
    return (
        <>
            <Column gap={2}>
                <AppText size="subheading" tone="second" role="heading">
                    {workoutInWords(result)}
                </AppText>
                <AppText size="display">{scoreInWords(scoreOf(result))}</AppText>
            </Column>
            <Row wrap gap={6}>
                {isPB && <Pill {...PB} />}
                <Pill icon="calendar-outline" label={time.longDay(date)} />
                {strokeRate !== null && <Pill icon="pulse" tone="blue" label={`${strokeRate} spm`} />}
            </Row>
            <Monitor result={result} />
            {intervals && <Heading title="Intervals" note="Pace per 500 m · watts" />}
            {intervals && (
                <RowGroup>
                    {intervals.map((interval, index) => (
                        <ListRow
                            key={index}
                            accessible
                            title={`${metres(interval.distanceM)} in ${ergClock(interval.timeTenths)}`}
                            detail={interval.restTenths > 0 && `Then ${roundClock(interval.restTenths)} rest`}
                            trailing={
                                <AppText size="small" tone="second">
                                    {effortInWords(interval)}
                                </AppText>
                            }
                        />
                    ))}
                </RowGroup>
            )}
            {notes && <Heading title="Notes" />}
            {notes && (
                <Card>
                    <AppText selectable>{notes}</AppText>
                </Card>
            )}
        </>
    );
};

export default ResultDetail;
