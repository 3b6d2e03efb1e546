import { useWindowDimensions, View } from 'react-native';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Pager from '../../components/Pager';
import Row from '../../components/Row';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { GUTTER, radius, themedStyles, TOUCH } from '../../src/theme';
import DayMark, { markFor, MARKS } from './DayMark';

const WEEK_WIDTH = 7 * TOUCH + 6;

const Day = ({ day, today, isChosen, sessions = [], onChoose }) => {
    const styles = useStyles();
    const { time } = useClubScope();
    const usualTone = day < today ? 'faint' : 'ink';
    return (
        <Tap
            role="radio"
            aria-checked={isChosen}
            label={`${time.at(day).format('dddd D MMMM')}, ${counted(sessions.length, 'session')}`}
            onPress={() => onChoose(day)}
            style={[styles.cell, styles.day, day === today && styles.today, isChosen && styles.chosen]}
        >
            <AppText
                size="strong"
                tone={isChosen ? 'onColour' : day === today ? 'blue' : usualTone}
                maxFontSizeMultiplier={1.4}
            >
                {Number(day.slice(8))}
            </AppText>
            <Row gap={2} style={styles.marks}>
                {sessions.slice(0, 3).map((session) => (
                    <DayMark key={session.id} mark={markFor(session)} tone={isChosen ? 'onColour' : undefined} />
                ))}
            </Row>
        </Tap>
    );
};

const DayGrid = ({ page, view, byDay, today, chosenDay, onChoose, onTurn }) => {
    const styles = useStyles();
    // On a small phone the grid takes some of the gutter, to keep each day wide enough for a thumb.
    const spare = (useWindowDimensions().width - WEEK_WIDTH) / 2 - GUTTER;
    return (
        <Card flush style={{ marginHorizontal: Math.min(0, spare) }}>
            <View style={styles.grid}>
                <Pager title={page.title} unit={view} onTurn={onTurn} />
                <Row gap={0} aria-hidden style={styles.weekdays}>
                    {[...'MTWTFSS'].map((letter, weekday) => (
                        <AppText key={weekday} size="tiny" tone="faint" centred style={styles.cell}>
                            {letter}
                        </AppText>
                    ))}
                </Row>
                {page.weeks.map((week, row) => (
                    <Row key={row} gap={0}>
                        {week.map((day, weekday) =>
                            day ? (
                                <Day
                                    key={day}
                                    {...{ day, today, onChoose }}
                                    isChosen={day === chosenDay}
                                    sessions={byDay[day]}
                                />
                            ) : (
                                <View key={weekday} style={[styles.cell, styles.day]} />
                            ),
                        )}
                    </Row>
                ))}
            </View>
            <Divider />
            <Row wrap gap={16} aria-hidden style={styles.key}>
                {Object.entries(MARKS).map(([mark, { label }]) => (
                    <Row key={mark} gap={5}>
                        <DayMark mark={mark} />
                        <AppText size="tiny" tone="second">
                            {label}
                        </AppText>
                    </Row>
                ))}
            </Row>
        </Card>
    );
};

const useStyles = themedStyles((colours) => ({
    grid: { paddingHorizontal: 2, paddingBottom: 4 },
    weekdays: { marginBottom: 4 },
    cell: { flex: 1, minWidth: 0 },
    day: { alignItems: 'center', gap: 3, borderRadius: radius.field, borderWidth: 1, borderColor: 'transparent' },
    today: { borderColor: colours.blue },
    chosen: { backgroundColor: colours.blue },
    marks: { height: 7 },
    key: { justifyContent: 'center', padding: 8 },
}));

export default DayGrid;
