import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useStatement } from '../../src/hooks/payments';
import StatementRow from './StatementRow';

const StatementScreen = ({ route: { params: holder } }) => {
    const statement = useStatement(holder?.memberId);
    return (
        <Screen title="Statement" subtitle={holder?.name} scrolls={false} refreshedAt={statement.dataUpdatedAt}>
            <QueryList joined query={statement} renderItem={(entry) => <StatementRow entry={entry} />} />
        </Screen>
    );
};

export default StatementScreen;
