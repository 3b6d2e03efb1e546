import { pounds } from '../../../rules/money';
import { cancellation, nounFor } from '../../../rules/sessions';
import { counted } from '../../../rules/words';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useCancelSession } from '../../src/hooks/sessions';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useScope } from '../../src/hooks/useScope';
import { sessionLabel } from '../../src/utils/sessionWords';
import ScopeChoice from '../coaching/ScopeChoice';
import WhoIsTold from '../coaching/WhoIsTold';

const Effects = ({ names, fees }) => (
    <>
        <WhoIsTold names={names} />
        {fees.paidPence > 0 && (
            <ListRow
                bare
                icon="wallet-outline"
                tone="green"
                title={`${pounds(fees.paidPence)} is refunded`}
                detail={`As credit, to ${counted(fees.payerCount, 'member')}`}
            />
        )}
        {fees.duePence > 0 && (
            <ListRow
                bare
                icon="receipt-outline"
                tone="green"
                title={`${pounds(fees.duePence)} is no longer owed`}
                detail="Unpaid fees are dropped"
            />
        )}
    </>
);

const CancelSheet = ({ session, onClose }) => {
    const { time } = useClubScope();
    const cancel = useCancelSession();
    const scope = useScope(session);
    const form = useSchemaForm({
        schema: cancellation,
        initialValues: { reason: '' },
        onSubmit: ({ reason }) => cancel.mutateAsync({ id: session.id, reason, scope: scope.value }).then(onClose),
    });
    const action = scope.value === 'later' ? 'Cancel this and later' : `Cancel the ${nounFor(session)}`;

    return (
        <Sheet
            title={`Cancel this ${nounFor(session)}?`}
            subtitle={sessionLabel(session, time)}
            hasTyping={form.dirty}
            footer={<SubmitButton form={form} kind="danger" title={action} />}
            onClose={onClose}
        >
            <Field
                multiline
                label="Reason"
                placeholder="Too much stream for small boats"
                {...bindField(form, 'reason')}
            />
            <ScopeChoice session={session} scope={scope}>
                {(reach) => <Effects {...reach} />}
            </ScopeChoice>
            <AppText size="small" tone="second">
                Cancelling cannot be undone.
            </AppText>
        </Sheet>
    );
};

export default CancelSheet;
