import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { useChangeClub } from '../../src/hooks/club';
import { bindField, useSchemaForm } from '../../src/hooks/useSchemaForm';

/** Edits some of the club's settings. `children` is called with the function that binds a field by its name. */
const ClubFormSheet = ({ schema, initialValues, onClose, children, ...sheet }) => {
    const change = useChangeClub();
    const form = useSchemaForm({
        schema,
        initialValues,
        onSubmit: (values) => change.mutateAsync(values).then(onClose),
    });
    return (
        <Sheet {...sheet} hasTyping={form.dirty} footer={<SubmitButton form={form} title="Save" />} onClose={onClose}>
            {children((name) => bindField(form, name))}
        </Sheet>
    );
};

export default ClubFormSheet;
