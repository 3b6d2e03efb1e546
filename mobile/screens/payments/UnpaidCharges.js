import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import RowGroup from '../../components/RowGroup';
import ChargeRow from './ChargeRow';

const SHOWN_AT_FIRST = 6;

/** `holder` is the `{memberId, name}` whose charges a treasurer is looking at. */
const UnpaidCharges = ({ query, holder, onOpen }) => {
    const navigation = useNavigation();
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    return (
        <>
            <Heading
                title="Charges"
                action={{ title: 'See paid', onPress: () => navigation.navigate('PastCharges', holder) }}
            />
            <Loaded query={query} skeleton={[118]}>
                {(charges) => (
                    <RowGroup>
                        {charges.length === 0 && (
                            <ListRow
                                icon="checkmark-circle-outline"
                                tone="green"
                                title="All paid up"
                                detail="Subs, fees and entries appear here"
                            />
                        )}
                        {charges.slice(0, shown).map((charge) => (
                            <ChargeRow key={charge.id} charge={charge} onOpen={onOpen} />
                        ))}
                        {charges.length > shown && (
                            <Button
                                kind="link"
                                compact
                                title={`Show all ${charges.length}`}
                                onPress={() => setShown(Infinity)}
                            />
                        )}
                    </RowGroup>
                )}
            </Loaded>
        </>
    );
};

export default UnpaidCharges;
