import { pounds } from '../../../rules/money';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fault from '../../components/Fault';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { useChargeActions } from '../../src/hooks/treasury';
import { actionInWords } from '../../src/utils/chargeWords';

/** A member's charge with two actions, `no` and `yes`, each done in one tap. `onNo` stands in for the first. */
const DecisionCard = ({ charge, detail, no, yes, onNo, children }) => {
    const { act, error } = useChargeActions(charge);
    const buttonFor = (action) => {
        const { title } = actionInWords(action, charge);
        return { title, label: `${title}, ${charge.name}`, fill: true, compact: true };
    };

    return (
        <Card>
            <ListRow
                bare
                accessible
                leading={<Avatar name={charge.name} size={36} />}
                title={charge.name}
                detail={detail}
                trailing={<AppText size="subheading">{pounds(charge.amountPence)}</AppText>}
            />
            {children}
            <Fault error={error} />
            <Row>
                <Button kind="plain" {...buttonFor(no)} onPress={onNo ?? (() => act(no))} />
                <Button {...buttonFor(yes)} onPress={() => act(yes)} />
            </Row>
        </Card>
    );
};

export default DecisionCard;
