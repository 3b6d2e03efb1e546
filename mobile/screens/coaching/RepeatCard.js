import { ScrollView } from 'react-native';
import { lastRepeatDay, MAX_REPEATS, planRepeat } from '../../../rules/repeats';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { bindField } from '../../src/hooks/useSchemaForm';
import { GAP, GUTTER, radius, themedStyles, tint } from '../../src/theme';

const USUAL_FURTHER_WEEKS = 5;

const Dates = ({ days }) => {
    const styles = useStyles();
    const { time } = useClubScope();
    return (
        <>
            <ScrollView
                horizontal
                focusable
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.dates}
            >
                {days.map((day) => (
                    <Column key={day} accessible centred style={styles.date}>
                        <AppText size="subheading" tone="violet">
                            {time.at(day).date()}
                        </AppText>
                        <AppText size="caps" tone="violet">
                            {time.at(day).format('MMM')}
                        </AppText>
                    </Column>
                ))}
            </ScrollView>
            <Row spread>
                <AppText size="bold" aria-live="polite">
                    {counted(days.length, 'date')}
                </AppText>
                <AppText size="small" tone="second">
                    Up to {MAX_REPEATS} in a series
                </AppText>
            </Row>
        </>
    );
};

const RepeatCard = ({ form }) => {
    const styles = useStyles();
    const { time } = useClubScope();
    const { day } = form.values;
    const until = bindField(form, 'repeatUntil');
    const repeats = until.value !== null;
    const { days, refusal } = repeats ? planRepeat(day, until.value) : {};

    return (
        <Card style={styles.card}>
            <SwitchRow
                bare
                icon="repeat"
                title="Repeat weekly"
                detail={`Every ${time.at(day).format('dddd')}`}
                value={repeats}
                onChange={(isOn) =>
                    until.onChange(isOn ? time.day(time.at(day).add(USUAL_FURTHER_WEEKS, 'weeks')) : null)
                }
            />
            {repeats && (
                <DateField
                    label="Until"
                    earliest={day}
                    latest={lastRepeatDay(day)}
                    {...until}
                    error={refusal?.message ?? until.error}
                />
            )}
            {days && <Dates days={days} />}
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    card: { paddingVertical: GAP, gap: 10 },
    scroller: { marginHorizontal: -GUTTER },
    dates: { paddingHorizontal: GUTTER, gap: 6 },
    date: { minWidth: 49, padding: 6, borderRadius: radius.field, backgroundColor: tint(colours.violet) },
}));

export default RepeatCard;
