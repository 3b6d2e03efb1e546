import { z } from 'zod';
import { flag, id, typedPounds } from '../../../rules/fields';
import { pounds } from '../../../rules/money';
import { chargeDetails } from '../../../rules/payments';
import { counted } from '../../../rules/words';
import DateField from '../../components/DateField';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import Heading from '../../components/Heading';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Segment from '../../components/Segment';
import SubmitButton from '../../components/SubmitButton';
import { useClubScope } from '../../src/context/MembershipContext';
import { useClub } from '../../src/hooks/club';
import { useChargeMembers } from '../../src/hooks/treasury';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import ChargeTotal from './ChargeTotal';
import PayersField from './PayersField';

const USUAL_DAYS_TO_PAY = 14;
const KINDS = [
    { value: 'sub', label: 'Subs', example: 'Spring term subs' },
    { value: 'event', label: 'Entry', example: 'Head race entry' },
    { value: 'session', label: 'Fee', example: 'Training camp' },
];
const WHO = [
    { value: true, label: 'Everyone' },
    { value: false, label: 'Some members' },
];

const schema = chargeDetails
    .extend({ amountPence: typedPounds(), everyone: flag, members: z.array(z.object({ id })) })
    .refine(({ everyone, members }) => everyone || members.length > 0, {
        path: ['members'],
        error: 'Choose who pays.',
        when: () => true,
    });

const NewChargeScreen = ({ navigation, route: { params } }) => {
    const { time } = useClubScope();
    const club = useClub();
    const raise = useChargeMembers();
    const form = useSchemaForm({
        schema,
        initialValues: {
            kind: 'sub',
            description: '',
            amountPence: '',
            dueDate: time.day(time.at().add(USUAL_DAYS_TO_PAY, 'days')),
            everyone: !params,
            members: params?.members ?? [],
        },
        onSubmit: async ({ members, ...charge }) => {
            const memberIds = charge.everyone ? undefined : members.map((member) => member.id);
            const { items } = await raise.mutateAsync({ ...charge, memberIds });
            showToast(`${counted(items.length, 'member')} charged ${pounds(charge.amountPence)}.`);
            navigation.goBack();
        },
    });
    const { kind, amountPence, everyone, members } = form.values;
    const payerCount = everyone ? club.data?.memberCount : members.length;

    return (
        <Screen
            isForm
            title="New charge"
            footer={
                <SubmitButton
                    form={form}
                    title={payerCount ? `Charge ${counted(payerCount, 'member')}` : 'Raise the charge'}
                />
            }
        >
            <Segment label="Kind of charge" options={KINDS} {...bindField(form, 'kind')} />
            <Field
                label="What it is for"
                placeholder={KINDS.find(({ value }) => value === kind).example}
                {...bindField(form, 'description')}
            />
            <Row top>
                <Field
                    fill
                    label="Amount each"
                    placeholder="£0.00"
                    inputMode="decimal"
                    {...bindField(form, 'amountPence')}
                />
                <DateField fill label="Due" {...bindField(form, 'dueDate')} />
            </Row>
            <Heading title="Who pays" />
            <Segment label="Who pays" options={WHO} {...bindField(form, 'everyone')} />
            {!everyone && <PayersField {...bindField(form, 'members')} />}
            <ChargeTotal payerCount={payerCount} amountPence={schema.shape.amountPence.safeParse(amountPence).data} />
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default NewChargeScreen;
