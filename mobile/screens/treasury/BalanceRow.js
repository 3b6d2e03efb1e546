import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Tap from '../../components/Tap';
import { useShare } from '../../src/hooks/useShare';
import { GAP, GUTTER } from '../../src/theme';
import { pillOfDebt } from '../../src/utils/chargeWords';

const BalanceRow = ({ balance: { id, name, status, paymentReference, balancePence, owedPence, overduePence } }) => {
    const navigation = useNavigation();
    return (
        <Tap onPress={() => navigation.navigate('MemberMoney', { memberId: id, name })} style={styles.row}>
            <Avatar name={name} size={36} />
            <Column fill gap={2}>
                <Row top wrap rowGap={0}>
                    <Column style={useShare()(100)}>
                        <AppText size="strong">{name}</AppText>
                    </Column>
                    {owedPence > 0 && (
                        <AppText size="bold" style={styles.figure}>
                            {pounds(owedPence)}
                        </AppText>
                    )}
                    {owedPence === 0 && balancePence > 0 && (
                        <AppText size="small" tone="second" style={styles.figure}>
                            {pounds(balancePence)} credit
                        </AppText>
                    )}
                </Row>
                <Row spread wrap gap={4}>
                    <AppText size="small" tone="second">
                        {status === 'active' ? paymentReference : `${paymentReference} · Past member`}
                    </AppText>
                    <Pill {...pillOfDebt(owedPence, overduePence)} />
                </Row>
            </Column>
        </Tap>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 10 },
    figure: { flexShrink: 0 },
});

export default BalanceRow;
