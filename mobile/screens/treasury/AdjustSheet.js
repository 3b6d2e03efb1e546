import { z } from 'zod';
import { typedPounds } from '../../../rules/fields';
import { pounds } from '../../../rules/money';
import { adjustment } from '../../../rules/payments';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import Segment from '../../components/Segment';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useAdjustBalance } from '../../src/hooks/treasury';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';

const DIRECTIONS = [
    { value: 1, label: 'Money in', button: 'Add to their credit', notes: ['Cash', 'Bank transfer', 'Opening balance'] },
    { value: -1, label: 'Money out', button: 'Take from their credit', notes: ['Credit paid back', 'Wrong amount'] },
];
const schema = adjustment.pick({ note: true }).extend({ sign: z.int(), amountPence: typedPounds() });

const AdjustSheet = ({ balance: { id, name, balancePence }, onClose }) => {
    const adjust = useAdjustBalance();
    const form = useSchemaForm({
        schema,
        initialValues: { sign: 1, amountPence: '', note: '' },
        onSubmit: async ({ sign, amountPence, note }) => {
            const entry = await adjust.mutateAsync({ memberId: id, amountPence: sign * amountPence, note });
            showToast('Recorded.', `Their credit is now ${pounds(entry.balanceAfterPence)}.`);
            onClose();
        },
    });
    const direction = DIRECTIONS.find(({ value }) => value === form.values.sign);
    const [amount, note] = [bindField(form, 'amountPence'), bindField(form, 'note')];

    return (
        <Sheet
            title="Money in or out"
            subtitle={`${name} has ${pounds(balancePence)} of credit`}
            hasTyping={Boolean(amount.value || note.value)}
            footer={<SubmitButton form={form} title={direction.button} />}
            onClose={onClose}
        >
            <Segment label="Direction" options={DIRECTIONS} {...bindField(form, 'sign')} />
            <Field label="Amount" placeholder="£0.00" inputMode="decimal" {...amount} />
            <Field label="Note" hint="Shown on their statement, for good" {...note} />
            <Chips
                wrap
                label="Usual notes"
                options={direction.notes.map((label) => ({ label, value: label }))}
                {...note}
            />
        </Sheet>
    );
};

export default AdjustSheet;
