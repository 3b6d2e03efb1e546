import { StyleSheet } from 'react-native';
import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ListRow from '../../components/ListRow';
import { useClubScope } from '../../src/context/MembershipContext';
import { withSessionDate } from '../../src/utils/chargeWords';

const StatementRow = ({ entry }) => {
    const { time } = useClubScope();
    const { note, amountPence, balanceAfterPence, createdAt } = entry;
    return (
        <ListRow
            accessible
            title={withSessionDate(note, entry, time)}
            detail={time.recently(createdAt)}
            trailing={
                <Column style={styles.figures}>
                    <AppText size="bold" tone={amountPence > 0 ? 'green' : 'ink'}>
                        {amountPence > 0 ? `+${pounds(amountPence)}` : pounds(amountPence)}
                    </AppText>
                    <AppText size="small" tone="faint">
                        {pounds(balanceAfterPence)} left
                    </AppText>
                </Column>
            }
        />
    );
};

const styles = StyleSheet.create({
    figures: { alignItems: 'flex-end' },
});

export default StatementRow;
