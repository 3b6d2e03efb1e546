import { StyleSheet } from 'react-native';
import { totalOf } from '../../../rules/erg';
import { metres } from '../../../rules/ergTyping';
import { shareRowed } from '../../../rules/globe';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import CapacityBar from '../../components/CapacityBar';
import Column from '../../components/Column';
import Hero from '../../components/Hero';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import { useErgEntries } from '../../src/hooks/erg';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { isWaiting } from '../../src/services/outbox/openOutbox';
import Bunting from './Bunting';
import Globe from './Globe';

const passageInWords = ({ startedAt, completedAt, rowerCount }, time) => {
    const days = time.at(time.day(completedAt)).diff(time.at(time.day(startedAt)), 'days') + 1;
    return `Rowed by ${counted(rowerCount, 'member')} in ${counted(days, 'day')}. Landed ${time.shortDay(completedAt)}.`;
};

const toGoInWords = ({ doneM, totalM }, pendingM) =>
    `${metres(totalM - doneM)} to go${pendingM > 0 ? ` · your ${metres(pendingM)} is pending` : ''}`;

const ChallengeCard = ({ challenge }) => {
    const { time } = useClubScope();
    const pendingM = totalOf(
        useErgEntries()
            .filter(isWaiting)
            .map((entry) => entry.body),
    ).distanceM;
    const { route } = challenge;
    const share = shareRowed(challenge);
    const doneM = Math.round(share * challenge.totalM);
    const landfall = challenge.status === 'complete' && `You made it to ${route.to}!`;
    useAnnouncement(landfall);

    return (
        <Hero>
            {landfall && <Bunting />}
            <Column>
                <Row spread>
                    <AppText size="caps" tone="onColour">
                        {landfall ? route.name : 'Club challenge'}
                    </AppText>
                    {landfall ? (
                        <Pill onHero icon="trophy" label="Complete" />
                    ) : (
                        <Pill onHero label={`${Math.floor(share * 100)}% rowed`} />
                    )}
                </Row>
                <AppText size="heading" tone="onColour" role="heading">
                    {landfall || route.name}
                </AppText>
            </Column>
            <Globe key={route.id} route={route} share={share} />
            <Column gap={6}>
                <Row spread wrap rowGap={0} style={styles.figures}>
                    <AppText size="title" tone="onColour">
                        {metres(doneM)}
                    </AppText>
                    <AppText size="label" tone="onColour">
                        of {metres(challenge.totalM)}
                    </AppText>
                </Row>
                <CapacityBar tone="onColour" taken={doneM} capacity={challenge.totalM} />
                <AppText size="small" tone="onColour">
                    {landfall ? passageInWords(challenge, time) : toGoInWords(challenge, pendingM)}
                </AppText>
            </Column>
        </Hero>
    );
};

const styles = StyleSheet.create({
    figures: { alignItems: 'baseline' },
});

export default ChallengeCard;
