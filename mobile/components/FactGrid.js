import { StyleSheet } from 'react-native';
import { useShare } from '../src/hooks/useShare';
import { GAP } from '../src/theme';
import AppText from './AppText';
import Card from './Card';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';

/** `facts` of `{icon, value, note}`, two to a row while they fit. */
const FactGrid = ({ facts }) => {
    const share = useShare();
    return (
        <Card style={styles.grid}>
            {facts.map(({ icon, value, note }) => (
                <Row key={icon} accessible gap={10} style={[share(112), styles.fact]}>
                    <Icon name={icon} tone="violet" />
                    <Column fill>
                        <AppText size="strong">{value}</AppText>
                        <AppText size="small" tone="second">
                            {note}
                        </AppText>
                    </Column>
                </Row>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, columnGap: 8, paddingVertical: 14 },
    fact: { minWidth: '45%' },
});

export default FactGrid;
