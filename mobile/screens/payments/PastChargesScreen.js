import { useState } from 'react';
import { actionsOn } from '../../../rules/charges';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useSettledCharges } from '../../src/hooks/payments';
import ChargeSheet from '../treasury/ChargeSheet';
import ChargeRow from './ChargeRow';

/** The member's own settled charges, or those of a `holder`, which a treasurer can correct. */
const PastChargesScreen = ({ route: { params: holder } }) => {
    const charges = useSettledCharges(holder?.memberId);
    const [opened, setOpened] = useState(null);
    return (
        <Screen title="Past charges" subtitle={holder?.name} scrolls={false} refreshedAt={charges.dataUpdatedAt}>
            <QueryList
                joined
                query={charges}
                renderItem={(charge) => (
                    <ChargeRow charge={charge} onOpen={holder && actionsOn(charge).length > 0 && setOpened} />
                )}
                empty={
                    <EmptyState
                        icon="receipt-outline"
                        title="Nothing paid yet"
                        text="Subs, session fees and event entries are kept here once they are settled."
                    />
                }
            />
            {opened && <ChargeSheet charge={opened} name={holder.name} onClose={() => setOpened(null)} />}
        </Screen>
    );
};

export default PastChargesScreen;
