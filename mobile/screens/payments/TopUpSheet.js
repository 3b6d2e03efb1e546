import { z } from 'zod';
import { typedPounds } from '../../../rules/fields';
import { pounds, readPence } from '../../../rules/money';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import SubmitButton from '../../components/SubmitButton';
import { useTopUp } from '../../src/hooks/payments';
import { usePaying } from '../../src/hooks/usePaying';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import CheckoutSheet from './CheckoutSheet';
import WayToPay from './WayToPay';

const USUAL_PENCE = [1000, 2000, 5000];
const BUTTONS = { card: { title: 'Pay by card', icon: 'card-outline' }, bank: { title: "I've sent the transfer" } };

const TopUpSheet = ({ session, shortfallPence = 0, onClose }) => {
    const paying = usePaying({ creditCovers: false });
    const topUp = useTopUp();
    const offers = [shortfallPence, ...USUAL_PENCE.filter((pence) => pence > shortfallPence)].filter(Boolean);
    const form = useSchemaForm({
        schema: z.object({ amountPence: typedPounds(Math.max(1, shortfallPence)) }),
        initialValues: { amountPence: pounds(offers[0]) },
        onSubmit: async ({ amountPence }) => {
            const { id } = await topUp.mutateAsync({ amountPence, method: paying.method });
            if (paying.method === 'card') return paying.payByCard([id]);
            showToast('Top-up noted.', 'It counts once the treasurer confirms it.');
            return onClose();
        },
    });
    const amount = bindField(form, 'amountPence');

    return (
        <CheckoutSheet
            title="Top up"
            subtitle={shortfallPence > 0 && `You need ${pounds(shortfallPence)} more for ${session.title}`}
            checkout={paying.checkout}
            footer={<SubmitButton form={form} {...BUTTONS[paying.method]} />}
            onClose={onClose}
        >
            <Chips
                wrap
                label="Usual amounts"
                options={offers.map((value) => ({ value, label: pounds(value).replace('.00', '') }))}
                value={readPence(amount.value)}
                onChange={(pence) => amount.onChange(pounds(pence))}
            />
            <Field label="Amount" inputMode="decimal" selectTextOnFocus {...amount} />
            <WayToPay paying={paying} />
        </CheckoutSheet>
    );
};

export default TopUpSheet;
