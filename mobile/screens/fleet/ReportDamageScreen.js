import { z } from 'zod';
import { newReport } from '../../../rules/damage';
import AppText from '../../components/AppText';
import ChoiceRow from '../../components/ChoiceRow';
import DiscardGuard from '../../components/DiscardGuard';
import Field from '../../components/Field';
import InlineNotice from '../../components/InlineNotice';
import Labelled from '../../components/Labelled';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SubmitButton from '../../components/SubmitButton';
import { useQueueReport, useUnsentReports } from '../../src/hooks/damage';
import { useBoat } from '../../src/hooks/fleet';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';
import { SEVERITIES } from '../../src/utils/fleetWords';
import PhotoField from './PhotoField';

const schema = newReport.extend({ photoPath: z.string('Take a photo of the damage.') });

const MEANINGS = {
    minor: 'It can still be rowed',
    unsafe: 'It goes out of service, and its bookings are cancelled',
};

const Words = ({ form }) => {
    const severity = bindField(form, 'severity');
    return (
        <>
            <Field
                multiline
                label="What is damaged?"
                placeholder="Crack in the hull under the bow seat"
                {...bindField(form, 'description')}
            />
            <Labelled label="How bad is it?" error={severity.error}>
                <RowGroup role="radiogroup" aria-label="How bad is it?">
                    {Object.entries(SEVERITIES).map(([value, { label, ...look }]) => (
                        <ChoiceRow
                            key={value}
                            {...look}
                            title={label}
                            detail={MEANINGS[value]}
                            isChosen={severity.value === value}
                            onPress={() => severity.onChange(value)}
                        />
                    ))}
                </RowGroup>
            </Labelled>
        </>
    );
};

const ReportDamageScreen = ({ navigation, route }) => {
    const { boatId, refusedKey } = route.params;
    const boat = useBoat(boatId).data;
    const refused = useUnsentReports(boatId).find((entry) => entry.key === refusedKey);
    const queue = useQueueReport(boat, refused);
    const form = useSchemaForm({
        schema,
        initialValues: { boatId, description: '', severity: null, photoPath: null, ...refused?.body },
        onSubmit: (report) => queue(report).then(() => navigation.goBack()),
    });
    const photo = bindField(form, 'photoPath');

    const footer = (
        <>
            {form.submitCount > 0 && !form.isValid && (
                <AppText size="small" tone="red" centred>
                    Not sent yet: something above is missing.
                </AppText>
            )}
            <SubmitButton form={form} title="Send the report" />
        </>
    );
    return (
        <Screen isForm title="Damage" subtitle={boat?.name} footer={footer}>
            <Labelled label="Photo" error={photo.error}>
                <PhotoField onChange={photo.onChange} />
            </Labelled>
            {refused?.refusal.damageId ? (
                <InlineNotice
                    title="Only the photo is missing"
                    text="The club already has your words."
                    note={`“${refused.body.description}”`}
                />
            ) : (
                <Words form={form} />
            )}
            <DiscardGuard form={form} />
        </Screen>
    );
};

export default ReportDamageScreen;
