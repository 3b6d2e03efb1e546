import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../rules/words';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { openInTab } from '../../src/utils/openInTab';
import { useSetupSteps } from './useSetupSteps';

const SetupPrompt = () => {
    const navigation = useNavigation();
    const setup = useSetupSteps();
    return (
        setup && (
            <Card flush>
                <ListRow
                    icon="list-outline"
                    title="Finish setting up the club"
                    detail={`${counted(setup.left.length, 'step')} left`}
                    onPress={() => openInTab(navigation, 'Club', 'ClubAdmin')}
                />
            </Card>
        )
    );
};

export default SetupPrompt;
