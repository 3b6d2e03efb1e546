import { StyleSheet, useWindowDimensions } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Pill from '../../components/Pill';
import Row from '../../components/Row';

const ROOMY_WIDTH = 375;

/** The end of a row: an amount with its pill beside it, or beneath it where room is short. */
const Amount = ({ pence, pill }) => {
    const { width, fontScale } = useWindowDimensions();
    return (
        <Row style={width / fontScale < ROOMY_WIDTH && styles.stacked}>
            <Pill {...pill} />
            <AppText size="bold">{pounds(pence)}</AppText>
        </Row>
    );
};

const styles = StyleSheet.create({
    stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2 },
});

export default Amount;
