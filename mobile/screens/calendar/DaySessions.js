import { counted } from '../../../rules/words';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import SessionRow from '../../components/SessionRow';
import { useClubScope } from '../../src/context/MembershipContext';

const DaySessions = ({ day, isToday, sessions }) => {
    const date = useClubScope().time.at(day).format('dddd D MMMM');
    return (
        <Column gap={8}>
            <Heading title={isToday ? `Today, ${date}` : date} note={counted(sessions.length, 'session')} />
            {sessions.map((session) => (
                <SessionRow key={session.id} session={session} />
            ))}
        </Column>
    );
};

export default DaySessions;
