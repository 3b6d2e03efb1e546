import { useState } from 'react';
import { counted } from '../../../rules/words';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import Loaded, { shownData } from '../../components/Loaded';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { useBalances, useTreasury } from '../../src/hooks/treasury';
import BalanceRow from './BalanceRow';
import TreasuryOverview from './TreasuryOverview';

const howManyOwe = ({ debtorCount }) =>
    debtorCount > 0 ? counted(debtorCount, 'member owes', 'members owe') : 'All paid up';

const TreasuryScreen = () => {
    const treasury = useTreasury();
    const [search, setSearch] = useState('');
    const balances = useBalances(search);

    // A search hides the overview, which lifts its results above the keyboard.
    const header = (
        <>
            {!search && (
                <Loaded query={treasury} skeleton={[62, 48]}>
                    {(totals) => <TreasuryOverview totals={totals} />}
                </Loaded>
            )}
            <Heading title="Who owes what" note={treasury.data && howManyOwe(treasury.data)} />
            <SearchField placeholder="Search by name or reference" onSearch={setSearch} />
        </>
    );
    return (
        <Screen title="Treasury" scrolls={false} refreshedAt={treasury.dataUpdatedAt}>
            <QueryList
                joined
                query={balances}
                header={Boolean(search || shownData(balances)) && header}
                skeleton={[62, 48, 176, 176]}
                renderItem={(balance) => <BalanceRow balance={balance} />}
                empty={
                    <EmptyState icon="search" title="Nobody found" text="Try part of the name, or of the reference." />
                }
            />
        </Screen>
    );
};

export default TreasuryScreen;
