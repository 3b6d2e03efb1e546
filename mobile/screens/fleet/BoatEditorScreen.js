import { useState } from 'react';
import { BOAT_CLASSES, newBoat } from '../../../rules/boats';
import { changedFrom } from '../../../rules/changes';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chips from '../../components/Chips';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import InlineNotice from '../../components/InlineNotice';
import Labelled from '../../components/Labelled';
import Lane from '../../components/Lane';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Shell from '../../components/Shell';
import SubmitButton from '../../components/SubmitButton';
import SwitchRow from '../../components/SwitchRow';
import { useBoat, useSaveBoat } from '../../src/hooks/fleet';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { showToast } from '../../src/services/toast';
import { BOAT_STATUSES } from '../../src/utils/fleetWords';

const CLASSES = Object.keys(BOAT_CLASSES).map((value) => ({ value, label: value }));
const STATUSES = Object.entries(BOAT_STATUSES).map(([value, { label }]) => ({ value, label }));
const NEW_BOAT = { name: '', class: '1x', bookable: true };

const effectOf = (boat, status) => {
    if (status === boat?.status) return null;
    if (status !== 'available') {
        return 'Its bookings are cancelled. Anyone out in it is told, and so are the coaches of its crews.';
    }
    return boat.isReportedUnsafe
        ? 'It has been reported unsafe. Making it available resolves the reports that took it out of service.'
        : null;
};

const BoatEditorScreen = ({ navigation, route }) => {
    const boat = useBoat(route.params?.boatId).data;
    const save = useSaveBoat();
    const [initialValues] = useState(() => (boat ? newBoat.parse(boat) : NEW_BOAT));
    const form = useSchemaForm({
        schema: newBoat,
        initialValues,
        onSubmit: async (fields) => {
            await save.mutateAsync(boat ? { id: boat.id, ...changedFrom(initialValues, fields) } : fields);
            showToast(`${fields.name} is saved.`);
            navigation.goBack();
        },
    });
    const effect = effectOf(boat, form.values.status);

    const footer = (
        <>
            {effect && <InlineNotice isNews tone="amber" text={effect} />}
            <SubmitButton form={form} title={boat ? 'Save changes' : 'Add the boat'} />
        </>
    );
    return (
        <Screen isForm title={boat ? 'Edit boat' : 'New boat'} footer={footer}>
            <Field label="Name" placeholder="Kingfisher" autoCapitalize="words" {...bindField(form, 'name')} />
            {boat && (
                <Labelled label="Status">
                    <Chips wrap label="Status" options={STATUSES} {...bindField(form, 'status')} />
                </Labelled>
            )}
            <Card>
                <AppText size="subheading">{BOAT_CLASSES[form.values.class].name}</AppText>
                <Lane>
                    <Shell boatClass={form.values.class} />
                </Lane>
                <Chips wrap label="Class" options={CLASSES} {...bindField(form, 'class')} />
            </Card>
            <RowGroup>
                <SwitchRow
                    icon="calendar-outline"
                    title="Members can book it"
                    detail="Otherwise it is kept for crews"
                    {...bindField(form, 'bookable')}
                />
            </RowGroup>
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default BoatEditorScreen;
