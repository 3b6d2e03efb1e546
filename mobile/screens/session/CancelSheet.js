import { pounds } from '../../../rules/money';
import { cancellation, nounFor } from '../../../rules/sessions';
import { counted } from '../../../rules/words';
import Field from '../../components/Field';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useCancelSession } from '../../src/hooks/sessions';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { sessionLabel } from '../../src/utils/sessionWords';

const CancelSheet = ({ session, onClose }) => {
    const { time } = useClubScope();
    const cancel = useCancelSession();
    const { id, signedUpCount, fees } = session;
    const form = useSchemaForm({
        schema: cancellation,
        initialValues: { reason: '' },
        onSubmit: (values) => cancel.mutateAsync({ id, ...values }).then(onClose),
    });

    return (
        <Sheet
            title={`Cancel this ${nounFor(session)}?`}
            subtitle={sessionLabel(session, time)}
            hasTyping={form.dirty}
            footer={<SubmitButton form={form} kind="danger" title={`Cancel the ${nounFor(session)}`} />}
            onClose={onClose}
        >
            <Field
                multiline
                label="Reason"
                placeholder="Too much stream for small boats"
                {...bindField(form, 'reason')}
            />
            <ListRow
                bare
                icon="notifications-outline"
                tone="blue"
                title={
                    signedUpCount === 0
                        ? 'Nobody is signed up'
                        : `${counted(signedUpCount, 'member is', 'members are')} told`
                }
                detail="Cancelling cannot be undone"
            />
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
        </Sheet>
    );
};

export default CancelSheet;
