import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import { useLogbook } from '../../src/hooks/logbook';

const ROW = { icon: 'cloud-upload-outline', tone: 'blue', title: 'Send to logbook' };

/** The switch for a connected logbook, or else the way to connect one. */
const LogbookSwitch = ({ value, onChange }) => {
    const navigation = useNavigation();
    const { isAvailable, link } = useLogbook().data ?? {};
    if (!isAvailable) return null;
    return (
        <Card flush>
            {link || value ? (
                <SwitchRow
                    {...ROW}
                    detail={`Your logbook is ${link ? '' : 'not '}connected`}
                    value={value}
                    onChange={onChange}
                />
            ) : (
                <ListRow
                    {...ROW}
                    detail="Connect your Concept2 logbook first"
                    onPress={() => navigation.navigate('Logbook')}
                />
            )}
        </Card>
    );
};

export default LogbookSwitch;
