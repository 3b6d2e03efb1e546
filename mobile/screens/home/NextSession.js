import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { placesIn } from '../../../rules/crews';
import { hasStarted } from '../../../rules/sessions';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Hero from '../../components/Hero';
import Icon from '../../components/Icon';
import Lane from '../../components/Lane';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import Tap from '../../components/Tap';
import { useClubScope, useMembership } from '../../src/context/MembershipContext';
import { useAnswering } from '../../src/hooks/answering';
import { costInWords, placesInWords, seatInWords, standingIn, zoneNote } from '../../src/utils/sessionWords';
import AnswerButtons from '../answering/AnswerButtons';

const shellFor = ({ mySeat }, isPending) => {
    if (isPending) return { boatClass: mySeat?.boatClass, dashed: true };
    return mySeat
        ? { boatClass: mySeat.boatClass, seated: placesIn(mySeat.boatClass), mySeat: mySeat.seat }
        : { solid: true };
};

const factsOf = (session, pending, perOutingBilling) => {
    const cost = costInWords(session, perOutingBilling);
    const unconfirmed =
        pending?.body.state === 'signed_up' ? 'Your place is not confirmed yet' : "The club hasn't heard yet";
    return [
        { icon: 'time-outline', words: pending && unconfirmed },
        { icon: 'person-outline', words: !pending && session.mySeat && seatInWords(session.mySeat) },
        { icon: 'location-outline', words: !pending && session.place },
        {
            icon: 'wallet-outline',
            words: cost.isFree || pending ? cost.amount : `${cost.amount} ${cost.note.toLowerCase()}`,
        },
    ].filter((fact) => fact.words);
};

const NextSession = ({ session, onAnswering }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const { perOutingBilling } = useMembership();
    const { pending, now } = useAnswering(session);
    const standing = standingIn(session, pending);
    const pill = standing.isOpen ? { icon: 'people', label: placesInWords(session) } : standing;
    const facts = factsOf(session, pending, perOutingBilling);
    const endsThatDay = time.day(session.end) === time.day(session.start);
    const open = () => navigation.navigate('Session', { sessionId: session.id });

    return (
        <Hero>
            <Tap onPress={open} style={styles.summary}>
                <Column gap={2}>
                    <Row spread>
                        <AppText size="caps" tone="onColour">
                            {hasStarted(session, now) ? 'On now' : 'Next session'}
                        </AppText>
                        <Pill onHero {...pill} />
                    </Row>
                    <AppText size="title" tone="onColour">
                        {time.dayAndClock(session.start)}
                        {zoneNote(session.start, time)}
                    </AppText>
                    <AppText size="strong" tone="onColour">
                        {session.title} · until {(endsThatDay ? time.clock : time.dayAndClock)(session.end)}
                    </AppText>
                </Column>
                {session.type === 'water' && (
                    <Lane tone="onColour">
                        <Shell tone="onColour" ground="violet" {...shellFor(session, pending)} />
                    </Lane>
                )}
                <Row wrap spread rowGap={4}>
                    {facts.map(({ icon, words }) => (
                        <Row key={icon} gap={5} style={styles.fact}>
                            <Icon name={icon} size={16} tone="onColour" />
                            <AppText size="label" tone="onColour">
                                {words}
                            </AppText>
                        </Row>
                    ))}
                </Row>
            </Tap>
            <AnswerButtons session={session} onHero onOpen={open} onAnswering={onAnswering} />
        </Hero>
    );
};

const styles = StyleSheet.create({
    summary: { gap: 10, marginTop: -2 },
    fact: { flexShrink: 1 },
});

export default NextSession;
