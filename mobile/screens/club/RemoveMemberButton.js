import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { pounds } from '../../../rules/money';
import { firstName } from '../../../rules/words';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useChangeMember } from '../../src/hooks/club';
import { showToast } from '../../src/services/toast';

const RemoveMemberButton = ({ member: { id, name, balancePence } }) => {
    const navigation = useNavigation();
    const change = useChangeMember();
    const [isAsking, setAsking] = useState(false);

    const remove = async () => {
        await change.mutateAsync({ id, status: 'removed' });
        showToast('Removed.', `${name} is no longer a member.`);
        navigation.goBack();
    };

    return (
        <>
            <Button
                kind="caution"
                icon="person-remove-outline"
                title="Remove from the club"
                onPress={() => setAsking(true)}
            />
            {isAsking && (
                <ConfirmSheet
                    title={`Remove ${name}?`}
                    subtitle="They can ask to join again"
                    confirm={`Remove ${firstName(name)}`}
                    onConfirm={remove}
                    onClose={() => setAsking(false)}
                >
                    <ListRow
                        bare
                        icon="lock-closed-outline"
                        tone="red"
                        title="They lose access at once"
                        detail="Along with any roles"
                    />
                    <ListRow
                        bare
                        icon="calendar-outline"
                        title="Their places and bookings are freed"
                        detail="Fees for sessions to come are given back"
                    />
                    <ListRow
                        bare
                        icon="wallet-outline"
                        tone="green"
                        title={
                            balancePence > 0
                                ? `Their ${pounds(balancePence)} of credit is kept`
                                : 'Credit and debts are kept'
                        }
                        detail="For the treasurer to settle"
                    />
                </ConfirmSheet>
            )}
        </>
    );
};

export default RemoveMemberButton;
