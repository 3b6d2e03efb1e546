import { useMemo, useState } from 'react';
import { isForSquad } from '../../../rules/sessions';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import ViewBar from '../../components/ViewBar';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useSessionsAround, useSquads } from '../../src/hooks/sessions';
import { calendarPage, sessionsByDay } from '../../src/utils/calendarPage';
import DayGrid from './DayGrid';
import DaySessions from './DaySessions';

const VIEWS = [
    { value: 'month', label: 'Month' },
    { value: 'week', label: 'Week' },
];

const CalendarScreen = ({ navigation, route }) => {
    const { time } = useClubScope();
    const { squads, squad, chooseSquad } = useSquads();
    const plans = useMay('sessions.manage');
    const [view, setView] = useState('month');
    const today = time.day();
    const chosenDay = route.params?.day ?? today;
    const chooseDay = (day) => navigation.setParams({ day });

    const page = calendarPage(time, view, chosenDay);
    const query = useSessionsAround(page.days[0], page.days[page.days.length - 1]);
    const byDay = useMemo(
        () =>
            sessionsByDay(
                time,
                (query.data ?? []).filter((session) => isForSquad(session, squad)),
            ),
        [time, query.data, squad],
    );

    const turn = (pages) => {
        const { days } = calendarPage(time, view, time.at(page.days[0]).add(pages, view));
        chooseDay(days.includes(today) ? today : days[0]);
    };

    const nextStep = plans ? 'Add one with New.' : `Try the next ${view}${squad ? ' or another squad' : ''}.`;
    const header = (
        <>
            <ViewBar
                options={VIEWS}
                value={view}
                onChange={setView}
                adding={
                    plans && {
                        label: 'New session',
                        onPress: () => navigation.navigate('SessionEditor', { day: chosenDay }),
                    }
                }
            />
            {squads.length > 0 && (
                <Chips
                    label="Squad"
                    options={[
                        { value: null, label: 'All squads' },
                        ...squads.map((name) => ({ value: name, label: name })),
                    ]}
                    value={squad}
                    onChange={chooseSquad}
                />
            )}
            <DayGrid {...{ page, view, byDay, today, chosenDay }} onChoose={chooseDay} onTurn={turn} />
        </>
    );

    return (
        <Screen title="Calendar" scrolls={false} refreshedAt={query.dataUpdatedAt}>
            <QueryList
                query={query}
                header={header}
                items={page.days.filter((day) => day >= chosenDay && byDay[day])}
                keyExtractor={(day) => day}
                initialNumToRender={5}
                renderItem={(day) => <DaySessions day={day} isToday={day === today} sessions={byDay[day]} />}
                empty={
                    <EmptyState
                        icon="calendar-outline"
                        title="Nothing planned"
                        text={`There are no sessions from ${time.shortDay(chosenDay)} to the end of the ${view}. ${nextStep}`}
                    />
                }
            />
        </Screen>
    );
};

export default CalendarScreen;
