import { z } from 'zod';
import { typedPounds } from '../../../rules/fields';
import { pounds, readPence } from '../../../rules/money';
import AppText from '../../components/AppText';
import Chips from '../../components/Chips';
import Field from '../../components/Field';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useClub } from '../../src/hooks/club';
import { useTopUp } from '../../src/hooks/payments';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import BankDetails from './BankDetails';

const USUAL_PENCE = [1000, 2000, 5000];
const schema = z.object({ amountPence: typedPounds() });

const TopUpSheet = ({ session, shortfallPence = 0, onClose }) => {
    const club = useClub();
    const topUp = useTopUp();
    const offers = [shortfallPence, ...USUAL_PENCE.filter((pence) => pence > shortfallPence)].filter(Boolean);
    const form = useSchemaForm({
        schema,
        initialValues: { amountPence: pounds(offers[0]) },
        onSubmit: async (values) => {
            await topUp.mutateAsync(values);
            showToast('Top-up noted.', 'It counts once the treasurer confirms it.');
            onClose();
        },
    });
    const amount = bindField(form, 'amountPence');

    return (
        <Sheet
            title="Top up"
            subtitle={shortfallPence > 0 && `You need ${pounds(shortfallPence)} more for ${session.title}`}
            footer={<SubmitButton form={form} title="I've sent the transfer" />}
            onClose={onClose}
        >
            <Chips
                wrap
                label="Usual amounts"
                options={offers.map((value) => ({ value, label: pounds(value) }))}
                value={readPence(amount.value)}
                onChange={(pence) => amount.onChange(pounds(pence))}
            />
            <Field label="Amount" inputMode="decimal" {...amount} />
            <Loaded query={club} skeleton={[160]}>
                {(details) => <BankDetails club={details} />}
            </Loaded>
            <AppText size="small" tone="second">
                Send it from your bank with this reference. Your credit goes up when the treasurer confirms it.
            </AppText>
        </Sheet>
    );
};

export default TopUpSheet;
