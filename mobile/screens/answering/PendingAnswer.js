import { StyleSheet } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { GAP } from '../../src/theme';
import { pendingInWords } from '../../src/utils/answerWords';

const PendingAnswer = ({ session, state, shortfallPence, onHero, onUndo }) => {
    const isOffline = useIsOffline();
    const looksShort = isOffline && state === 'signed_up' && shortfallPence;
    const warning = looksShort ? ` Your credit was ${pounds(shortfallPence)} short, so it may be refused.` : '';
    const words = pendingInWords(session, state, isOffline) + warning;
    useAnnouncement(`Pending. ${words}`);

    return (
        <Row spread gap={GAP}>
            <AppText size="small" tone={onHero ? 'onColour' : 'second'}>
                {words}
            </AppText>
            <Button
                kind={onHero ? 'heroMain' : 'plain'}
                icon="arrow-undo-outline"
                title="Undo"
                onPress={onUndo}
                style={styles.undo}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    undo: { minWidth: 104 },
});

export default PendingAnswer;
