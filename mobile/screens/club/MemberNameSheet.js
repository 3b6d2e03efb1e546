import Field from '../../components/Field';
import Sheet from '../../components/Sheet';
import SubmitButton from '../../components/SubmitButton';
import { bindField } from '../../src/hooks/useSchemaForm';
import { useMemberForm } from './useMemberForm';

const MemberNameSheet = ({ member, onClose }) => {
    const form = useMemberForm(member, 'name', onClose);
    return (
        <Sheet
            title="Correct the name"
            subtitle={member.name}
            hasTyping={form.dirty}
            footer={<SubmitButton form={form} title="Save" />}
            onClose={onClose}
        >
            <Field
                label="Full name"
                hint="They are told that you changed it."
                autoCapitalize="words"
                {...bindField(form, 'name')}
            />
        </Sheet>
    );
};

export default MemberNameSheet;
