import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../rules/money';
import Button from '../../components/Button';
import InlineNotice from '../../components/InlineNotice';
import StatStrip from '../../components/StatStrip';
import { useMembership } from '../../src/context/MembershipContext';
import { useOutbox } from '../../src/hooks/useOutbox';
import { refusalInWords } from '../../src/utils/answerWords';

const TOPPED_UP = {
    tone: 'blue',
    title: 'You now have enough credit',
    text: "You aren't signed up yet. Sign up again to take a place.",
};

const AnswerRefusal = ({ entry, linksToSession }) => {
    const navigation = useNavigation();
    const { dismiss } = useOutbox();
    const { balancePence } = useMembership();

    // The sum follows the balance, so that it stays true as the member tops up.
    const feePence =
        entry.refusal.code === 'balance_too_low' ? entry.refusal.balancePence + entry.refusal.shortfallPence : 0;
    const shortfallPence = feePence - balancePence;
    const {
        tone = 'red',
        title,
        text,
    } = feePence > 0 && shortfallPence <= 0
        ? TOPPED_UP
        : refusalInWords({ ...entry, refusal: { ...entry.refusal, shortfallPence } });

    return (
        <InlineNotice
            isNews
            tone={tone}
            title={title}
            text={linksToSession ? `${entry.label}. ${text}` : text}
            action={
                linksToSession && (
                    <Button
                        kind="link"
                        compact
                        title="Open the session"
                        onPress={() => navigation.navigate('Session', { sessionId: entry.subject })}
                    />
                )
            }
            onDismiss={() => dismiss(entry)}
        >
            {shortfallPence > 0 && !linksToSession && (
                <StatStrip
                    size="subheading"
                    stats={[
                        { label: 'Fee', value: pounds(feePence) },
                        { label: 'Your credit', value: pounds(balancePence) },
                        { label: 'Short by', value: pounds(shortfallPence), tone: 'red' },
                    ]}
                />
            )}
        </InlineNotice>
    );
};

export default AnswerRefusal;
