import { useState } from 'react';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useAnswering } from '../../src/hooks/answering';
import TopUpSheet from '../payments/TopUpSheet';
import PendingAnswer from './PendingAnswer';
import UnavailableSheet from './UnavailableSheet';
import WithdrawSheet from './WithdrawSheet';

const CLOSED = { session_full: 'Full', session_started: 'Started' };

/** The member's choices for a session, on Home's hero or in the session's own action bar, with `children` beside them. */
const AnswerButtons = ({ session, onHero, onOpen, onAnswering, children }) => {
    const { pending, refused, foresee, answer, undo } = useAnswering(session);
    const [sheet, setSheet] = useState(null);
    const [main, plain] = onHero ? ['heroMain', 'heroPlain'] : ['main', 'plain'];
    const { state } = session.myAnswer;
    const { refusal } = foresee('signed_up');

    const opening = (name) => () => {
        onAnswering?.();
        setSheet(name);
    };
    const signUp = () => {
        onAnswering?.();
        return answer({ state: 'signed_up' });
    };

    const joining = () => {
        if (CLOSED[refusal?.code]) return { title: CLOSED[refusal.code], icon: 'lock-closed-outline', disabled: true };
        // The phone's balance may be old, so it is the server that first says "too low".
        if (refusal?.shortfallPence && refused?.refusal.shortfallPence) {
            return { title: 'Top up', icon: 'add', onPress: opening('topUp') };
        }
        return { title: 'Sign up', onPress: signUp };
    };
    const choices = () => {
        const withdraw = { title: 'Withdraw', onPress: opening('withdraw') };
        const decline = {
            kind: plain,
            title: state === 'unavailable' ? 'Change reason' : "Can't make it",
            onPress: opening('unavailable'),
        };
        if (state !== 'signed_up') return [{ kind: main, ...joining() }, decline];
        if (!onHero) return [{ ...withdraw, kind: 'caution', icon: 'exit-outline' }];
        return [
            { kind: main, title: session.mySeat ? 'See line-up' : 'See details', onPress: onOpen },
            { ...withdraw, kind: plain },
        ];
    };

    const sheetProps = { session, onClose: () => setSheet(null) };
    return (
        <>
            {pending ? (
                <PendingAnswer
                    session={session}
                    state={pending.body.state}
                    shortfallPence={refusal?.shortfallPence}
                    onHero={onHero}
                    onUndo={undo}
                />
            ) : (
                <Row>
                    {choices().map((choice) => (
                        <Button key={choice.title} fill {...choice} />
                    ))}
                    {children}
                </Row>
            )}
            {sheet === 'withdraw' && <WithdrawSheet {...sheetProps} />}
            {sheet === 'unavailable' && <UnavailableSheet {...sheetProps} />}
            {sheet === 'topUp' && <TopUpSheet {...sheetProps} shortfallPence={refusal?.shortfallPence} />}
        </>
    );
};

export default AnswerButtons;
