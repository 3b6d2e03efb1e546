import { millis } from '../../../rules/clubTime';
import { hasStarted } from '../../../rules/sessions';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useClubScope } from '../../src/context/MembershipContext';
import DecisionCard from './DecisionCard';

const IN_TIME = { label: "Tapped in time, by their phone's clock", icon: 'checkmark-circle', tone: 'green' };
const TOO_LATE = { label: 'Tapped after the start', icon: 'time-outline', tone: 'amber' };

const LateWithdrawal = ({ fee }) => {
    const { time } = useClubScope();
    const tappedAt = fee.tappedAt ?? fee.arrivedAt;
    const moments = Object.entries({
        Tapped: tappedAt,
        'Session started': fee.start,
        'Reached the club': fee.arrivedAt,
    });
    moments.sort(([, a], [, b]) => millis(a) - millis(b));

    return (
        <DecisionCard charge={fee} detail={fee.description} no="keep" yes={fee.status === 'paid' ? 'refund' : 'void'}>
            <Row>
                <Pill {...(hasStarted(fee, millis(tappedAt)) ? TOO_LATE : IN_TIME)} />
            </Row>
            <Column gap={4}>
                {moments.map(([label, instant]) => (
                    <Row key={label} spread accessible>
                        <AppText size="small" tone="second">
                            {label}
                        </AppText>
                        <AppText size="label">{time.dayAndClock(instant)}</AppText>
                    </Row>
                ))}
            </Column>
        </DecisionCard>
    );
};

export default LateWithdrawal;
