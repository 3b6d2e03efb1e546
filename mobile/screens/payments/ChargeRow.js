import ListRow from '../../components/ListRow';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';
import { chargeInWords, pillOfCharge, withSessionDate } from '../../src/utils/chargeWords';
import Amount from './Amount';

const ChargeRow = ({ charge, onOpen }) => {
    const { time } = useClubScope();
    const row = (
        <ListRow
            accessible={!onOpen}
            title={withSessionDate(charge.description, charge, time)}
            detail={chargeInWords(charge, time)}
            trailing={<Amount pence={charge.amountPence} pill={pillOfCharge(charge)} />}
        />
    );
    return onOpen ? <Tap onPress={() => onOpen(charge)}>{row}</Tap> : row;
};

export default ChargeRow;
