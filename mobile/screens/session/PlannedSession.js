import { occupantsOf } from '../../../rules/crews';
import { useClubScope, useMay } from '../../src/context/MembershipContext';
import { useAnswerInOutbox } from '../../src/hooks/answering';
import Attendees from './Attendees';
import CoachButtons from './CoachButtons';
import CoachTools from './CoachTools';
import DeclineButton from './DeclineButton';
import LineUp from './LineUp';
import MyAbsence from './MyAbsence';
import NoCrews from './NoCrews';
import SessionFacts from './SessionFacts';
import SessionLinks from './SessionLinks';

const PlannedSession = ({ session, isOver }) => {
    const { memberId } = useClubScope();
    const manages = useMay('sessions.manage');
    const holdsAPlace = !useAnswerInOutbox(session).pending && session.myAnswer.state === 'signed_up';
    const myCrew = session.crews?.find((crew) => occupantsOf(crew).some((occupant) => occupant.memberId === memberId));

    return (
        <>
            <MyAbsence session={session} />
            <SessionFacts session={session} />
            <CoachButtons session={session} isOver={isOver} />
            {myCrew && <LineUp crew={myCrew} {...{ session, isOver }} />}
            <Attendees session={session} isOver={isOver} />
            {session.crews?.map(
                (crew) => crew !== myCrew && <LineUp key={crew.id} crew={crew} {...{ session, isOver }} />,
            )}
            {session.type === 'water' && session.crews?.length === 0 && !isOver && <NoCrews session={session} />}
            {!isOver && (holdsAPlace ? <DeclineButton session={session} /> : <SessionLinks session={session} />)}
            {manages && session.fees && <CoachTools session={session} />}
        </>
    );
};

export default PlannedSession;
