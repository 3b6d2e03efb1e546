import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { whyKeptIn } from '../../../rules/boats';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Shell from '../../components/Shell';
import { boatPills } from '../../src/utils/fleetWords';

const BoatRow = ({ boat, now }) => {
    const navigation = useNavigation();
    const pills = boatPills(boat, now);
    return (
        <Card
            label={[boat.name, boat.class, ...pills.map((pill) => pill.label)].join('. ')}
            onPress={() => navigation.navigate('Boat', { boatId: boat.id })}
            style={styles.row}
        >
            <Column fill gap={6}>
                <AppText size="bold">
                    {boat.name}
                    {'  '}
                    <AppText size="strong" tone="second">
                        {boat.class}
                    </AppText>
                </AppText>
                <Row wrap gap={4}>
                    {pills.map((pill) => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                </Row>
            </Column>
            <Shell boatClass={boat.class} tone={whyKeptIn(boat) ? 'faint' : 'violet'} style={styles.shell} />
            <Icon name="chevron-forward" size={18} tone="faint" />
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 12, paddingRight: 8 },
    shell: { width: '44%', maxWidth: 180 },
});

export default BoatRow;
