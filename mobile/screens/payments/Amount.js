import { StyleSheet } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useIsNarrow } from '../../src/hooks/useIsNarrow';

/** The end of a row: an amount with its pill beside it, or beneath it where room is short. */
const Amount = ({ pence, pill }) => {
    const isNarrow = useIsNarrow();
    return (
        <Row style={isNarrow && styles.stacked}>
            <Pill {...pill} />
            <AppText size="bold">{pounds(pence)}</AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
});

export default Amount;
