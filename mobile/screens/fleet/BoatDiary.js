import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Loaded, { shownData } from '../../components/Loaded';
import Pager from '../../components/Pager';
import { useClubScope } from '../../src/context/MembershipContext';
import { useDayOfBoat } from '../../src/hooks/fleet';
import BookingSheet from './BookingSheet';
import Timeline from './Timeline';

const BoatDiary = ({ boatId, day, now, onChooseDay }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const [openId, setOpenId] = useState(null);
    const query = useDayOfBoat(boatId, day);
    const entries = shownData(query);
    const booking = entries?.find((entry) => entry.id === openId);
    const open = ({ id, sessionId }) => (sessionId ? navigation.navigate('Session', { sessionId }) : setOpenId(id));

    return (
        <>
            <Card flush>
                <Pager
                    title={`${day === time.day(now) ? 'Today, ' : ''}${time.shortDay(day)}`}
                    unit="day"
                    onTurn={(days) => onChooseDay(time.day(time.at(day).add(days, 'days')))}
                />
                {entries && <Divider />}
                {entries && <Timeline {...{ day, entries, now }} onOpen={open} />}
            </Card>
            {!entries && <Loaded query={query} skeleton={[240]} />}
            {booking && <BookingSheet booking={booking} onClose={() => setOpenId(null)} />}
        </>
    );
};

export default BoatDiary;
