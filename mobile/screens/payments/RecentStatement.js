import { useNavigation } from '@react-navigation/native';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import { useStatement } from '../../src/hooks/payments';
import StatementRow from './StatementRow';

const SHOWN = 4;

/** `holder` is the `{memberId, name}` whose statement a treasurer is looking at. */
const RecentStatement = ({ holder }) => {
    const navigation = useNavigation();
    const statement = useStatement(holder?.memberId);
    const seeAll = {
        title: 'See all',
        label: 'See all of the statement',
        onPress: () => navigation.navigate('Statement', holder),
    };
    return (
        <>
            <Heading title="Credit statement" action={statement.data?.length > 0 && seeAll} />
            <Loaded query={statement} skeleton={[176]}>
                {(entries) => (
                    <RowGroup>
                        {entries.length === 0 && (
                            <ListRow
                                icon="receipt-outline"
                                title="Nothing yet"
                                detail="Every change to the credit is listed here"
                            />
                        )}
                        {entries.slice(0, SHOWN).map((entry) => (
                            <StatementRow key={entry.id} entry={entry} />
                        ))}
                    </RowGroup>
                )}
            </Loaded>
        </>
    );
};

export default RecentStatement;
