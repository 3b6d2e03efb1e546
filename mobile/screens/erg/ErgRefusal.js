import { useNavigation } from '@react-navigation/native';
import RefusedEntry from '../../components/RefusedEntry';

const ErgRefusal = ({ entry }) => {
    const navigation = useNavigation();
    return (
        <RefusedEntry
            entry={entry}
            noun="result"
            title={`Not saved: ${entry.label}`}
            remedy={{
                title: 'Edit and send again',
                onPress: () => navigation.navigate('ErgEditor', { refused: entry }),
            }}
            whyLost="It is not in your log, so it will be lost."
        />
    );
};

export default ErgRefusal;
