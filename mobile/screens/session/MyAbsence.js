import { isLiveCharge, pounds } from '../../../rules/money';
import InlineNotice from '../../components/InlineNotice';

const aboutTheFee = ({ myCharge, myAnswer }) => {
    if (!myCharge) return null;
    const amount = pounds(myCharge.amountPence);
    if (myAnswer.late && isLiveCharge(myCharge)) {
        return `That reached the club after the start, so the ${amount} fee stays. Your treasurer can give it back.`;
    }
    return myCharge.status === 'refunded' ? `${amount} was refunded to your balance.` : null;
};

/** What the member told the club, and what became of their fee. */
const MyAbsence = ({ session }) => {
    const { state, reason, late } = session.myAnswer;
    if (state !== 'withdrawn' && state !== 'unavailable') return null;
    return (
        <InlineNotice
            tone={late && isLiveCharge(session.myCharge) ? 'amber' : 'blue'}
            title={state === 'withdrawn' ? 'You withdrew' : "You said you can't make it"}
            text={[reason && `“${reason}”`, aboutTheFee(session)].filter(Boolean).join('\n')}
        />
    );
};

export default MyAbsence;
