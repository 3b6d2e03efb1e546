import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../rules/money';
import InlineNotice from '../../components/InlineNotice';
import Tap from '../../components/Tap';
import { useClubScope } from '../../src/context/MembershipContext';

const CancelledBanner = ({ session: { id, title, start, myCharge } }) => {
    const navigation = useNavigation();
    const { time } = useClubScope();
    const refund = myCharge?.status === 'refunded' ? ` ${pounds(myCharge.amountPence)} was refunded.` : '';
    return (
        <Tap onPress={() => navigation.navigate('Session', { sessionId: id })}>
            <InlineNotice
                tone="red"
                icon="close-circle"
                title={`Cancelled: ${title}`}
                text={`${time.dayAndClock(start)} is off.${refund}`}
            />
        </Tap>
    );
};

export default CancelledBanner;
