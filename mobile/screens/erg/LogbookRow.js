import { useNavigation } from '@react-navigation/native';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import { useLogbook } from '../../src/hooks/logbook';

/** The way to the logbook from Settings. It is absent where the server has none. */
const LogbookRow = () => {
    const navigation = useNavigation();
    const { isAvailable, link } = useLogbook().data ?? {};
    if (!isAvailable) return null;
    return (
        <>
            <Heading title="Erg" />
            <Card flush>
                <ListRow
                    icon="cloud-upload-outline"
                    tone="blue"
                    title="Concept2 logbook"
                    detail={link ? `Connected as ${link.username}` : 'Not connected'}
                    onPress={() => navigation.navigate('Logbook')}
                />
            </Card>
        </>
    );
};

export default LogbookRow;
