import { useNavigation } from '@react-navigation/native';
import InlineNotice from '../../components/InlineNotice';
import RefusedEntry from '../../components/RefusedEntry';
import { useUnsentReports } from '../../src/hooks/damage';
import { useIsOffline } from '../../src/hooks/useIsOffline';

const Refused = ({ entry }) => {
    const navigation = useNavigation();
    const retake = () => navigation.navigate('ReportDamage', { boatId: entry.body.boatId, refusedKey: entry.key });
    return (
        <RefusedEntry
            entry={entry}
            noun="report"
            title={`Not reported: ${entry.label}`}
            note={`“${entry.body.description}”`}
            remedy={{ title: 'Take another photo', onPress: retake }}
            whyLost="The fleet manager will not be told of the damage."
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
