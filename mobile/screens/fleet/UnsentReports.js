import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import InlineNotice from '../../components/InlineNotice';
import { useUnsentReports } from '../../src/hooks/damage';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { useOutbox } from '../../src/hooks/useOutbox';

const Refused = ({ entry }) => {
    const navigation = useNavigation();
    const { dismiss } = useOutbox();
    const retake = () => navigation.navigate('ReportDamage', { boatId: entry.body.boatId, refusedKey: entry.key });
    return (
        <InlineNotice
            isNews
            tone="red"
            title={`Not reported: ${entry.label}`}
            text={entry.refusal.message}
            note={`“${entry.body.description}”`}
            action={<Button kind="link" compact title="Take another photo" onPress={retake} />}
            onDismiss={() => dismiss(entry)}
        />
    );
};

const Waiting = ({ entry }) => {
    const sending = useIsOffline() ? "We'll send it when you have signal." : 'Sending the photo…';
    return (
        <InlineNotice
            isNews
            tone="amber"
            icon="time-outline"
            title={`Pending: ${entry.label}`}
            text={`The club has not been told yet. ${sending}`}
            note={entry.body.severity === 'unsafe' && 'Leave a note on the boat, so that nobody takes it out.'}
        />
    );
};

const UnsentReports = ({ boatId }) =>
    useUnsentReports(boatId).map((entry) =>
        entry.refusal ? <Refused key={entry.key} entry={entry} /> : <Waiting key={entry.key} entry={entry} />,
    );

export default UnsentReports;
