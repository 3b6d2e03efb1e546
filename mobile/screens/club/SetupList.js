import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import CapacityBar from '../../components/CapacityBar';
import Column from '../../components/Column';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { GUTTER } from '../../src/theme';
import { useSetupSteps } from './useSetupSteps';

const SetupList = () => {
    const setup = useSetupSteps();
    if (!setup) return null;
    return (
        <>
            <Heading
                title="Left to set up"
                action={{ title: 'Hide', label: 'Hide what is left to set up', onPress: setup.hide }}
            />
            <RowGroup>
                <Column gap={8} style={styles.progress}>
                    <AppText size="subheading">{`${setup.done} of ${setup.total} done`}</AppText>
                    <CapacityBar taken={setup.done} capacity={setup.total} />
                </Column>
                {setup.left.map((step) => (
                    <ListRow key={step.title} {...step} />
                ))}
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    progress: { padding: GUTTER },
});

export default SetupList;
